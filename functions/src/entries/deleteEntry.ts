import type { RequestOf } from "@bandi/domain";

import { canUseEntryId } from "./entryAccess";
import { eraseEntryDependents } from "./eraseEntryDependents";
import { writeEntry } from "./writeEntry";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { BULK_OPTIONS } from "../common/runtimeOptions";
import { runTransaction } from "../common/runTransaction";
import { createTombstone } from "../common/tombstones";
import { getWattTransactionRef } from "../ledger/ledger";
import { reverseReward, type RewardSource } from "../ledger/rewards";
import { assertUserExists } from "../users/userAccess";

/** Returns the reversed watts. An unknown id gets a tombstone too: its creation may be in flight. */
function replaceEntryWithTombstone(
  userId: string,
  { entryId, timeZone }: RequestOf<"deleteEntry">,
): Promise<number> {
  const source: RewardSource = { reason: "entry", refId: entryId };

  return runTransaction(async (transaction) => {
    const [user, storedEntry, reward, reversal] = await readDocuments(transaction, [
      getRef("users", userId),
      getRef("entries", entryId),
      getWattTransactionRef(userId, source, "credit"),
      getWattTransactionRef(userId, source, "debit"),
    ]);
    assertUserExists(user);
    if (!canUseEntryId(entryId, storedEntry, userId)) {
      throw createRefusal("not-found", `entryId matches no entry of user ${userId}`);
    }
    if (storedEntry?.status === "deleted") {
      return Math.abs(reversal?.amount ?? 0);
    }

    await writeEntry(transaction, storedEntry, createTombstone(entryId, userId));
    return reverseReward(transaction, user, { source, reward, timeZone });
  });
}

export const deleteEntry = defineCallable(
  "deleteEntry",
  async (request, caller) => {
    const reversedWatts = await replaceEntryWithTombstone(caller.id, request);
    await eraseEntryDependents([request.entryId]);
    return { reversedWatts };
  },
  BULK_OPTIONS,
);
