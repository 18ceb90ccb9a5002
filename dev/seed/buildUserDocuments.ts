import {
  getNicknameId,
  getUnlockId,
  type Purchase,
  type Session,
  type Unlock,
  WATT_PACK,
  type WattTransactionReason,
} from "@bandi/domain";

import { getSampleMeditation } from "../catalogue/catalogue";
import { buildSession, buildUser } from "../documentBuilders";
import { buildLedger, type LedgerEvent } from "./buildLedger";
import { createSeedId } from "./seedIds";
import { getLocalDate, getSignUpTimestamp, getTimestamp } from "./seedTimes";
import type { Documents, RelativeTime, SeedUser } from "./seedTypes";

/** Comments after this time are unread. */
const ACTIVITY_READ_AT: RelativeTime = { daysAgo: 1, time: "12:00" };

type UserDocuments = Documents<
  "users" | "accountFlags" | "nicknames" | "sessions" | "unlocks" | "purchases" | "wattTransactions"
>;

function buildSessions({ id: userId, sessions = [] }: SeedUser, now: number): Session[] {
  return sessions.flatMap(({ meditationId, time, daysAgoList }) =>
    daysAgoList.map((daysAgo) => {
      const startedAt = getTimestamp({ daysAgo, time }, now);
      return buildSession({
        id: createSeedId("session", userId, meditationId, daysAgo),
        userId,
        meditationId,
        startedAt,
        listenedSec: getSampleMeditation(meditationId).durationSec,
        localDate: getLocalDate(startedAt),
      });
    }),
  );
}

function buildUnlocks({ id: userId, unlocks = [] }: SeedUser, now: number): Unlock[] {
  return unlocks.map(({ meditationId, unlockedAt }) => ({
    id: getUnlockId(userId, meditationId),
    userId,
    meditationId,
    createdAt: getTimestamp(unlockedAt, now),
  }));
}

function buildEvent(reason: WattTransactionReason, refId: string, createdAt: number): LedgerEvent {
  return { reason, refId, createdAt };
}

function buildPurchaseHistory(
  { id: userId, refundedPurchase }: SeedUser,
  now: number,
): { purchases: Purchase[]; purchaseEvents: LedgerEvent[] } {
  if (!refundedPurchase) {
    return { purchases: [], purchaseEvents: [] };
  }
  const id = createSeedId("purchase", userId);
  const createdAt = getTimestamp(refundedPurchase.paidAt, now);
  return {
    purchases: [{ id, providerPaymentId: id, userId, ...WATT_PACK, status: "refunded", createdAt }],
    purchaseEvents: [
      buildEvent("purchase", id, createdAt),
      buildEvent("refund", id, getTimestamp(refundedPurchase.refundedAt, now)),
    ],
  };
}

/** Builds the account of `seedUser`, with the watts that its `entries` and `comments` earned. */
export function buildUserDocuments(
  seedUser: SeedUser,
  { entries, comments }: Documents<"entries" | "comments">,
  now: number,
): UserDocuments {
  const { id, nickname, interests, role = "member" } = seedUser;
  const createdAt = getSignUpTimestamp(seedUser, now);
  const sessions = buildSessions(seedUser, now);
  const unlocks = buildUnlocks(seedUser, now);
  const { purchases, purchaseEvents } = buildPurchaseHistory(seedUser, now);

  const { wattBalance, dailyRewards, transactions, hasRefundFlag } = buildLedger(id, [
    ...entries
      .filter((entry) => entry.authorId === id)
      .map((entry) => buildEvent("entry", entry.id, entry.createdAt)),
    ...comments
      .filter((comment) => comment.authorId === id && !comment.isByEntryAuthor)
      .map((comment) => buildEvent("comment", comment.id, comment.createdAt)),
    ...sessions.map((session) =>
      buildEvent("meditation", session.id, session.startedAt + session.listenedSec * 1000),
    ),
    ...unlocks.map((unlock) => buildEvent("unlock", unlock.meditationId, unlock.createdAt)),
    ...purchaseEvents,
  ]);

  const user = buildUser({
    id,
    nickname,
    role,
    interests,
    wattBalance,
    dailyRewards,
    activityReadAt: getTimestamp(ACTIVITY_READ_AT, now),
    guidelinesAcceptedAt: createdAt,
    createdAt,
  });
  return {
    users: [user],
    accountFlags: [{ id, nickname, isSuspended: false, hasRefundFlag, createdAt }],
    nicknames: [{ id: getNicknameId(nickname), userId: id }],
    sessions,
    unlocks,
    purchases,
    wattTransactions: transactions,
  };
}
