/** The values of `details.reason` in a callable's error. Repeating a refused request cannot help. */
export const REFUSAL_REASONS = [
  "account-deleted",
  "already-unlocked",
  "blocked",
  "daily-limit-reached",
  "id-conflict",
  "insufficient-balance",
  "invalid-receipt",
  "invalid-request",
  "meditation-locked",
  "moderator-required",
  "nickname-taken",
  "not-found",
  "own-content",
  "price-changed",
  "recent-sign-in-required",
  "session-too-short",
  "stale-revision",
  "suspended",
  "unauthenticated",
  "user-mismatch",
  "user-missing",
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];
