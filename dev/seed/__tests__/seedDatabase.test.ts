import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";

import {
  clientIdSchema,
  commentBodySchema,
  createUserRequestSchema,
  entryContentSchema,
  isEntryPublic,
  REWARD_REASONS,
  REWARDS,
  userIdSchema,
} from "@bandi/domain";

import { getWattTransactionRef } from "../../../functions/src/ledger/ledger";
import { auth, firestore } from "../adminApp";
import { readDocuments } from "../documentStore";
import { seedDatabase } from "../seedDatabase";
import { getLocalDate } from "../seedTimes";
import { TEST_LOGINS } from "../testLogins";

async function readUser(userId) {
  const snapshot = await firestore.doc(`users/${userId}`).get();
  return snapshot.data();
}

/** Leaves out zeros, as `countBy` does. */
function getCountsById(documents, counterName) {
  const countedDocuments = documents.filter((document) => document[counterName] !== 0);
  return Object.fromEntries(
    countedDocuments.map((document) => [document.id, document[counterName]]),
  );
}

beforeAll(seedDatabase);
afterAll(() => firestore.terminate());

describe("ledger", () => {
  it("gives each user a wattBalance equal to the sum of their transactions", async () => {
    const users = await readDocuments("users");
    const transactionsByUserId = groupBy(await readDocuments("wattTransactions"), "userId");

    const expectedBalances = users.map(({ id }) => [id, sumBy(transactionsByUserId[id], "amount")]);

    expect(users.map(({ id, wattBalance }) => [id, wattBalance])).toEqual(expectedBalances);
  });

  it("never takes a running balance below 0", async () => {
    const transactions = await readDocuments("wattTransactions");

    const runningBalances = transactions.map(({ userId, createdAt }) =>
      sumBy(
        transactions.filter((other) => other.userId === userId && other.createdAt <= createdAt),
        "amount",
      ),
    );

    expect(Math.min(...runningBalances)).toBe(0);
  });

  it.each(REWARD_REASONS)("keeps %s rewards within the daily cap", async (reason) => {
    const transactions = await readDocuments("wattTransactions");

    const rewards = transactions.filter((transaction) => transaction.reason === reason);
    const dailyCounts = countBy(rewards, ({ userId, rewardDate }) => `${userId}/${rewardDate}`);

    expect(Math.max(...Object.values(dailyCounts))).toBeLessThanOrEqual(REWARDS[reason].dailyCap);
  });

  it("stores a reward under the id that the server reads", async () => {
    const entries = await readDocuments("entries");
    const entry = entries.find(({ authorId }) => authorId === "moss");

    const ref = getWattTransactionRef("moss", { reason: "entry", refId: entry.id }, "credit");

    expect((await firestore.doc(ref.path).get()).data()).toMatchObject({ amount: 10 });
  });

  it("flags the account whose refund exceeded its balance", async () => {
    const accountFlags = await readDocuments("accountFlags");

    expect(accountFlags.filter(({ hasRefundFlag }) => hasRefundFlag)).toMatchObject([
      { id: "sunny" },
    ]);
  });
});

describe("counters", () => {
  it("sets empathyCount to the number of empathies", async () => {
    const entries = await readDocuments("entries");
    const empathies = await readDocuments("empathies");

    expect(getCountsById(entries, "empathyCount")).toEqual(countBy(empathies, "entryId"));
  });

  it("sets commentCount to the number of active comments", async () => {
    const entries = await readDocuments("entries");
    const comments = await readDocuments("comments");

    const activeComments = comments.filter(({ status }) => status === "active");

    expect(getCountsById(entries, "commentCount")).toEqual(countBy(activeComments, "entryId"));
  });

  it("sets postCount to the number of public entries with the hashtag", async () => {
    const entries = await readDocuments("entries");
    const hashtags = await readDocuments("hashtags");

    const publicNames = entries.filter(isEntryPublic).flatMap((entry) => entry.hashtags);

    expect(getCountsById(hashtags, "postCount")).toEqual(
      countBy(publicNames, (name) => `tag_${name}`),
    );
  });

  it("writes no document for a hashtag that only locked entries use", async () => {
    const entries = await readDocuments("entries");
    const hashtags = await readDocuments("hashtags");

    expect(entries.flatMap((entry) => entry.hashtags)).toContain("therapy");
    expect(hashtags.map(({ name }) => name)).not.toContain("therapy");
  });
});

describe("content", () => {
  it("stores entries that entryContentSchema leaves unchanged", async () => {
    const entries = await readDocuments("entries");

    expect(entries).toMatchObject(entryContentSchema.array().parse(entries));
  });

  it("stores comments that commentBodySchema leaves unchanged", async () => {
    const bodies = (await readDocuments("comments")).map(({ body }) => body);

    expect(bodies).toEqual(commentBodySchema.array().parse(bodies));
  });

  it("stores users with a valid id, nickname and interests", async () => {
    const users = await readDocuments("users");

    const userSchema = createUserRequestSchema.extend({ id: userIdSchema });

    expect(users).toMatchObject(userSchema.array().parse(users));
  });

  it.each(["entries", "comments", "sessions"])("uses UUIDs as the ids of %s", async (name) => {
    const ids = (await readDocuments(name)).map(({ id }) => id);

    expect(clientIdSchema.array().nonempty().safeParse(ids).error).toBeUndefined();
  });

  it.each(["entries", "comments", "empathies", "reports", "wattTransactions"])(
    "dates all %s in the past",
    async (name) => {
      const timestamps = (await readDocuments(name)).map(({ createdAt }) => createdAt);

      expect(Math.max(...timestamps)).toBeLessThan(Date.now());
    },
  );

  it("hides the entry that has three reports", async () => {
    const entries = await readDocuments("entries");
    const reportCounts = countBy(await readDocuments("reports"), "targetId");

    const reportedEntry = entries.find(({ id }) => reportCounts[id] === 3);

    expect(reportedEntry.status).toBe("hidden");
    expect(await readDocuments("hiddenTargets")).toMatchObject([
      { targetId: reportedEntry.id, isAutomatic: true },
    ]);
  });
});

describe("test logins", () => {
  it.each(TEST_LOGINS)(
    "creates the account that $email describes",
    async ({ email, description }) => {
      const { uid } = await auth.getUserByEmail(email);

      const { nickname, role } = await readUser(uid);

      expect(description).toContain(nickname);
      expect(description).toContain(role);
    },
  );

  it("gives mina no entry today", async () => {
    const entries = await readDocuments("entries");

    const dates = entries
      .filter(({ authorId }) => authorId === "mina")
      .map(({ localDate }) => localDate);

    expect(dates).not.toContain(getLocalDate(Date.now()));
  });

  it("gives mina three unread comments", async () => {
    const { activityReadAt } = await readUser("mina");
    const comments = await readDocuments("comments");

    const unreadComments = comments.filter(
      ({ entryAuthorId, createdAt }) => entryAuthorId === "mina" && createdAt > activityReadAt,
    );

    expect(unreadComments).toHaveLength(3);
  });

  it("gives moss 40 watts", async () => {
    expect(await readUser("moss")).toMatchObject({ wattBalance: 40 });
  });
});

it("writes the same entry ids on a second run", async () => {
  const expectedIds = (await readDocuments("entries")).map(({ id }) => id);

  await seedDatabase();

  expect((await readDocuments("entries")).map(({ id }) => id)).toEqual(expectedIds);
});
