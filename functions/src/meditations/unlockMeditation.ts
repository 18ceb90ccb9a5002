import { getUnlockId } from "@bandi/domain";

import { getServerTime } from "../common/clock";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { applyLedgerChanges } from "../ledger/ledger";
import { assertUserExists } from "../users/userAccess";

export const unlockMeditation = defineCallable("unlockMeditation", (request, caller) =>
  runTransaction(async (transaction) => {
    const { meditationId, expectedPriceWatts } = request;
    const unlockRef = getRef("unlocks", getUnlockId(caller.id, meditationId));
    const [user, meditation, storedUnlock] = await readDocuments(transaction, [
      getRef("users", caller.id),
      getRef("meditations", meditationId),
      unlockRef,
    ]);
    assertUserExists(user);
    if (storedUnlock || meditation?.priceWatts === 0) {
      throw createRefusal("already-unlocked", `Meditation ${meditationId} is already unlocked`);
    }
    if (!meditation?.isActive) {
      throw createRefusal("not-found", `meditationId ${meditationId} matches no active meditation`);
    }
    if (meditation.priceWatts !== expectedPriceWatts) {
      throw createRefusal(
        "price-changed",
        `priceWatts ${meditation.priceWatts} is not expectedPriceWatts ${expectedPriceWatts}`,
      );
    }

    applyLedgerChanges(transaction, user, [
      { reason: "unlock", refId: meditationId, amount: -meditation.priceWatts },
    ]);
    transaction.create(unlockRef, {
      id: unlockRef.id,
      userId: user.id,
      meditationId,
      createdAt: getServerTime(),
    });
  }),
);
