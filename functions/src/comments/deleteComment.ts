import { getTargetKey, type ReportTarget } from "@bandi/domain";

import { updateCommentCount } from "./updateCommentCount";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { createTombstone } from "../common/tombstones";
import { getWattTransactionRef } from "../ledger/ledger";
import { reverseReward, type RewardSource } from "../ledger/rewards";
import { closeReports, readOpenReports } from "../moderation/openReports";
import { assertUserExists } from "../users/userAccess";

export const deleteComment = defineCallable("deleteComment", ({ commentId, timeZone }, caller) => {
  const source: RewardSource = { reason: "comment", refId: commentId };
  const target: ReportTarget = { targetType: "comment", targetId: commentId };

  return runTransaction(async (transaction) => {
    const [user, comment, reward, reversal] = await readDocuments(transaction, [
      getRef("users", caller.id),
      getRef("comments", commentId),
      getWattTransactionRef(caller.id, source, "credit"),
      getWattTransactionRef(caller.id, source, "debit"),
    ]);
    assertUserExists(user);
    if (comment?.authorId !== user.id) {
      throw createRefusal("not-found", `commentId matches no comment of user ${user.id}`);
    }
    if (comment.status === "deleted") {
      return { reversedWatts: Math.abs(reversal?.amount ?? 0) };
    }
    const [[entry], openReports] = await Promise.all([
      readDocuments(transaction, [getRef("entries", comment.entryId)]),
      readOpenReports(transaction, target),
    ]);

    transaction.set(getRef("comments", commentId), createTombstone(commentId, user.id));
    if (comment.status === "active") {
      updateCommentCount(transaction, entry, -1);
    } else {
      transaction.delete(getRef("hiddenTargets", getTargetKey(target)));
    }
    closeReports(transaction, openReports, "dismissed");
    return { reversedWatts: reverseReward(transaction, user, { source, reward, timeZone }) };
  });
});
