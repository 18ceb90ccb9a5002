import chunk from "lodash/chunk";

import type { CollectionName, DeletedAccount } from "@bandi/domain";

import { deleteAuthUser } from "./deleteAuthUser";
import { withdrawSharedContent } from "./withdrawSharedContent";
import { getServerTime } from "../common/clock";
import { getCollection, getRef } from "../common/documents";
import { firestore } from "../common/firebase";
import { deleteQueryResults } from "../common/pagedWrites";
import { eraseEntryDependents, MAX_ENTRY_ID_COUNT } from "../entries/eraseEntryDependents";

const ID_TOKEN_LIFETIME_MS = 60 * 60 * 1000;

/** `purchases` is absent, because accounting requires its records. */
const USER_ID_FIELDS: [CollectionName, string][] = [
  ["empathies", "userId"],
  ["hiddenTargets", "targetAuthorId"],
  ["reports", "reporterId"],
  ["reports", "targetAuthorId"],
  ["sessions", "userId"],
  ["unlocks", "userId"],
  ["userBlocks", "userId"],
  ["userBlocks", "blockedUserId"],
  ["wattTransactions", "userId"],
];

async function deleteEntries(userId: string): Promise<void> {
  const { docs } = await getCollection("entries").where("authorId", "==", userId).select().get();
  for (const snapshots of chunk(docs, MAX_ENTRY_ID_COUNT)) {
    // Dependents go first: after a crash, they can only be found through their entry.
    await eraseEntryDependents(snapshots.map(({ id }) => id));
    const batch = firestore.batch();
    snapshots.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

/** Every step is idempotent and the marker is deleted last, so the next run resumes after a crash. */
export async function purgeAccount({ id: userId, deletedAt }: DeletedAccount): Promise<void> {
  const hadAuthUser = await deleteAuthUser(userId);
  await withdrawSharedContent(userId);
  await deleteEntries(userId);
  for (const [collectionName, field] of USER_ID_FIELDS) {
    await deleteQueryResults(getCollection(collectionName).where(field, "==", userId));
  }

  // Without the marker, an unexpired ID token could create the user again.
  const haveTokensExpired = !hadAuthUser && getServerTime() - deletedAt > ID_TOKEN_LIFETIME_MS;
  if (haveTokensExpired) {
    await getRef("deletedAccounts", userId).delete();
  }
}
