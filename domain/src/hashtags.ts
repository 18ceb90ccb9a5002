import uniq from "lodash/uniq";
import * as z from "zod";

import { countCharacters, hasInvisibleCharacter, normalizeText } from "./text";
import { VALIDATION_CODES, type ValidationCode } from "./validationCodes";

export const MAX_HASHTAG_LENGTH = 20;

/** Marks are allowed because scripts such as Thai and Devanagari write their vowels with them. */
const HASHTAG_PATTERN = /^[\p{L}\p{M}\p{Nd}_]+$/u;

export interface Hashtag {
  id: string;
  name: string;
  /** Counts unlocked, active entries only. */
  postCount: number;
}

export function normalizeHashtag(text: string): string {
  return normalizeText(text.replace(/[#＃]/g, "").toLowerCase());
}

/** Splits input such as `#Music, love` into normalized hashtags, which may still be invalid. */
export function splitHashtagInput(input: string): string[] {
  const words = input.split(/[\s,#＃]+/).filter((word) => word !== "");
  return uniq(words.map(normalizeHashtag));
}

/** Prefixed, because Firestore reserves ids such as `__a__`, which is a valid hashtag. */
export function getHashtagId(name: string): string {
  return `tag_${name}`;
}

export const hashtagSchema = z
  .string()
  .overwrite(normalizeHashtag)
  .refine(
    (name) => HASHTAG_PATTERN.test(name) && !hasInvisibleCharacter(name),
    VALIDATION_CODES.hashtagInvalidCharacters,
  )
  .refine((name) => countCharacters(name) <= MAX_HASHTAG_LENGTH, VALIDATION_CODES.hashtagTooLong);

/** Duplicates are removed before `maxCount` is checked. */
export function createHashtagListSchema(
  maxCount: number,
  tooManyCode: ValidationCode,
): z.ZodArray<z.ZodString> {
  return z
    .array(hashtagSchema)
    .overwrite((names) => uniq(names))
    .max(maxCount, tooManyCode);
}
