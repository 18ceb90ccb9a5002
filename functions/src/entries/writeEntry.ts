import type { Transaction } from "firebase-admin/firestore";
import difference from "lodash/difference";

import { type Entry, isEntryPublic, type Tombstone } from "@bandi/domain";

import { updateHashtagCounts } from "./updateHashtagCounts";
import { getRef } from "../common/documents";
import { hasContent } from "../common/tombstones";

export function getPublicHashtags(entry: Entry | Tombstone | undefined): string[] {
  return hasContent(entry) && isEntryPublic(entry) ? entry.hashtags : [];
}

/**
 * Replaces `storedEntry` with `entry` and keeps the hashtag counts in step. It may read, so it must
 * precede every other write of `transaction`.
 */
export async function writeEntry(
  transaction: Transaction,
  storedEntry: Entry | undefined,
  entry: Entry | Tombstone,
): Promise<void> {
  const previousNames = getPublicHashtags(storedEntry);
  const currentNames = getPublicHashtags(entry);
  await updateHashtagCounts(transaction, {
    addedNames: difference(currentNames, previousNames),
    removedNames: difference(previousNames, currentNames),
  });
  transaction.set(getRef("entries", entry.id), entry);
}
