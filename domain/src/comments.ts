import * as z from "zod";

import { timeZoneSchema } from "./dates";
import { clientIdSchema } from "./ids";
import { createTextSchema } from "./text";
import { VALIDATION_CODES } from "./validationCodes";

export const MAX_COMMENT_LENGTH = 500;

export interface Comment {
  id: string;
  entryId: string;
  /** With `isByEntryAuthor`, makes the comments that others left on a user's entries one query. */
  entryAuthorId: string;
  isByEntryAuthor: boolean;
  authorId: string;
  authorNickname: string;
  body: string;
  status: "active" | "hidden";
  createdAt: number;
}

export const commentBodySchema = createTextSchema({
  maxLength: MAX_COMMENT_LENGTH,
  emptyCode: VALIDATION_CODES.commentBodyEmpty,
  tooLongCode: VALIDATION_CODES.commentBodyTooLong,
});

export const addCommentRequestSchema = z.object({
  commentId: clientIdSchema,
  entryId: clientIdSchema,
  body: commentBodySchema,
  timeZone: timeZoneSchema,
});
export const deleteCommentRequestSchema = z.object({
  commentId: clientIdSchema,
  timeZone: timeZoneSchema,
});
