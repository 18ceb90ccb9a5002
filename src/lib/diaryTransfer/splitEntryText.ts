import toArray from "lodash/toArray";

import { entryContentSchema, MAX_ENTRY_LENGTH } from "@bandi/domain";

/** In order of preference: the end of a paragraph, a line, a sentence and a word. */
const BOUNDARY_PATTERNS = [/\n\n/g, /\n/g, /[.!?…]["'”’)]?\s|[。！？]/g, /\s/g];
/** A code point takes up to two UTF-16 units. One more shows whether the last symbol continues. */
const WINDOW_LENGTH = 2 * (MAX_ENTRY_LENGTH + 1);

/** Searches the second half of `text` only, so that no part is needlessly short. */
function findLastBoundary(text: string): number | null {
  const searchOffset = Math.floor(text.length / 2);
  for (const pattern of BOUNDARY_PATTERNS) {
    const match = Array.from(text.slice(searchOffset).matchAll(pattern)).at(-1);
    if (match !== undefined) return searchOffset + match.index + match[0].length;
  }
  return null;
}

/** Unlike `Array.from`, lodash's `toArray` keeps emoji sequences, flags and accents whole. */
function findLastSymbolEnd(text: string, maxOffset: number): number | null {
  let offset = 0;
  for (const symbol of toArray(text)) {
    if (offset + symbol.length > maxOffset) break;
    offset += symbol.length;
  }
  return offset > 0 ? offset : null;
}

/** Returns a length in UTF-16 units. */
function getFirstPartLength(text: string): number {
  const longestPart = Array.from(text).slice(0, MAX_ENTRY_LENGTH).join("");
  if (longestPart === text) return text.length;
  return (
    findLastBoundary(longestPart) ??
    findLastSymbolEnd(text, longestPart.length) ??
    longestPart.length
  );
}

/**
 * Splits normalized, visible `text` into valid entry bodies. It drops only what an entry cannot
 * store: the whitespace around a split, and a part without any visible character.
 */
export function splitEntryText(text: string): string[] {
  if (text.length <= MAX_ENTRY_LENGTH) return [text];

  const bodies: string[] = [];
  let offset = 0;
  while (offset < text.length) {
    const partLength = getFirstPartLength(text.slice(offset, offset + WINDOW_LENGTH));
    const result = entryContentSchema.shape.body.safeParse(text.slice(offset, offset + partLength));
    if (result.success) bodies.push(result.data);
    offset += partLength;
  }
  return bodies;
}
