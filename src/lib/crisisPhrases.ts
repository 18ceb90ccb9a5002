import { foldText } from "@bandi/domain";

const ENGLISH_PATTERNS = [
  /\b(kill|killing|hurt|hurting|harm|harming|cut|cutting) myself\b/,
  /\b(end|ending|take|taking) my (own )?life\b/,
  /\b(want to|wanted to|wanna) (die|be dead)\b/,
  /\b(don'?t|do not|no longer) want to (live|be alive|exist|be here any ?more)\b/,
  /\bwish i (was dead|were dead|could die)\b/,
  /\bbetter off (dead|without me)\b/,
  /\b(no reason to live|end(ing)? it all)\b/,
  /\b(suicid(e|al)|self[ -]?harm)/,
];

/**
 * Matched without spaces, which Korean writers use freely. The list has wishes, not the common
 * hyperbole `죽겠다`.
 */
const KOREAN_PATTERNS = [
  /죽고만?싶/,
  /죽어버리고싶/,
  /죽었으면좋겠/,
  /(사라지|없어지|뛰어내리)고싶/,
  /살기가?싫/,
  /살고싶지가?않/,
  /살이유가없/,
  /목숨을?끊/,
  /(삶|인생)을?끝내/,
];

/** Needs the start of a word or a telling suffix, so that `혼자살아` and `투자해` do not match. */
const KOREAN_NOUN_PATTERN = /(^|[^가-힣])(자살|자해)|자살(하|할|충동|시도)|자해(했|하고|할)/;

export function containsCrisisPhrase(text: string): boolean {
  const spacedText = foldText(text).replace(/\s+/g, " ");
  const unspacedText = spacedText.replaceAll(" ", "");
  return (
    ENGLISH_PATTERNS.some((pattern) => pattern.test(spacedText)) ||
    KOREAN_PATTERNS.some((pattern) => pattern.test(unspacedText)) ||
    KOREAN_NOUN_PATTERN.test(spacedText)
  );
}
