import countBy from "lodash/countBy";

import { updateCommentCount } from "../comments/updateCommentCount";
import { getCollection, getRef, readDocuments } from "../common/documents";
import { processQueryPages } from "../common/pagedWrites";
import { hasContent } from "../common/tombstones";
import { updateHashtagCounts } from "../entries/updateHashtagCounts";
import { getPublicHashtags } from "../entries/writeEntry";

function lockSharedEntries(userId: string): Promise<void> {
  const query = getCollection("entries")
    .where("authorId", "==", userId)
    .where("isLocked", "==", false);
  return processQueryPages(query, async (transaction, snapshots) => {
    const removedNames = snapshots.flatMap((snapshot) => getPublicHashtags(snapshot.data()));
    await updateHashtagCounts(transaction, { addedNames: [], removedNames });
    snapshots.forEach(({ ref }) => transaction.update(ref, { isLocked: true }));
  });
}

function deleteComments(userId: string): Promise<void> {
  const query = getCollection("comments").where("authorId", "==", userId);
  return processQueryPages(query, async (transaction, snapshots) => {
    const activeComments = snapshots
      .map((snapshot) => snapshot.data())
      .filter((comment) => hasContent(comment))
      .filter(({ status }) => status === "active");
    const countsByEntryId = Object.entries(countBy(activeComments, "entryId"));
    const entries = await readDocuments(
      transaction,
      countsByEntryId.map(([entryId]) => getRef("entries", entryId)),
    );

    countsByEntryId.forEach(([, commentCount], index) => {
      updateCommentCount(transaction, entries[index], -commentCount);
    });
    snapshots.forEach(({ ref }) => transaction.delete(ref));
  });
}

/** Makes all that `userId` wrote unreadable to other users. A repeat finishes a partial run. */
export async function withdrawSharedContent(userId: string): Promise<void> {
  await lockSharedEntries(userId);
  await deleteComments(userId);
}
