import * as z from "zod";

import type { ValidationCode } from "./validationCodes";

/** Includes the Hangul fillers, which Unicode classifies as letters, and the blank Braille cell. */
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Cs}\p{Default_Ignorable_Code_Point}\u2800]/u;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function normalizeText(text: string): string {
  return text.trim().normalize("NFC");
}

/** The form in which texts are compared: case, width, composition and apostrophes do not differ. */
export function foldText(text: string): string {
  return text.normalize("NFKC").toLowerCase().replaceAll("’", "'");
}

/** Counts code points after normalization, so an emoji or a Hangul syllable counts once. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function hasInvisibleCharacter(text: string): boolean {
  return INVISIBLE_CHARACTER.test(text);
}

/** Half of an emoji is not valid UTF-8, so Firestore would reject the whole text. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (match) =>
    match.length === 2 ? match : "\uFFFD",
  );
}

interface TextSchemaOptions {
  maxLength: number;
  emptyCode: ValidationCode;
  tooLongCode: ValidationCode;
}

export function createTextSchema({
  maxLength,
  emptyCode,
  tooLongCode,
}: TextSchemaOptions): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .overwrite(replaceLoneSurrogates)
    .regex(VISIBLE_CHARACTER, emptyCode)
    .refine((text) => countCharacters(text) <= maxLength, tooLongCode);
}
