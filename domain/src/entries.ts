import * as z from "zod";

import { type LocalDate, localDateSchema, timestampSchema, timeZoneSchema } from "./dates";
import { createHashtagListSchema } from "./hashtags";
import { clientIdSchema, userIdSchema } from "./ids";
import { createTextSchema } from "./text";
import { VALIDATION_CODES } from "./validationCodes";

export const MAX_ENTRY_LENGTH = 3000;
export const MAX_ENTRY_HASHTAG_COUNT = 5;

export const EMOTIONS = [
  "joy",
  "calm",
  "gratitude",
  "sadness",
  "anxiety",
  "anger",
  "tired",
  "lonely",
] as const;
export type Emotion = (typeof EMOTIONS)[number];

/** The fields that the author edits. */
export const entryContentSchema = z.object({
  emotion: z.enum(EMOTIONS, VALIDATION_CODES.emotionMissing),
  body: createTextSchema({
    maxLength: MAX_ENTRY_LENGTH,
    emptyCode: VALIDATION_CODES.entryBodyEmpty,
    tooLongCode: VALIDATION_CODES.entryBodyTooLong,
  }),
  hashtags: createHashtagListSchema(MAX_ENTRY_HASHTAG_COUNT, VALIDATION_CODES.hashtagsTooMany),
  isLocked: z.boolean(),
});
export type EntryContent = z.infer<typeof entryContentSchema>;

export interface Entry extends EntryContent {
  id: string;
  authorId: string;
  authorNickname: string;
  status: "active" | "hidden";
  empathyCount: number;
  /** Counts active comments only. */
  commentCount: number;
  /** Starts at 1. Each edit and each lock change raises it. */
  revision: number;
  /** The author's date at `createdAt`, so that the entry stays on its day in any time zone. */
  localDate: LocalDate;
  createdAt: number;
  updatedAt: number;
}

/**
 * All that remains of a deleted entry or comment. It keeps a late retry from recreating the
 * document, and it matches no ordered query, because it has no `createdAt` or `localDate`.
 */
export interface Tombstone {
  id: string;
  authorId: string;
  status: "deleted";
}

export function isEntryPublic(entry: Pick<Entry, "isLocked" | "status">): boolean {
  return !entry.isLocked && entry.status === "active";
}

export const updateEntryRequestSchema = entryContentSchema.extend({
  entryId: clientIdSchema,
  revision: z.int().positive(),
});
export const createEntryRequestSchema = updateEntryRequestSchema.extend({
  userId: userIdSchema,
  createdAt: timestampSchema,
  localDate: localDateSchema,
  timeZone: timeZoneSchema,
});
export const setEntryLockRequestSchema = z.object({
  entryId: clientIdSchema,
  isLocked: z.boolean(),
});
export const deleteEntryRequestSchema = z.object({
  entryId: clientIdSchema,
  timeZone: timeZoneSchema,
});
