import { decodeHTMLStrict } from "entities/decode";

const INLINE_TAGS = ["b", "strong", "i", "em", "u", "s", "strike", "del", "span", "font"];
const BLOCK_TAGS = ["p", "div", "ul", "ol", "li"];
const TAG_NAMES = ["br", ...INLINE_TAGS, ...BLOCK_TAGS].join("|");

/** An attribute needs a quoted value, so that prose such as `<i miss you>` is not a tag. */
const ATTRIBUTE = `\\s+[a-z-]+=(?:"[^"<>]*"|'[^'<>]*')`;
const TAG_PATTERN = new RegExp(`<(/?)(${TAG_NAMES})(?:${ATTRIBUTE}){0,10}\\s*/?>`, "gi");

/** Converts Daylio's rich text to plain text. Anything but a known tag or an entity is kept. */
export function convertNoteMarkup(note: string): string {
  const fragments: string[] = [];
  let textOffset = 0;
  /** Null outside an ordered list. */
  let itemNumber: number | null = null;

  for (const match of note.matchAll(TAG_PATTERN)) {
    const [tag, slash, name = ""] = match;
    const tagName = name.toLowerCase();
    const isOpeningTag = slash === "";

    if (match.index > textOffset) fragments.push(note.slice(textOffset, match.index));
    textOffset = match.index + tag.length;

    const isAtLineStart = fragments.at(-1)?.endsWith("\n") ?? true;
    if (tagName === "br" || (BLOCK_TAGS.includes(tagName) && !isAtLineStart)) fragments.push("\n");
    if (tagName === "ol") itemNumber = isOpeningTag ? 0 : null;
    if (tagName === "li" && isOpeningTag) {
      if (itemNumber !== null) itemNumber += 1;
      fragments.push(itemNumber === null ? "• " : `${itemNumber}. `);
    }
  }
  fragments.push(note.slice(textOffset));

  // Strict decoding requires the semicolon, so the `&copy=1` of a URL is kept.
  return decodeHTMLStrict(fragments.join("")).trim();
}
