import type { RefusalReason } from "@bandi/domain";

/** The server was not reached or did not reply in time. The request may still have been applied. */
export class ConnectionError extends Error {}

/** The user closed a system prompt. No message is shown for it. */
export class CancellationError extends Error {}

/** The reasons for which Firebase Authentication or the phone refuses an action. */
type ClientRefusalReason =
  | "device-lock-missing"
  | "email-in-use"
  | "invalid-email"
  | "outbox-full"
  | "permission-denied"
  | "storage-write-failed"
  | "too-many-attempts"
  | "weak-password"
  | "wrong-credentials";

/** The action was refused for a known `reason`, and changed nothing. */
export class RefusalError extends Error {
  readonly reason: RefusalReason | ClientRefusalReason;

  constructor(reason: RefusalError["reason"], message: string) {
    super(message);
    this.reason = reason;
  }
}

export function isRefusal(error: unknown, reason: RefusalError["reason"]): boolean {
  return error instanceof RefusalError && error.reason === reason;
}
