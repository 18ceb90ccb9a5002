import { buildEntry } from "../../../dev/documentBuilders";
import { applyOutbox, getQueuedEntry, getQueuedSessions, reviseEntryItem } from "../outboxItems";
import { buildDeletionItem, buildEntryItem, buildSessionItem, getIds } from "./support/builders";

describe("reviseEntryItem", () => {
  const item = buildEntryItem({ entryId: "old", revision: 2, isLocked: false });
  const createId = () => "new";

  it("applies the changes as the next revision of the same entry", () => {
    expect(reviseEntryItem(item, { isLocked: true }, createId)).toEqual(
      buildEntryItem({ entryId: "old", revision: 3, isLocked: true }),
    );
  });

  it.each(["suspended", "daily-limit-reached"])(
    "clears the refusal %s and keeps the id",
    (refusalReason) => {
      expect(reviseEntryItem({ ...item, refusalReason }, {}, createId)).toEqual(
        buildEntryItem({ entryId: "old", revision: 3, isLocked: false }),
      );
    },
  );

  it.each(["not-found", "id-conflict", "stale-revision"])(
    "moves the text to a new entry after the refusal %s",
    (refusalReason) => {
      expect(reviseEntryItem({ ...item, refusalReason }, {}, createId)).toMatchObject({
        id: "new",
        request: { entryId: "new", revision: 1, body: "Written offline." },
      });
    },
  );
});

describe("getQueuedEntry", () => {
  it("returns the entry that the server will store", () => {
    const content = { body: "Queued.", hashtags: ["sleep"], isLocked: true, createdAt: 5 };
    const item = buildEntryItem({ ...content, entryId: "queued", userId: "mina" });

    expect(getQueuedEntry(item, "미나")).toEqual(
      buildEntry({ ...content, id: "queued", authorId: "mina", authorNickname: "미나" }),
    );
  });
});

describe("getQueuedSessions", () => {
  it("returns the queued sessions as completed ones", () => {
    expect(getQueuedSessions([buildEntryItem(), buildSessionItem("session")])).toEqual([
      {
        id: "session",
        userId: "mina",
        meditationId: "body-scan",
        startedAt: 1000,
        listenedSec: 540,
        localDate: "2027-01-01",
        completed: true,
      },
    ]);
  });
});

describe("applyOutbox", () => {
  const feed = { scope: "feed", hashtags: null };
  const diary = { scope: "wholeDiary", authorId: "mina" };
  const serverEntries = [
    buildEntry({ id: "newer", authorId: "mina", createdAt: 30 }),
    buildEntry({ id: "older", authorId: "mina", createdAt: 10 }),
  ];

  function listEntries(filter, items) {
    return applyOutbox(serverEntries, { items, filter, authorNickname: "mina" });
  }

  it("sorts a queued entry in by its createdAt", () => {
    const items = [buildEntryItem({ entryId: "queued", createdAt: 20 }), buildSessionItem("other")];

    expect(getIds(listEntries(diary, items))).toEqual(["newer", "queued", "older"]);
  });

  it("keeps a queued locked entry out of the feed", () => {
    expect(listEntries(feed, [buildEntryItem({ isLocked: true })])).toEqual(serverEntries);
  });

  it("shows only the queued revision of an entry whose reply was lost", () => {
    const item = buildEntryItem({ entryId: "newer", createdAt: 30, revision: 2, body: "Edited." });

    expect(listEntries(diary, [item])).toMatchObject([{ body: "Edited." }, { id: "older" }]);
  });

  it("takes a stored post out of the feed when its queued revision is locked", () => {
    const item = buildEntryItem({ entryId: "newer", revision: 2, isLocked: true });

    expect(getIds(listEntries(feed, [item]))).toEqual(["older"]);
  });

  it("leaves out an entry whose deletion is queued", () => {
    expect(getIds(listEntries(diary, [buildDeletionItem("newer")]))).toEqual(["older"]);
  });
});
