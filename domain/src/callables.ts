import type * as z from "zod";

import { addCommentRequestSchema, type Comment, deleteCommentRequestSchema } from "./comments";
import {
  createEntryRequestSchema,
  deleteEntryRequestSchema,
  setEntryLockRequestSchema,
  updateEntryRequestSchema,
  type Entry,
} from "./entries";
import { importEntriesRequestSchema, type ImportOutcome } from "./entryImports";
import { saveMeditationRequestSchema, unlockMeditationRequestSchema } from "./meditations";
import { type PurchaseStatus, receiptRequestSchema } from "./purchases";
import { reportRequestSchema, resolveReportsRequestSchema } from "./reports";
import { completeSessionRequestSchema } from "./sessions";
import {
  clearRefundFlagRequestSchema,
  createUserRequestSchema,
  deleteAccountRequestSchema,
  setUserSuspensionRequestSchema,
  updateNicknameRequestSchema,
} from "./users";

export const FUNCTIONS_REGION = "asia-northeast3";

export const REQUEST_SCHEMAS = {
  addComment: addCommentRequestSchema,
  clearRefundFlag: clearRefundFlagRequestSchema,
  completeSession: completeSessionRequestSchema,
  createEntry: createEntryRequestSchema,
  createUser: createUserRequestSchema,
  deleteAccount: deleteAccountRequestSchema,
  deleteComment: deleteCommentRequestSchema,
  deleteEntry: deleteEntryRequestSchema,
  importEntries: importEntriesRequestSchema,
  report: reportRequestSchema,
  resolveReports: resolveReportsRequestSchema,
  saveMeditation: saveMeditationRequestSchema,
  setEntryLock: setEntryLockRequestSchema,
  setUserSuspension: setUserSuspensionRequestSchema,
  unlockMeditation: unlockMeditationRequestSchema,
  updateEntry: updateEntryRequestSchema,
  updateNickname: updateNicknameRequestSchema,
  verifyPurchase: receiptRequestSchema,
};

/** A repeated request reports the `earnedWatts` of the first, whose reply may have been lost. */
interface Responses {
  addComment: { comment: Comment; earnedWatts: number };
  completeSession: { earnedWatts: number };
  createEntry: { entry: Entry; earnedWatts: number };
  deleteComment: { reversedWatts: number };
  deleteEntry: { reversedWatts: number };
  /** One outcome for each of the request's `entries`, in order. */
  importEntries: { outcomes: ImportOutcome[] };
  setEntryLock: { entry: Entry };
  updateEntry: { entry: Entry };
  verifyPurchase: { status: PurchaseStatus };
}

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type RequestOf<Name extends CallableName> = z.infer<(typeof REQUEST_SCHEMAS)[Name]>;
export type ResponseOf<Name extends CallableName> = Name extends keyof Responses
  ? Responses[Name]
  : void;
