import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";

import type { RefusalReason } from "@bandi/domain";

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  "account-deleted": "failed-precondition",
  "already-unlocked": "already-exists",
  blocked: "permission-denied",
  "daily-limit-reached": "resource-exhausted",
  "id-conflict": "already-exists",
  "insufficient-balance": "failed-precondition",
  "invalid-receipt": "invalid-argument",
  "invalid-request": "invalid-argument",
  "meditation-locked": "permission-denied",
  "moderator-required": "permission-denied",
  "nickname-taken": "already-exists",
  "not-found": "not-found",
  "own-content": "failed-precondition",
  "price-changed": "failed-precondition",
  "recent-sign-in-required": "failed-precondition",
  "session-too-short": "failed-precondition",
  "stale-revision": "failed-precondition",
  suspended: "permission-denied",
  unauthenticated: "unauthenticated",
  "user-mismatch": "permission-denied",
  "user-missing": "failed-precondition",
};

/** `message` may name ids and numbers, and never text that a user wrote. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}
