import { onlineManager } from "@tanstack/react-query";
import * as z from "zod";

import { ConnectionError, RefusalError } from "@/lib/errors";
import { REFUSAL_REASONS } from "@bandi/domain";

const DEFAULT_TIMEOUT_MS = 10_000;

const CONNECTION_ERROR_CODES = [
  "auth/network-request-failed",
  "functions/deadline-exceeded",
  // The Functions SDK reports a failed fetch with this code.
  "functions/internal",
  "functions/unavailable",
  "unavailable",
];

const REASONS_BY_ERROR_CODE: Record<string, RefusalError["reason"]> = {
  "auth/account-exists-with-different-credential": "email-in-use",
  "auth/email-already-in-use": "email-in-use",
  "auth/invalid-credential": "wrong-credentials",
  "auth/invalid-email": "invalid-email",
  "auth/missing-password": "wrong-credentials",
  "auth/too-many-requests": "too-many-attempts",
  "auth/user-mismatch": "user-mismatch",
  "auth/user-not-found": "wrong-credentials",
  "auth/weak-password": "weak-password",
  "auth/wrong-password": "wrong-credentials",
  "permission-denied": "permission-denied",
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.object({ reason: z.enum(REFUSAL_REASONS) }).optional(),
});

function convertError(error: unknown): unknown {
  const { data } = firebaseErrorSchema.safeParse(error);
  if (!data) {
    return error;
  }
  const reason = data.details?.reason ?? REASONS_BY_ERROR_CODE[data.code];
  if (reason) {
    return new RefusalError(reason, data.message);
  }
  return CONNECTION_ERROR_CODES.includes(data.code) ? new ConnectionError(data.message) : error;
}

export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new ConnectionError("The device is offline");
  }
}

/**
 * Every request to Firebase passes through here. Offline it fails at once, so that the SDK queues
 * no write; on a stalled connection it fails after `timeoutMs`.
 */
export async function sendRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  assertOnline();
  let timerId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timerId = setTimeout(
      () => reject(new ConnectionError(`No response within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw convertError(error);
  } finally {
    clearTimeout(timerId);
  }
}
