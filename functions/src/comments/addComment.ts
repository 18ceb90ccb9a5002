import type { Transaction } from "firebase-admin/firestore";

import { type Comment, type Entry, getUserBlockId } from "@bandi/domain";

import { updateCommentCount } from "./updateCommentCount";
import { getServerTime } from "../common/clock";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { hasContent } from "../common/tombstones";
import { isEntryVisibleTo } from "../entries/entryAccess";
import { getWattTransactionRef } from "../ledger/ledger";
import { grantReward, type RewardSource } from "../ledger/rewards";
import { consumeDailyLimit } from "../users/consumeDailyLimit";
import { assertNotSuspended, assertUserExists } from "../users/userAccess";

async function assertNotBlocked(
  transaction: Transaction,
  entry: Entry,
  userId: string,
): Promise<void> {
  const [userBlock] = await readDocuments(transaction, [
    getRef("userBlocks", getUserBlockId(entry.authorId, userId)),
  ]);
  if (userBlock) {
    throw createRefusal("blocked", `User ${userId} may not comment on entry ${entry.id}`);
  }
}

export const addComment = defineCallable("addComment", (request, caller) => {
  const { commentId, entryId, body, timeZone } = request;
  const source: RewardSource = { reason: "comment", refId: commentId };

  return runTransaction(async (transaction) => {
    const [user, accountFlags, entry, storedComment, reward] = await readDocuments(transaction, [
      getRef("users", caller.id),
      getRef("accountFlags", caller.id),
      getRef("entries", entryId),
      getRef("comments", commentId),
      getWattTransactionRef(caller.id, source, "credit"),
    ]);
    assertUserExists(user);
    if (!hasContent(entry) || !isEntryVisibleTo(entry, user.id)) {
      throw createRefusal("not-found", `entryId matches no entry visible to user ${user.id}`);
    }
    if (storedComment?.status === "deleted") {
      throw createRefusal("not-found", `Comment ${commentId} is deleted`);
    }
    if (storedComment) {
      if (storedComment.authorId !== user.id || storedComment.entryId !== entryId) {
        throw createRefusal("id-conflict", `commentId ${commentId} belongs to another comment`);
      }
      return { comment: storedComment, earnedWatts: reward?.amount ?? 0 };
    }
    assertNotSuspended(accountFlags);
    await assertNotBlocked(transaction, entry, user.id);

    const isByEntryAuthor = entry.authorId === user.id;
    const comment: Comment = {
      id: commentId,
      entryId,
      entryAuthorId: entry.authorId,
      isByEntryAuthor,
      authorId: user.id,
      authorNickname: user.nickname,
      body,
      status: "active",
      createdAt: getServerTime(),
    };
    consumeDailyLimit(transaction, user, "comment");
    transaction.create(getRef("comments", commentId), comment);
    updateCommentCount(transaction, entry, 1);
    const earnedWatts = isByEntryAuthor ? 0 : grantReward(transaction, user, { source, timeZone });
    return { comment, earnedWatts };
  });
});
