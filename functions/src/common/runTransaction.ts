import type { Transaction } from "firebase-admin/firestore";

import { firestore } from "./firebase";

/** The default of 5 attempts can run out when about 20 requests contend for one document. */
const MAX_ATTEMPT_COUNT = 8;

export function runTransaction<Result>(
  runAttempt: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(runAttempt, { maxAttempts: MAX_ATTEMPT_COUNT });
}
