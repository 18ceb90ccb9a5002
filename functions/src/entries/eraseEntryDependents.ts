import { getCollection } from "../common/documents";
import { deleteQueryResults, processQueryPages } from "../common/pagedWrites";
import { createTombstone } from "../common/tombstones";
import { closeReports } from "../moderation/openReports";

/** The number of values that Firestore accepts in an `in` filter. */
export const MAX_ENTRY_ID_COUNT = 30;

function eraseComments(entryIds: string[]): Promise<void> {
  const query = getCollection("comments").where("entryId", "in", entryIds);
  return processQueryPages(query, (transaction, snapshots) => {
    for (const snapshot of snapshots) {
      transaction.set(snapshot.ref, createTombstone(snapshot.id, snapshot.data().authorId));
    }
  });
}

function dismissReports(entryIds: string[]): Promise<void> {
  const query = getCollection("reports")
    .where("entryId", "in", entryIds)
    .where("status", "==", "open");
  return processQueryPages(query, (transaction, snapshots) => {
    closeReports(transaction, snapshots, "dismissed");
  });
}

/** Erases what refers to at most `MAX_ENTRY_ID_COUNT` entries. A repeat finishes a partial run. */
export async function eraseEntryDependents(entryIds: string[]): Promise<void> {
  await Promise.all([
    eraseComments(entryIds),
    dismissReports(entryIds),
    deleteQueryResults(getCollection("empathies").where("entryId", "in", entryIds)),
    deleteQueryResults(getCollection("hiddenTargets").where("entryId", "in", entryIds)),
  ]);
}
