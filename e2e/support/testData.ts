import { randomBytes, randomUUID } from "node:crypto";

import { getNicknameId, getReportId, getTargetKey, getUnlockId } from "@bandi/domain";

import { getLocalDate, getTimestampDaysAgo } from "./dates";
import { buildComment, buildEntry, buildSession, buildUser } from "../../dev/documentBuilders";
import { auth } from "../../dev/seed/adminApp";
import { writeDocuments } from "../../dev/seed/documentStore";

export const PASSWORD = "correct horse battery";

/** Keeps test data out of the current month, and away from the top of the shared "All" feed. */
const DEFAULT_ENTRY_AGE_DAYS = 100;

/** Valid as a hashtag, and as a nickname if `prefix` has at most 5 characters. */
export function createUniqueName(prefix) {
  return `${prefix}_${randomBytes(5).toString("hex")}`;
}

export function createUniqueEmail() {
  return `${createUniqueName("mina")}@example.com`;
}

/** An account that can sign in, but has not finished Onboarding. */
export async function createAuthUser() {
  const { uid, email } = await auth.createUser({ email: createUniqueEmail(), password: PASSWORD });
  return { id: uid, email };
}

/** One transaction backs a `wattBalance` above 0, so that the balance equals the ledger. */
export async function createUser(overrides = {}) {
  const { id, email } = await createAuthUser();
  const user = buildUser({
    id,
    nickname: createUniqueName("user"),
    interests: [createUniqueName("tag")],
    ...overrides,
  });
  const { nickname, wattBalance, createdAt } = user;
  const openingTransaction = {
    id: randomUUID(),
    userId: id,
    amount: wattBalance,
    reason: "purchase",
    refId: randomUUID(),
    rewardDate: null,
    createdAt,
  };
  await writeDocuments({
    users: [user],
    nicknames: [{ id: getNicknameId(nickname), userId: id }],
    accountFlags: [{ id, nickname, isSuspended: false, hasRefundFlag: false, createdAt }],
    wattTransactions: wattBalance > 0 ? [openingTransaction] : [],
  });
  return { ...user, email };
}

/** By default the entries are shared, and a list shows them in the order of `overridesList`. */
export async function createEntries(author, overridesList) {
  const newestCreatedAt = getTimestampDaysAgo(DEFAULT_ENTRY_AGE_DAYS);
  const entries = overridesList.map((overrides, index) => {
    const createdAt = overrides.createdAt ?? newestCreatedAt - index;
    return buildEntry({
      authorId: author.id,
      authorNickname: author.nickname,
      body: createUniqueName("Entry"),
      createdAt,
      localDate: getLocalDate(createdAt),
      ...overrides,
    });
  });
  await writeDocuments({ entries });
  return entries;
}

export async function createEntry(author, overrides = {}) {
  const [entry] = await createEntries(author, [overrides]);
  return entry;
}

export async function createComments(entry, author, bodies) {
  const comments = bodies.map((body, index) =>
    buildComment(entry, {
      authorId: author.id,
      authorNickname: author.nickname,
      body,
      createdAt: entry.createdAt + index,
    }),
  );
  await writeDocuments({ comments, entries: [{ ...entry, commentCount: comments.length }] });
  return comments;
}

export async function createSessions(user, startTimestamps) {
  const sessions = startTimestamps.map((startedAt) =>
    buildSession({
      userId: user.id,
      meditationId: "looking-back",
      startedAt,
      localDate: getLocalDate(startedAt),
    }),
  );
  await writeDocuments({ sessions });
}

export async function createUnlock({ id: userId }, meditationId) {
  const id = getUnlockId(userId, meditationId);
  await writeDocuments({ unlocks: [{ id, userId, meditationId, createdAt: Date.now() }] });
}

function getModerationTarget({ id, authorId }) {
  return { targetType: "entry", targetId: id, entryId: id, targetAuthorId: authorId };
}

export async function createReport(entry) {
  const target = getModerationTarget(entry);
  const reporterId = randomUUID();
  const id = getReportId(target, reporterId);
  await writeDocuments({
    reports: [{ ...target, id, reporterId, reason: "spam", status: "open", createdAt: Date.now() }],
  });
}

export async function hideEntry(entry) {
  const target = getModerationTarget(entry);
  const id = getTargetKey(target);
  await writeDocuments({
    entries: [{ ...entry, status: "hidden" }],
    hiddenTargets: [{ ...target, id, isAutomatic: false, createdAt: Date.now() }],
  });
}
