import times from "lodash/times";

import { connectNewUser, setUpClients } from "./support/clients";
import { recordValues } from "./support/listeners";
import { fetchAllPages, getIds, getItems } from "./support/pages";
import { buildEntry } from "../../../../dev/documentBuilders";
import { writeDocuments } from "../../../../functions/__tests__/support/database";
import { firestore } from "../../../../functions/src/common/firebase";

/** `tag0` is in the first chunk of 30, and `tag30` in the second. */
const INTERESTS = times(31, (index) => `tag${index}`);

let reader;

setUpClients();
beforeAll(async () => {
  reader = await connectNewUser();
});
afterEach(() => firestore.recursiveDelete(firestore.collection("entries")));

function fetchFeedPage(hashtags, cursor = null) {
  return reader.entries.fetchEntryPage({ scope: "feed", hashtags }, cursor);
}

describe("fetchEntryPage of a feed", () => {
  it("returns the shared entries, newest first", async () => {
    const [older, newer] = [buildEntry({ createdAt: 1 }), buildEntry({ createdAt: 2 })];
    await writeDocuments("entries", [older, newer]);

    expect(await fetchFeedPage(null)).toEqual({ items: [newer, older], nextCursor: null });
  });

  it("leaves out locked, hidden and deleted entries, also the reader's own", async () => {
    await writeDocuments("entries", [
      buildEntry({ isLocked: true }),
      buildEntry({ isLocked: true, authorId: reader.userId }),
      buildEntry({ status: "hidden", authorId: reader.userId }),
      { id: "tombstone", authorId: reader.userId, status: "deleted" },
    ]);

    expect(await fetchFeedPage(null)).toEqual({ items: [], nextCursor: null });
  });

  it("returns only the entries with one of the hashtags", async () => {
    await writeDocuments("entries", [
      buildEntry({ id: "music", hashtags: ["night", "music"] }),
      buildEntry({ id: "love", hashtags: ["love"] }),
    ]);

    expect(getIds((await fetchFeedPage(["music", "공황"])).items)).toEqual(["music"]);
  });

  it("returns an empty last page for an empty list of hashtags", async () => {
    await writeDocuments("entries", [buildEntry()]);

    expect(await fetchFeedPage([])).toEqual({ items: [], nextCursor: null });
  });

  it.each([
    ["all posts", null],
    ["31 interests", INTERESTS],
  ])("pages %s once each through 45 ties and 3 arrivals", async (_name, hashtags) => {
    const hashtagLists = [["tag0"], ["tag30"], ["tag0", "tag30"]];
    const tiedEntries = times(45, (index) =>
      buildEntry({ id: `post-${99 - index}`, createdAt: 1000, hashtags: hashtagLists[index % 3] }),
    );
    const arrivals = hashtagLists.map((list) => buildEntry({ createdAt: 2000, hashtags: list }));
    await writeDocuments("entries", tiedEntries);

    const firstPage = await fetchFeedPage(hashtags);
    await writeDocuments("entries", arrivals);
    const laterPages = await fetchAllPages(
      (cursor) => fetchFeedPage(hashtags, cursor),
      firstPage.nextCursor,
    );

    const pages = [firstPage, ...laterPages];
    expect(getIds(getItems(pages))).toEqual(getIds(tiedEntries));
    expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
  });

  it("holds back an old post of one chunk until the newer posts of the other are shown", async () => {
    const newerEntries = times(25, (index) =>
      buildEntry({ createdAt: 100 - index, hashtags: ["tag0"] }),
    );
    const oldEntry = buildEntry({ createdAt: 1, hashtags: ["tag30"] });
    await writeDocuments("entries", [...newerEntries, oldEntry]);

    const pages = await fetchAllPages((cursor) => fetchFeedPage(INTERESTS, cursor));

    expect(getIds(getItems(pages))).toEqual(getIds([...newerEntries, oldEntry]));
  });
});

describe("subscribeToFirstFeedPage", () => {
  const newerEntry = buildEntry({ createdAt: 2, hashtags: ["tag0"] });
  const olderEntry = buildEntry({ createdAt: 1, hashtags: ["tag30"] });
  let livePages;

  beforeEach(async () => {
    await writeDocuments("entries", [newerEntry, olderEntry]);
    livePages = recordValues((listener) =>
      reader.entries.subscribeToFirstFeedPage({ scope: "feed", hashtags: INTERESTS }, listener),
    );
    await livePages.waitForValue();
  });
  afterEach(() => livePages.unsubscribe());

  it("reports no page until every chunk has answered", () => {
    expect(livePages.values[0]).toEqual({ items: [newerEntry, olderEntry], nextCursor: null });
  });

  it("adds a post that is shared", async () => {
    const sharedEntry = buildEntry({ createdAt: 3, hashtags: ["tag0", "tag30"] });

    await writeDocuments("entries", [sharedEntry]);

    const page = await livePages.waitForValue(({ items }) => items.length > 2);
    expect(page.items).toEqual([sharedEntry, newerEntry, olderEntry]);
  });

  it.each([
    ["locked", { ...newerEntry, isLocked: true }],
    ["hidden", { ...newerEntry, status: "hidden" }],
    ["deleted", { id: newerEntry.id, authorId: newerEntry.authorId, status: "deleted" }],
  ])("removes a post that is %s", async (_change, changedEntry) => {
    await writeDocuments("entries", [changedEntry]);

    const page = await livePages.waitForValue(({ items }) => items.length < 2);
    expect(page.items).toEqual([olderEntry]);
  });

  it("reports a changed count", async () => {
    await writeDocuments("entries", [{ ...newerEntry, empathyCount: 7 }]);

    const page = await livePages.waitForValue(({ items }) => items[0].empathyCount > 0);
    expect(page.items).toEqual([{ ...newerEntry, empathyCount: 7 }, olderEntry]);
  });

  it("stops listening to every chunk when unsubscribed", async () => {
    livePages.unsubscribe();

    await writeDocuments("entries", [buildEntry({ hashtags: ["tag0", "tag30"] })]);
    await fetchFeedPage(INTERESTS);

    expect(livePages.values.at(-1).items).toEqual([newerEntry, olderEntry]);
  });
});
