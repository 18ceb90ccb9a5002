import { randomUUID } from "node:crypto";

import {
  callCreateEntry,
  callDeleteEntry,
  callSetEntryLock,
  expectRefusal,
} from "../support/callables";
import { DAY_MS, HOUR_MS, NOW, setClock } from "../support/clock";
import {
  createTestEntry,
  createTestUser,
  findDocuments,
  getDocument,
  getTransactionAmounts,
} from "../support/database";

let user;

beforeEach(async () => {
  setClock(NOW);
  user = await createTestUser();
});

describe("a new entry", () => {
  it("is stored with normalized text", async () => {
    const { entry } = await callCreateEntry(user, {
      body: " 공황 ".normalize("NFD"),
      emotion: "anxiety",
      hashtags: ["#Music", " music ", "＃music"],
      createdAt: NOW - HOUR_MS,
    });

    expect(await getDocument("entries", entry.id)).toEqual({
      id: entry.id,
      authorId: user.id,
      authorNickname: user.nickname,
      body: "공황",
      emotion: "anxiety",
      hashtags: ["music"],
      isLocked: true,
      status: "active",
      empathyCount: 0,
      commentCount: 0,
      revision: 1,
      localDate: "2027-01-10",
      createdAt: NOW - HOUR_MS,
      updatedAt: NOW - HOUR_MS,
    });
  });

  it("has its createdAt capped at the server's time", async () => {
    const { entry } = await callCreateEntry(user, { createdAt: NOW + DAY_MS });

    expect(entry.createdAt).toBe(NOW);
  });

  it("keeps its localDate when it syncs from another time zone", async () => {
    const { entry } = await callCreateEntry(user, {
      createdAt: Date.parse("2027-01-10T08:00:00+09:00"),
      localDate: "2027-01-10",
      timeZone: "America/Los_Angeles",
    });

    expect(entry.localDate).toBe("2027-01-10");
  });

  it("may hold 3,000 emoji", async () => {
    const body = "🌙".repeat(3000);

    const { entry } = await callCreateEntry(user, { body });

    expect(await getDocument("entries", entry.id)).toMatchObject({ body });
  });

  it.each([
    ["an empty body", { body: "" }],
    ["a body of spaces", { body: "   " }],
    ["a body of 3,001 characters", { body: "a".repeat(3001) }],
    ["a sixth hashtag", { hashtags: ["a", "b", "c", "d", "e", "f"] }],
    ["an unknown emotion", { emotion: "bored" }],
    ["an unknown time zone", { timeZone: "Asia/Atlantis" }],
    ["an id that is not a UUID", { entryId: "a/b" }],
  ])("is rejected with %s", async (_description, overrides) => {
    await expectRefusal(callCreateEntry(user, overrides), "invalid-request");
  });

  it("is rejected when another account queued it", async () => {
    await expectRefusal(callCreateEntry(user, { userId: randomUUID() }), "user-mismatch");
  });

  it("is rejected when another user owns its id", async () => {
    const entry = await createTestEntry(await createTestUser());

    await expectRefusal(callCreateEntry(user, { entryId: entry.id, revision: 2 }), "id-conflict");
  });
});

describe("a suspended user", () => {
  it("can write a locked entry", async () => {
    const suspendedUser = await createTestUser({ isSuspended: true });

    await callCreateEntry(suspendedUser, { isLocked: true });

    expect(await findDocuments("entries", { authorId: suspendedUser.id })).toHaveLength(1);
  });

  it("cannot write a shared entry", async () => {
    const suspendedUser = await createTestUser({ isSuspended: true });

    await expectRefusal(callCreateEntry(suspendedUser, { isLocked: false }), "suspended");
  });
});

describe("the daily limit", () => {
  let lastEntry;

  beforeEach(async () => {
    user = await createTestUser({ dailyActions: { date: "2027-01-10", counts: { entry: 199 } } });
    lastEntry = (await callCreateEntry(user)).entry;
  });

  it("rejects the 201st entry of a UTC day", async () => {
    setClock("2027-01-10T23:59:59Z");

    await expectRefusal(callCreateEntry(user), "daily-limit-reached");
  });

  it("accepts a repeat of the 200th entry", async () => {
    const { entry } = await callCreateEntry(user, { entryId: lastEntry.id });

    expect(entry).toEqual(lastEntry);
  });

  it("resets on the next UTC day", async () => {
    setClock("2027-01-11T00:00:00Z");

    await callCreateEntry(user);

    expect(await findDocuments("entries", { authorId: user.id })).toHaveLength(2);
  });
});

describe("a retry after the reply for a shared entry was lost", () => {
  let entry;

  function retryCreateEntry(overrides = {}) {
    return callCreateEntry(user, { entryId: entry.id, isLocked: false, ...overrides });
  }

  beforeEach(async () => {
    ({ entry } = await callCreateEntry(user, { isLocked: false }));
  });

  it("returns the first response", async () => {
    expect(await retryCreateEntry()).toEqual({ entry, earnedWatts: 10 });
  });

  it.each([1, 2])("earns no second reward at revision %i on the next day", async (revision) => {
    setClock(NOW + DAY_MS);

    await retryCreateEntry({ revision });

    expect(await getTransactionAmounts(user)).toEqual([10]);
  });

  it.each([{ isLocked: true }, { body: "Edited." }])("applies the change %j", async (change) => {
    await retryCreateEntry({ ...change, revision: 2 });

    expect(await getDocument("entries", entry.id)).toEqual({ ...entry, ...change, revision: 2 });
  });

  it("does not republish an entry that was locked since", async () => {
    await callSetEntryLock(user, entry, true);

    await retryCreateEntry({ revision: 1 });

    expect(await getDocument("entries", entry.id)).toMatchObject({ isLocked: true });
  });

  it("rejects an edit whose revision is not above the stored one", async () => {
    await callSetEntryLock(user, entry, true);

    await expectRefusal(retryCreateEntry({ revision: 2, body: "Edited." }), "stale-revision");
  });

  it("does not recreate an entry that was deleted since", async () => {
    await callDeleteEntry(user, entry);

    await expectRefusal(retryCreateEntry(), "not-found");
  });
});
