import times from "lodash/times";

import {
  buildDeletionItem,
  buildEntryItem,
  buildSessionItem,
  LONGEST_BODY,
} from "@/lib/__tests__/support/builders";

import { enqueueOutboxItem } from "../enqueueOutboxItem";
import {
  removeOutboxItem,
  selectNextOutboxItem,
  selectOutboxItems,
  selectQueuedEntryItem,
  upsertOutboxItem,
} from "../slices/outboxSlice";
import { MemoryStorage } from "./support/MemoryStorage";
import { failWrites, openScope, readStoredState, setUpScopes } from "./support/scopes";

const OUTBOX_KEY = "persist:outbox:mina";
const WRITE_FAILURE = { reason: "storage-write-failed" };

const firstItem = buildEntryItem({ entryId: "first" });
const secondItem = buildEntryItem({ entryId: "second" });
const revisedFirstItem = buildEntryItem({ entryId: "first", revision: 2, isLocked: false });

let storage;
let scope;

setUpScopes();
beforeEach(async () => {
  storage = new MemoryStorage();
  scope = await openScope(storage);
});

async function enqueueItems(items) {
  for (const item of items) {
    await enqueueOutboxItem(scope, item);
  }
}

/** Skips `enqueueOutboxItem`, which would write the whole outbox for each item. */
async function fillOutbox(itemCount, body) {
  const items = times(itemCount, () => buildEntryItem({ body }));
  items.forEach((item) => scope.store.dispatch(upsertOutboxItem(item)));
  await scope.flushOutbox();
  return items;
}

async function readStoredItems() {
  return selectOutboxItems(await readStoredState(storage));
}

describe("enqueueOutboxItem", () => {
  it("has stored the items, in order, when it resolves", async () => {
    const items = [firstItem, buildSessionItem("session"), secondItem];

    await enqueueItems(items);

    expect(await readStoredItems()).toEqual(items);
  });

  it("replaces an item of the same id at its index", async () => {
    await enqueueItems([firstItem, secondItem, revisedFirstItem]);

    expect(await readStoredItems()).toEqual([revisedFirstItem, secondItem]);
  });

  it("succeeds when only the offline cache cannot be written", async () => {
    failWrites(storage, "persist:offlineCache:mina");

    await enqueueOutboxItem(scope, firstItem);

    expect(await readStoredItems()).toEqual([firstItem]);
  });

  it("rejects once the storage is closed, because nothing is written", async () => {
    await scope.closeStorage();

    await expect(enqueueOutboxItem(scope, firstItem)).rejects.toMatchObject(WRITE_FAILURE);
  });

  it("resolves when the storage closes during a write that succeeds", async () => {
    const writeStart = new Promise((resolve) => scope.store.subscribe(resolve));
    const enqueuePromise = enqueueOutboxItem(scope, firstItem);
    await writeStart;

    await Promise.all([enqueuePromise, scope.closeStorage()]);

    expect(await readStoredItems()).toEqual([firstItem]);
  });
});

describe("when the outbox cannot be written", () => {
  beforeEach(async () => {
    await enqueueOutboxItem(scope, firstItem);
    failWrites(storage, OUTBOX_KEY);
  });

  it.each([
    ["a new item", secondItem],
    ["a revision", revisedFirstItem],
    ["a deletion", buildDeletionItem("first")],
  ])("rejects %s and rolls it back", async (_change, item) => {
    await expect(enqueueOutboxItem(scope, item)).rejects.toMatchObject(WRITE_FAILURE);

    expect(selectOutboxItems(scope.store.getState())).toEqual([firstItem]);
  });

  it("rolls back two overlapping revisions to the stored one", async () => {
    const thirdRevision = buildEntryItem({ entryId: "first", revision: 3 });

    await Promise.allSettled([
      enqueueOutboxItem(scope, revisedFirstItem),
      enqueueOutboxItem(scope, thirdRevision),
    ]);

    expect(selectOutboxItems(scope.store.getState())).toEqual([firstItem]);
  });

  it("still sends the items that were stored before", async () => {
    await expect(enqueueOutboxItem(scope, secondItem)).rejects.toThrow();

    expect(selectNextOutboxItem(scope.store.getState())).toEqual(firstItem);
  });

  it("stores a retried item once when the storage has recovered", async () => {
    await expect(enqueueOutboxItem(scope, secondItem)).rejects.toThrow();
    storage.unwritableKeys.clear();

    await enqueueOutboxItem(scope, secondItem);

    expect(await readStoredItems()).toEqual([firstItem, secondItem]);
  });
});

