import * as z from "zod";

import { countCharacters, foldText, hasInvisibleCharacter, normalizeText } from "./text";
import { VALIDATION_CODES } from "./validationCodes";

export const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 16;

export interface NicknameReservation {
  id: string;
  userId: string;
}

/** Keyboards append the invisible selector U+FE0F to emoji such as the red heart. */
function removeEmojiSelectors(nickname: string): string {
  return nickname.replace(/(\p{So})\uFE0F/gu, "$1");
}

/** The id of the reservation of a valid `nickname`. Encoded, because an id cannot contain `/`. */
export function getNicknameId(nickname: string): string {
  const key = foldText(removeEmojiSelectors(nickname));
  return `nickname_${key.replace(/[%/]/g, encodeURIComponent)}`;
}

export const nicknameSchema = z
  .string()
  .overwrite((nickname) => normalizeText(nickname).replace(/\s+/g, " "))
  .refine(
    (nickname) => !hasInvisibleCharacter(removeEmojiSelectors(nickname)),
    VALIDATION_CODES.nicknameInvisibleCharacters,
  )
  .refine((nickname) => {
    const length = countCharacters(nickname);
    return length >= MIN_NICKNAME_LENGTH && length <= MAX_NICKNAME_LENGTH;
  }, VALIDATION_CODES.nicknameLengthOutOfRange);
