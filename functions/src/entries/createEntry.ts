import { applyRevision } from "./applyRevision";
import { buildNewEntry } from "./buildNewEntry";
import { assertOwnEntry, canUseEntryId } from "./entryAccess";
import { writeEntry } from "./writeEntry";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { getWattTransactionRef } from "../ledger/ledger";
import { grantReward, type RewardSource } from "../ledger/rewards";
import { consumeDailyLimit } from "../users/consumeDailyLimit";
import { assertCallerMatches, assertNotSuspended, assertUserExists } from "../users/userAccess";

export const createEntry = defineCallable("createEntry", (request, caller) => {
  assertCallerMatches(caller, request.userId);
  const { entryId, timeZone } = request;
  const source: RewardSource = { reason: "entry", refId: entryId };

  return runTransaction(async (transaction) => {
    const [user, accountFlags, storedEntry, reward] = await readDocuments(transaction, [
      getRef("users", caller.id),
      getRef("accountFlags", caller.id),
      getRef("entries", entryId),
      getWattTransactionRef(caller.id, source, "credit"),
    ]);
    assertUserExists(user);
    if (!canUseEntryId(entryId, storedEntry, user.id)) {
      throw createRefusal("id-conflict", `entryId is not available to user ${user.id}`);
    }

    // A retry after a lost reply. The user may have edited the queued entry in between.
    if (storedEntry) {
      assertOwnEntry(storedEntry, user.id);
      const entry =
        request.revision === 1
          ? storedEntry
          : await applyRevision(transaction, { storedEntry, edit: request, accountFlags });
      return { entry, earnedWatts: reward?.amount ?? 0 };
    }

    if (!request.isLocked) {
      assertNotSuspended(accountFlags);
    }
    const entry = buildNewEntry(user, { ...request, id: entryId });
    await writeEntry(transaction, undefined, entry);
    consumeDailyLimit(transaction, user, "entry");
    return { entry, earnedWatts: grantReward(transaction, user, { source, timeZone }) };
  });
});
