import type { Transaction } from "firebase-admin/firestore";

import type { AccountFlags, Entry } from "@bandi/domain";

import { assertOwnEntry } from "./entryAccess";
import { getRef, readDocuments } from "../common/documents";
import { assertUserExists } from "../users/userAccess";

/** Reads an entry that `userId` is about to change, with the flags that may forbid sharing it. */
export async function readOwnEntry(
  transaction: Transaction,
  entryId: string,
  userId: string,
): Promise<{ storedEntry: Entry; accountFlags: AccountFlags | undefined }> {
  const [user, accountFlags, storedEntry] = await readDocuments(transaction, [
    getRef("users", userId),
    getRef("accountFlags", userId),
    getRef("entries", entryId),
  ]);
  assertUserExists(user);
  assertOwnEntry(storedEntry, userId);
  return { storedEntry, accountFlags };
}
