import type { Entry, ImportedEntry, ImportOutcome, Tombstone } from "@bandi/domain";

import { buildNewEntry } from "./buildNewEntry";
import { getImportedEntryId } from "./importedEntryIds";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { runTransaction } from "../common/runTransaction";
import { hasContent } from "../common/tombstones";
import { consumeDailyLimit } from "../users/consumeDailyLimit";
import { assertCallerMatches, assertUserExists } from "../users/userAccess";

interface ImportRow extends ImportedEntry {
  id: string;
}

type EntriesById = Map<string, Entry | Tombstone | undefined>;

function getImportOutcome(row: ImportRow, entriesById: EntriesById, userId: string): ImportOutcome {
  const originalEntry = row.originalEntryId ? entriesById.get(row.originalEntryId) : undefined;
  const ownsOriginalEntry = hasContent(originalEntry) && originalEntry.authorId === userId;
  const existingEntry = ownsOriginalEntry ? originalEntry : entriesById.get(row.id);
  if (!existingEntry) {
    return "imported";
  }
  if (existingEntry.status === "deleted") {
    return "deleted";
  }
  return existingEntry.body === row.body ? "duplicate" : "conflict";
}

export const importEntries = defineCallable("importEntries", ({ userId, entries }, caller) => {
  assertCallerMatches(caller, userId);
  const rows = entries.map((row) => ({ ...row, id: getImportedEntryId(userId, row.sourceKey) }));
  const entryIds = rows.flatMap((row) => [row.id, row.originalEntryId]).filter((id) => id !== null);

  return runTransaction(async (transaction) => {
    const [user, ...storedEntries] = await readDocuments(transaction, [
      getRef("users", userId),
      ...entryIds.map((id) => getRef("entries", id)),
    ]);
    assertUserExists(user);
    const entriesById = new Map(entryIds.map((id, index) => [id, storedEntries[index]]));

    const outcomes: ImportOutcome[] = [];
    for (const row of rows) {
      const outcome = getImportOutcome(row, entriesById, userId);
      outcomes.push(outcome);
      if (outcome === "imported") {
        const entry = buildNewEntry(user, { ...row, isLocked: true, revision: 1 });
        transaction.create(getRef("entries", entry.id), entry);
        // A later row of this request may have the same sourceKey.
        entriesById.set(entry.id, entry);
      }
    }

    const importedCount = outcomes.filter((outcome) => outcome === "imported").length;
    consumeDailyLimit(transaction, user, "importedEntry", importedCount);
    return { outcomes };
  });
});
