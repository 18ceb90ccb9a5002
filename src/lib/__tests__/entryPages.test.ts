import range from "lodash/range";

import { buildEntry } from "../../../dev/documentBuilders";
import {
  findNewEntries,
  insertNewEntries,
  mergeChunkPages,
  reconcileWithLivePage,
  removeEntry,
  upsertEntry,
} from "../entryPages";
import { getItems, queryPage } from "./support/feedModel";

/** `count` entries, newest first. */
function buildEntries(newestTimestamp, count) {
  const timestamps = range(newestTimestamp, newestTimestamp - count);
  return timestamps.map((createdAt) => buildEntry({ createdAt }));
}

const entries = buildEntries(100, 45);
const firstPage = queryPage(entries);

describe("mergeChunkPages", () => {
  it("ends the feed when the chunks together have less than a page", () => {
    const page = mergeChunkPages([
      queryPage(entries.slice(0, 15)),
      queryPage(entries.slice(5, 19)),
    ]);

    expect(page).toEqual({ items: entries.slice(0, 19), nextCursor: null });
  });

  it("continues the feed when two last pages together have more than a page", () => {
    const chunkPages = [queryPage(entries.slice(0, 15)), queryPage(entries.slice(15, 30))];

    expect(mergeChunkPages(chunkPages).nextCursor).toEqual({ createdAt: 81, id: entries[19].id });
  });
});

describe("removeEntry", () => {
  it("keeps the cursor when it removes the last entry of a page", () => {
    expect(removeEntry([firstPage], entries[19].id)).toEqual([
      { items: entries.slice(0, 19), nextCursor: firstPage.nextCursor },
    ]);
  });
});

describe("upsertEntry", () => {
  it("replaces an edited entry at the end of a page", () => {
    const editedEntry = { ...entries[19], body: "Edited." };

    const pages = upsertEntry([firstPage], editedEntry);

    expect(getItems(pages)).toEqual([...entries.slice(0, 19), editedEntry]);
  });

  it("leaves an entry for an earlier day to the page that will contain it", () => {
    expect(upsertEntry([firstPage], buildEntry({ createdAt: 1 }))).toEqual([firstPage]);
  });
});

describe("reconcileWithLivePage", () => {
  it("updates the counts of a loaded entry", () => {
    const livePage = queryPage([{ ...entries[0], empathyCount: 3 }, ...entries.slice(1)]);

    expect(reconcileWithLivePage([firstPage], livePage)).toEqual([livePage]);
  });

  it("removes an entry that is no longer shared", () => {
    const pages = reconcileWithLivePage([firstPage], queryPage(entries.slice(1)));

    expect(getItems(pages)).toEqual(entries.slice(1, 20));
  });

  it("keeps the entries that newer ones have pushed out of the live page", () => {
    const livePage = queryPage([...buildEntries(200, 3), ...entries]);

    expect(reconcileWithLivePage([firstPage], livePage)).toEqual([firstPage]);
  });

  it("removes every entry when the feed is empty", () => {
    expect(getItems(reconcileWithLivePage([firstPage], queryPage([])))).toEqual([]);
  });
});

describe("findNewEntries", () => {
  it("returns the entries that have arrived", () => {
    const arrivals = buildEntries(200, 3);

    expect(findNewEntries([firstPage], queryPage([...arrivals, ...entries]))).toEqual(arrivals);
  });

  it("does not take an entry that moved up from the next page for new", () => {
    expect(findNewEntries([firstPage], queryPage(entries.slice(1)))).toEqual([]);
  });
});

describe("insertNewEntries", () => {
  it("puts 19 arrivals above the loaded entries", () => {
    const arrivals = buildEntries(200, 19);

    const pages = insertNewEntries([firstPage], queryPage([...arrivals, ...entries]), "mina");

    expect(getItems(pages)).toEqual([...arrivals, ...firstPage.items]);
  });

  it("restarts from the live page when more than a page has arrived", () => {
    const livePage = queryPage([...buildEntries(200, 25), ...entries]);

    expect(insertNewEntries([firstPage], livePage, "mina")).toEqual([livePage]);
  });

  it("restarts from a live page whose only loaded entry is the user's own", () => {
    const ownEntry = buildEntry({ authorId: "mina", createdAt: 150 });
    const arrivals = [...buildEntries(200, 19), ownEntry, ...buildEntries(140, 10)];
    const livePage = queryPage([...arrivals, ...entries]);

    const pages = insertNewEntries(upsertEntry([firstPage], ownEntry), livePage, "mina");

    expect(pages).toEqual([livePage]);
  });
});
