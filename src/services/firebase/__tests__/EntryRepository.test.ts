import { disableNetwork, enableNetwork } from "firebase/firestore";
import times from "lodash/times";

import { ConnectionError } from "@/lib/errors";

import { connectClient, connectNewUser, setUpClients } from "./support/clients";
import { recordValues } from "./support/listeners";
import { fetchAllPages, getItems } from "./support/pages";
import { buildEntry } from "../../../../dev/documentBuilders";
import { createTestEntry, writeDocuments } from "../../../../functions/__tests__/support/database";

let author;

setUpClients();
beforeEach(async () => {
  author = await connectNewUser();
});

function buildOwnEntry(overrides = {}) {
  return buildEntry({ authorId: author.userId, ...overrides });
}

function buildTombstone({ id, authorId }) {
  return { id, authorId, status: "deleted" };
}

function fetchOwnPage(filter, cursor = null) {
  return author.entries.fetchEntryPage({ ...filter, authorId: author.userId }, cursor);
}

describe("fetchEntryPage of a diary", () => {
  it("pages the author's locked entries, newest first", async () => {
    const entries = times(21, (index) => buildOwnEntry({ isLocked: true, createdAt: 99 - index }));
    await writeDocuments("entries", [...entries, buildOwnEntry(), buildEntry({ isLocked: true })]);

    const pages = await fetchAllPages((cursor) =>
      fetchOwnPage({ scope: "profile", isLocked: true }, cursor),
    );

    expect(getItems(pages)).toEqual(entries);
    expect(pages).toHaveLength(2);
  });

  it("lists a hidden post among the author's shared posts", async () => {
    const hiddenEntry = buildOwnEntry({ status: "hidden" });
    await writeDocuments("entries", [hiddenEntry, buildOwnEntry({ isLocked: true })]);

    const page = await fetchOwnPage({ scope: "profile", isLocked: false });

    expect(page.items).toEqual([hiddenEntry]);
  });

  it("returns a date range with both ends, newest first", async () => {
    const dates = ["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"];
    const entries = dates.map((localDate, createdAt) => buildOwnEntry({ localDate, createdAt }));
    await writeDocuments("entries", entries);

    const page = await fetchOwnPage({
      scope: "dateRange",
      startDate: "2027-01-01",
      endDate: "2027-01-31",
    });

    expect(page).toEqual({ items: [entries[2], entries[1]], nextCursor: null });
  });

  it("returns the whole diary without its tombstones", async () => {
    const entries = [
      buildOwnEntry({ createdAt: 3, isLocked: true }),
      buildOwnEntry({ createdAt: 2, status: "hidden" }),
      buildOwnEntry({ createdAt: 1 }),
    ];
    await writeDocuments("entries", [...entries, buildTombstone(buildOwnEntry())]);

    expect((await fetchOwnPage({ scope: "wholeDiary" })).items).toEqual(entries);
  });

  it.each([
    { scope: "profile", isLocked: true },
    { scope: "dateRange", startDate: "2027-01-01", endDate: "2027-01-31" },
    { scope: "wholeDiary" },
  ])("refuses the scope $scope of another author, also to a moderator", async (filter) => {
    const { entries } = connectClient("moderator");

    const pagePromise = entries.fetchEntryPage({ ...filter, authorId: author.userId }, null);

    await expect(pagePromise).rejects.toMatchObject({ reason: "permission-denied" });
  });
});

describe("fetchEntry", () => {
  it("returns a locked entry to its author", async () => {
    const entry = await createTestEntry(author.user, { isLocked: true });

    expect(await author.entries.fetchEntry(entry.id)).toEqual(entry);
  });

  it.each(["member", "moderator"])("returns null for a locked entry to a %s", async (userId) => {
    const entry = await createTestEntry(author.user, { isLocked: true });

    expect(await connectClient(userId).entries.fetchEntry(entry.id)).toBeNull();
  });

  it("returns null for a tombstone", async () => {
    const tombstone = buildTombstone(buildOwnEntry());
    await writeDocuments("entries", [tombstone]);

    expect(await author.entries.fetchEntry(tombstone.id)).toBeNull();
  });

  it("returns null for an unknown id", async () => {
    expect(await author.entries.fetchEntry("unknown")).toBeNull();
  });
});

describe("subscribeToEntry", () => {
  it.each([
    ["locked", (entry) => ({ ...entry, isLocked: true, body: "For me alone." })],
    ["hidden", (entry) => ({ ...entry, status: "hidden" })],
    ["deleted", buildTombstone],
  ])("reports null to a reader when the open post is %s", async (_change, changeEntry) => {
    const entry = await createTestEntry(author.user);
    const { entries } = connectClient("member");
    const liveEntry = recordValues((listener) => entries.subscribeToEntry(entry.id, listener));
    await liveEntry.waitForValue();

    await writeDocuments("entries", [changeEntry(entry)]);
    await liveEntry.waitForValue((value) => value === null);

    expect(liveEntry.values).toEqual([entry, null]);
  });
});

describe("countEntries", () => {
  it("counts the author's locked and shared entries, and no tombstone", async () => {
    await writeDocuments("entries", [
      buildOwnEntry({ isLocked: true }),
      buildOwnEntry({ isLocked: false }),
      buildTombstone(buildOwnEntry()),
      buildEntry(),
    ]);

    expect(await author.entries.countEntries(author.userId)).toBe(2);
  });
});

describe("fetchPopularHashtags", () => {
  it("returns the 12 most used names, also during onboarding", async () => {
    const names = times(13, (index) => `name${index}`);
    await writeDocuments(
      "hashtags",
      names.map((name, index) => ({ id: `tag_${name}`, name, postCount: 50 - index })),
    );

    const popularHashtags = await connectClient("unregistered").entries.fetchPopularHashtags();

    expect(popularHashtags).toEqual(names.slice(0, 12));
  });
});

describe("while the SDK cannot reach the server", () => {
  beforeEach(() => disableNetwork(author.firestore));

  it("rejects a page, so that an empty one cannot replace the cached one", async () => {
    await expect(fetchOwnPage({ scope: "wholeDiary" })).rejects.toBeInstanceOf(ConnectionError);
  });

  it("rejects an entry, so that it is not taken for deleted", async () => {
    await expect(author.entries.fetchEntry("any")).rejects.toBeInstanceOf(ConnectionError);
  });

  it("reports an entry only once the server has answered", async () => {
    const entry = buildOwnEntry();
    const liveEntry = recordValues((listener) =>
      author.entries.subscribeToEntry(entry.id, listener),
    );
    await writeDocuments("entries", [entry]);

    await enableNetwork(author.firestore);
    await liveEntry.waitForValue();

    expect(liveEntry.values).toEqual([entry]);
  });

  it("reports a feed page only once the server has answered", async () => {
    const entry = buildOwnEntry({ hashtags: ["offline"] });
    const livePages = recordValues((listener) =>
      author.entries.subscribeToFirstFeedPage({ scope: "feed", hashtags: ["offline"] }, listener),
    );
    await writeDocuments("entries", [entry]);

    await enableNetwork(author.firestore);
    await livePages.waitForValue();

    expect(livePages.values).toEqual([{ items: [entry], nextCursor: null }]);
  });
});