describe("the size limit", () => {
  it("accepts an entry with just under 1.5 MB queued", async () => {
    await fillOutbox(159, LONGEST_BODY);

    await enqueueOutboxItem(scope, firstItem);

    expect(await readStoredItems()).toHaveLength(160);
  });

  it("refuses an entry with 1.5 MB queued", async () => {
    await fillOutbox(162, LONGEST_BODY);

    const enqueuePromise = enqueueOutboxItem(scope, firstItem);

    await expect(enqueuePromise).rejects.toMatchObject({ reason: "outbox-full" });
    expect(selectOutboxItems(scope.store.getState())).toHaveLength(162);
  });

  it.each([
    ["a revision", revisedFirstItem],
    ["a deletion", buildDeletionItem("first")],
  ])("accepts %s with 1.5 MB queued", async (_change, item) => {
    await enqueueOutboxItem(scope, firstItem);
    await fillOutbox(162, LONGEST_BODY);

    await enqueueOutboxItem(scope, item);

    expect((await readStoredItems())[0]).toEqual(item);
  });

  it("stays readable when the texts grow through JSON escapes", async () => {
    const body = '"'.repeat(3000);
    await fillOutbox(120, body);

    const enqueuePromise = enqueueItems(times(50, () => buildEntryItem({ body })));

    await expect(enqueuePromise).rejects.toMatchObject({ reason: "outbox-full" });
    expect(storage.countBytes(OUTBOX_KEY)).toBeLessThan(2_000_000);
  });

  it("stays readable when edits lengthen the entries of a full outbox", async () => {
    const shortItems = await fillOutbox(25, "Short.");
    await fillOutbox(190, LONGEST_BODY);
    const body = "🌙".repeat(3000);

    const enqueuePromise = enqueueItems(
      shortItems.map(({ id }) => buildEntryItem({ entryId: id, revision: 2, body })),
    );

    await expect(enqueuePromise).rejects.toMatchObject({ reason: "outbox-full" });
    expect(storage.countBytes(OUTBOX_KEY)).toBeLessThan(2_000_000);
  });
});

describe("selectNextOutboxItem", () => {
  it("moves on when the oldest item is removed", async () => {
    await enqueueItems([firstItem, secondItem]);

    scope.store.dispatch(removeOutboxItem("first"));

    expect(selectNextOutboxItem(scope.store.getState())).toEqual(secondItem);
  });

  it("skips an entry that the server has refused", async () => {
    await enqueueItems([{ ...firstItem, refusalReason: "suspended" }, secondItem]);

    expect(selectNextOutboxItem(scope.store.getState())).toEqual(secondItem);
  });

  it("returns nothing while a write is pending", async () => {
    const itemsDuringWrite = [];
    jest.spyOn(storage, "setItem").mockImplementation(async () => {
      await Promise.resolve();
      itemsDuringWrite.push(selectNextOutboxItem(scope.store.getState()));
    });

    await enqueueOutboxItem(scope, firstItem);

    expect(new Set(itemsDuringWrite)).toEqual(new Set([undefined]));
  });

  it("returns the item at the next launch, although its write was pending when stored", async () => {
    await enqueueOutboxItem(scope, firstItem);

    expect(selectNextOutboxItem(await readStoredState(storage))).toEqual(firstItem);
  });
});

describe("selectQueuedEntryItem", () => {
  it("finds a queued entry, but not one whose deletion is queued", async () => {
    await enqueueItems([firstItem, secondItem, buildDeletionItem("second")]);

    expect(selectQueuedEntryItem(scope.store.getState(), "first")).toEqual(firstItem);
    expect(selectQueuedEntryItem(scope.store.getState(), "second")).toBeUndefined();
  });
});
