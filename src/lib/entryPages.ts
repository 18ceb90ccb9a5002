import uniqBy from "lodash/uniqBy";

import type { Entry } from "@bandi/domain";

import { compareNewestFirst, createPage, isWithinPageEnd, type Page, PAGE_SIZE } from "./paging";

export type EntryPage = Page<Entry>;

/** Merges the pages that the queries for each chunk of hashtags returned for the same cursor. */
export function mergeChunkPages(chunkPages: EntryPage[]): EntryPage {
  const entries = uniqBy(
    chunkPages.flatMap((page) => page.items),
    "id",
  );
  return createPage(entries.sort(compareNewestFirst).slice(0, PAGE_SIZE), PAGE_SIZE);
}

export function removeEntry(pages: EntryPage[], entryId: string): EntryPage[] {
  return pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== entryId) }));
}

/** An entry that sorts after the loaded pages is left out: a later page will contain it. */
export function upsertEntry(pages: EntryPage[], entry: Entry): EntryPage[] {
  const pageIndex = pages.findIndex((page) => isWithinPageEnd(entry, page));
  return removeEntry(pages, entry.id).map((page, index) =>
    index === pageIndex
      ? { ...page, items: [...page.items, entry].sort(compareNewestFirst) }
      : page,
  );
}

/**
 * Updates and removes the loaded entries that `livePage`, the feed's current first page, covers.
 * An entry beyond its end stays, since newer entries may merely have displaced it.
 */
export function reconcileWithLivePage(pages: EntryPage[], livePage: EntryPage): EntryPage[] {
  const liveEntries = new Map(livePage.items.map((entry) => [entry.id, entry]));
  return pages.map((page) => ({
    ...page,
    items: page.items
      .filter((entry) => liveEntries.has(entry.id) || !isWithinPageEnd(entry, livePage))
      .map((entry) => liveEntries.get(entry.id) ?? entry),
  }));
}

/** The entries of `livePage` that are neither loaded nor due in a later page. */
export function findNewEntries(pages: EntryPage[], livePage: EntryPage): Entry[] {
  const loadedIds = new Set(pages.flatMap((page) => page.items.map(({ id }) => id)));
  return livePage.items.filter(
    (entry) => !loadedIds.has(entry.id) && pages.some((page) => isWithinPageEnd(entry, page)),
  );
}

/** Starts again from `livePage` where more entries may lie between it and the loaded pages. */
export function insertNewEntries(
  pages: EntryPage[],
  livePage: EntryPage,
  userId: string,
): EntryPage[] {
  const newEntries = findNewEntries(pages, livePage);
  // The user's own entries are inserted locally, so they do not show how far the pages reach.
  const lastEntryOfOthers = livePage.items.filter(({ authorId }) => authorId !== userId).at(-1);
  const mayHaveGap =
    livePage.nextCursor !== null && newEntries.some((entry) => entry === lastEntryOfOthers);
  return mayHaveGap ? [livePage] : newEntries.reduce(upsertEntry, pages);
}
