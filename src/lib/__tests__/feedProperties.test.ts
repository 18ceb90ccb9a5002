import * as fc from "fast-check";
import differenceBy from "lodash/differenceBy";
import intersectionBy from "lodash/intersectionBy";

import { insertNewEntries, reconcileWithLivePage, removeEntry, upsertEntry } from "../entryPages";
import { compareNewestFirst, compareOldestFirst } from "../paging";
import { getIds } from "./support/builders";
import {
  getItems,
  loadNextPage,
  queryInterestPage,
  queryPage,
  selectTaggedEntries,
  sortLikeFirestore,
} from "./support/feedModel";

fc.configureGlobal({ seed: 1, numRuns: 100, defaultSizeToMaxWhenMaxSpecified: true });

const INTERESTS = ["a", "b"];

/** The few timestamps make ties common. */
const post = fc.record({
  id: fc.noBias(fc.integer({ min: 0, max: 2 ** 48 })).map((number) => number.toString(36)),
  authorId: fc.constant("other"),
  createdAt: fc.integer({ min: 0, max: 5 }),
  hashtags: fc.subarray([...INTERESTS, "other"]),
});
const posts = fc.array(fc.noShrink(post), { maxLength: 90 });

/** What happens between two looks at the feed. An unlocked post keeps its earlier `createdAt`. */
const serverChange = fc.record({
  newPosts: fc.array(fc.noShrink(post), { maxLength: 25 }),
  unlockedPosts: fc.array(fc.noShrink(post), { maxLength: 2 }),
  lockedIndexes: fc.array(fc.nat({ max: 30 }), { maxLength: 25 }),
});
const serverChanges = fc.array(serverChange, { maxLength: 5 });

function addNewPosts(entries, newPosts) {
  const newestTimestamp = Math.max(0, ...entries.map(({ createdAt }) => createdAt));
  const createdAt = newestTimestamp + 1;
  return [...entries, ...newPosts.map((entry) => ({ ...entry, createdAt }))];
}

function applyServerChange(entries, { newPosts, unlockedPosts, lockedIndexes }) {
  const changedEntries = sortLikeFirestore([...addNewPosts(entries, newPosts), ...unlockedPosts]);
  return changedEntries.filter((_entry, index) => !lockedIndexes.includes(index));
}

function loadRemainingPages(pages, entries) {
  return pages.at(-1).nextCursor
    ? loadRemainingPages(loadNextPage(pages, entries), entries)
    : pages;
}

it("sorts like Firestore in both directions", () => {
  fc.assert(
    fc.property(posts, (entries) => {
      const expectedIds = getIds(sortLikeFirestore(entries));

      expect(getIds([...entries].sort(compareNewestFirst))).toEqual(expectedIds);
      expect(getIds([...entries].sort(compareOldestFirst))).toEqual(expectedIds.reverse());
    }),
  );
});

it("pages merged chunks in order, each post once, while posts arrive between pages", () => {
  fc.assert(
    fc.property(posts, serverChanges, (initialEntries, changes) => {
      let entries = initialEntries;
      const pages = [queryInterestPage(entries, INTERESTS, null)];
      while (pages.at(-1).nextCursor) {
        entries = addNewPosts(entries, changes[pages.length - 1]?.newPosts ?? []);
        pages.push(queryInterestPage(entries, INTERESTS, pages.at(-1).nextCursor));
      }

      const expectedEntries = sortLikeFirestore(selectTaggedEntries(initialEntries, INTERESTS));
      expect(getIds(getItems(pages))).toEqual(getIds(expectedEntries));
    }),
  );
});

it("lists the server's entries when local changes and page loads alternate", () => {
  fc.assert(
    fc.property(
      posts,
      fc.array(fc.noShrink(post), { maxLength: 5 }),
      (initialEntries, ownPosts) => {
        let entries = initialEntries;
        let pages = [queryPage(entries)];
        for (const ownPost of ownPosts) {
          const [removedEntry, ...keptEntries] = [...entries, ownPost];
          entries = keptEntries;
          pages = loadNextPage(removeEntry(upsertEntry(pages, ownPost), removedEntry.id), entries);
        }

        const listedEntries = getItems(loadRemainingPages(pages, entries));
        expect(getIds(listedEntries)).toEqual(getIds(sortLikeFirestore(entries)));
      },
    ),
  );
});

describe("a live feed", () => {
  const ownPost = fc.noShrink(post).map((entry) => ({ ...entry, authorId: "mina" }));
  const steps = fc.array(
    fc.record({
      ownPosts: fc.array(ownPost, { maxLength: 8 }),
      change: serverChange,
      isAtTop: fc.boolean(),
      isLoadingPage: fc.boolean(),
    }),
    { minLength: 1, maxLength: 5 },
  );

  /** Applies each live page as the feed screen does, then returns to the top of the list. */
  function runSteps(initialEntries, stepList) {
    let entries = initialEntries;
    let pages = [queryPage(entries)];
    for (const { ownPosts, change, isAtTop, isLoadingPage } of stepList) {
      entries = addNewPosts(entries, ownPosts);
      pages = intersectionBy(entries, ownPosts, "id").reduce(upsertEntry, pages);
      entries = applyServerChange(entries, change);
      pages = isLoadingPage ? loadNextPage(pages, entries) : pages;
      pages = reconcileWithLivePage(pages, queryPage(entries));
      pages = isAtTop ? insertNewEntries(pages, queryPage(entries), "mina") : pages;
    }
    pages = loadRemainingPages(insertNewEntries(pages, queryPage(entries), "mina"), entries);
    return { serverEntries: entries, listedEntries: getItems(pages) };
  }

  it("starts with the server's first page", () => {
    fc.assert(
      fc.property(posts, steps, (entries, stepList) => {
        const { serverEntries, listedEntries } = runSteps(entries, stepList);

        expect(getIds(listedEntries).slice(0, 20)).toEqual(getIds(serverEntries).slice(0, 20));
      }),
    );
  });

  it("lists each post once, in order", () => {
    fc.assert(
      fc.property(posts, steps, (entries, stepList) => {
        const { listedEntries } = runSteps(entries, stepList);

        const expectedIds = [...new Set(getIds(sortLikeFirestore(listedEntries)))];
        expect(getIds(listedEntries)).toEqual(expectedIds);
      }),
    );
  });

  // A post that is unlocked below the first page shows only after a refresh.
  it("skips no post that was shared when it was written", () => {
    fc.assert(
      fc.property(posts, steps, (entries, stepList) => {
        const { serverEntries, listedEntries } = runSteps(entries, stepList);

        const unlockedPosts = stepList.flatMap(({ change }) => change.unlockedPosts);
        expect(differenceBy(serverEntries, listedEntries, unlockedPosts, "id")).toEqual([]);
      }),
    );
  });

  it("inserts nothing, and removes no shared post, while the reader is scrolled down", () => {
    fc.assert(
      fc.property(posts, serverChange, (initialEntries, change) => {
        const pages = loadNextPage([queryPage(initialEntries)], initialEntries);
        const entries = applyServerChange(initialEntries, change);

        const listedEntries = getItems(reconcileWithLivePage(pages, queryPage(entries)));

        const removedEntries = differenceBy(getItems(pages), listedEntries, "id");
        expect(differenceBy(listedEntries, getItems(pages), "id")).toEqual([]);
        expect(intersectionBy(removedEntries, entries, "id")).toEqual([]);
      }),
    );
  });
});
