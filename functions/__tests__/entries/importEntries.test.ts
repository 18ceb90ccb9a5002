import times from "lodash/times";

import { buildEntry } from "../../../dev/documentBuilders";
import { getImportedEntryId } from "../../src/entries/importedEntryIds";
import {
  callCreateEntry,
  callDeleteEntry,
  callFunction,
  callImportEntries,
  expectRefusal,
} from "../support/callables";
import { DAY_MS, NOW, setClock } from "../support/clock";
import {
  createTestEntry,
  createTestUser,
  findDocuments,
  getTransactionAmounts,
} from "../support/database";

let user;

function findOwnEntries() {
  return findDocuments("entries", { authorId: user.id });
}

async function importRows(rows) {
  return (await callImportEntries(user, rows)).outcomes;
}

beforeEach(async () => {
  setClock(NOW);
  user = await createTestUser();
});

describe("a new row", () => {
  it("becomes a locked entry at its own date and time", async () => {
    const row = {
      body: "Picnic.",
      hashtags: ["park"],
      createdAt: 86_400_000,
      localDate: "1970-01-02",
    };

    await importRows([{ ...row, isLocked: false }]);

    expect(await findOwnEntries()).toMatchObject([{ ...row, isLocked: true, revision: 1 }]);
  });

  it("earns no watts", async () => {
    await importRows([{ createdAt: NOW }]);

    expect(await getTransactionAmounts(user)).toEqual([]);
  });

  it("has its createdAt capped at the server's time", async () => {
    await importRows([{ createdAt: NOW + DAY_MS }]);

    expect(await findOwnEntries()).toMatchObject([{ createdAt: NOW }]);
  });

  it("is imported although another user has the same sourceKey", async () => {
    await callImportEntries(await createTestUser(), [{ sourceKey: "same" }]);

    expect(await importRows([{ sourceKey: "same" }])).toEqual(["imported"]);
  });

  it("is imported once when the request holds it twice", async () => {
    const outcomes = await importRows([{ sourceKey: "same" }, { sourceKey: "same" }]);

    expect(outcomes).toEqual(["imported", "duplicate"]);
  });
});

describe("a row that was imported before", () => {
  beforeEach(() => importRows([{ sourceKey: "first", body: "Picnic." }]));

  it("is a duplicate among the new rows of a later export", async () => {
    const outcomes = await importRows([
      { sourceKey: "first", body: "Picnic." },
      { sourceKey: "second" },
    ]);

    expect(outcomes).toEqual(["duplicate", "imported"]);
    expect(await findOwnEntries()).toHaveLength(2);
  });

  it("is not overwritten by another body", async () => {
    expect(await importRows([{ sourceKey: "first", body: "Rain." }])).toEqual(["conflict"]);
    expect(await findOwnEntries()).toMatchObject([{ body: "Picnic." }]);
  });

  it("stays deleted", async () => {
    const [entry] = await findOwnEntries();
    await callDeleteEntry(user, entry);

    expect(await importRows([{ sourceKey: "first", body: "Picnic." }])).toEqual(["deleted"]);
  });
});

describe("a row with an originalEntryId", () => {
  it.each([
    ["duplicate", "Picnic."],
    ["conflict", "Rain."],
  ])("is a %s of the caller's original when its body is %j", async (expectedOutcome, body) => {
    const entry = await createTestEntry(user, { body: "Picnic." });

    expect(await importRows([{ originalEntryId: entry.id, body }])).toEqual([expectedOutcome]);
    expect(await findOwnEntries()).toEqual([entry]);
  });

  it("is imported when the original is deleted", async () => {
    const entry = await createTestEntry(user);
    await callDeleteEntry(user, entry);

    expect(await importRows([{ originalEntryId: entry.id }])).toEqual(["imported"]);
  });
});

describe("a request", () => {
  it("may hold 200 rows", async () => {
    await importRows(times(200, (index) => ({ sourceKey: `row-${index}` })));

    expect(await findOwnEntries()).toHaveLength(200);
  });

  it("is rejected with 201 rows", async () => {
    await expectRefusal(importRows(times(201, () => ({}))), "invalid-request");
  });

  it("is rejected when another account started the import", async () => {
    const entries = [{ ...buildEntry(), sourceKey: "first", originalEntryId: null }];

    const importPromise = callFunction("importEntries", user, { userId: "other", entries });

    await expectRefusal(importPromise, "user-mismatch");
  });
});

describe("at the daily limit", () => {
  beforeEach(async () => {
    const dailyActions = { date: "2027-01-10", counts: { importedEntry: 39_999 } };
    user = await createTestUser({ dailyActions });
    await importRows([{ sourceKey: "last" }]);
  });

  it("rejects a new row", async () => {
    await expectRefusal(importRows([{ sourceKey: "excess" }]), "daily-limit-reached");
    expect(await findOwnEntries()).toHaveLength(1);
  });

  it("accepts a duplicate", async () => {
    expect(await importRows([{ sourceKey: "last" }])).toEqual(["duplicate"]);
  });

  it("still accepts createEntry", async () => {
    expect(await callCreateEntry(user)).toMatchObject({ earnedWatts: 10 });
  });
});

describe("an imported entry's id", () => {
  it("is stable across releases", () => {
    expect(getImportedEntryId("mina", "row-1")).toBe("3ee12109-ae89-5ef9-b6e1-936fa2856b8b");
  });

  it("cannot be claimed through createEntry", async () => {
    const entryId = getImportedEntryId("other", "row-1");

    await expectRefusal(callCreateEntry(user, { entryId }), "id-conflict");
  });

  it("cannot be claimed through deleteEntry", async () => {
    const id = getImportedEntryId("other", "row-1");

    await expectRefusal(callDeleteEntry(user, { id }), "not-found");
  });
});
