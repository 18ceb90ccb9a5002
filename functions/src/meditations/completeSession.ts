import { getUnlockId, hasMinimumListeningTime } from "@bandi/domain";

import { getServerTime } from "../common/clock";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { getWattTransactionRef } from "../ledger/ledger";
import { grantReward, type RewardSource } from "../ledger/rewards";
import { assertCallerMatches, assertUserExists } from "../users/userAccess";

export const completeSession = defineCallable("completeSession", (request, caller) => {
  const { userId, sessionId, meditationId, listenedSec, localDate, timeZone } = request;
  assertCallerMatches(caller, userId);
  const source: RewardSource = { reason: "meditation", refId: sessionId };

  return runTransaction(async (transaction) => {
    const [user, storedSession, meditation, unlock, reward] = await readDocuments(transaction, [
      getRef("users", userId),
      getRef("sessions", sessionId),
      getRef("meditations", meditationId),
      getRef("unlocks", getUnlockId(userId, meditationId)),
      getWattTransactionRef(userId, source, "credit"),
    ]);
    assertUserExists(user);
    if (storedSession?.userId === userId) {
      return { earnedWatts: reward?.amount ?? 0 };
    }
    if (storedSession) {
      throw createRefusal("id-conflict", `sessionId ${sessionId} belongs to another user`);
    }
    if (!meditation) {
      throw createRefusal("not-found", `meditationId ${meditationId} matches no meditation`);
    }
    if (meditation.priceWatts > 0 && !unlock) {
      throw createRefusal("meditation-locked", `User ${userId} has not unlocked ${meditationId}`);
    }
    if (!hasMinimumListeningTime(listenedSec, meditation.durationSec)) {
      throw createRefusal(
        "session-too-short",
        `listenedSec ${listenedSec} is too short for durationSec ${meditation.durationSec}`,
      );
    }

    transaction.create(getRef("sessions", sessionId), {
      id: sessionId,
      userId,
      meditationId,
      startedAt: Math.min(request.startedAt, getServerTime()),
      listenedSec,
      completed: true,
      localDate,
    });
    return { earnedWatts: grantReward(transaction, user, { source, timeZone }) };
  });
});
