import { type Entry, isEntryPublic, type Tombstone } from "@bandi/domain";

import { isImportedEntryId } from "./importedEntryIds";
import { createRefusal } from "../common/refusals";
import { hasContent } from "../common/tombstones";

type StoredEntry = Entry | Tombstone | undefined;

export function isEntryVisibleTo(entry: Entry, userId: string): boolean {
  return entry.authorId === userId || isEntryPublic(entry);
}

/** A missing, a deleted and another user's entry are refused alike. */
export function assertOwnEntry(entry: StoredEntry, userId: string): asserts entry is Entry {
  if (!hasContent(entry) || entry.authorId !== userId) {
    throw createRefusal("not-found", `entryId matches no entry of user ${userId}`);
  }
}

/** True if `userId` owns the document at `entryId`, or may create one there. */
export function canUseEntryId(entryId: string, storedEntry: StoredEntry, userId: string): boolean {
  return storedEntry ? storedEntry.authorId === userId : !isImportedEntryId(entryId);
}
