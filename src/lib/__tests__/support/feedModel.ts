import orderBy from "lodash/orderBy";

import { mergeChunkPages } from "../../entryPages";
import { createPage } from "../../paging";

// A model of Firestore's ordering and cursors, independent of `compareNewestFirst`.

export function sortLikeFirestore(entries) {
  return orderBy(entries, ["createdAt", "id"], ["desc", "desc"]);
}

function isAfterCursor({ createdAt, id }, cursor) {
  return createdAt < cursor.createdAt || (createdAt === cursor.createdAt && id < cursor.id);
}

export function queryPage(entries, cursor = null) {
  const remainingEntries = entries.filter((entry) => !cursor || isAfterCursor(entry, cursor));
  return createPage(sortLikeFirestore(remainingEntries).slice(0, 20), 20);
}

export function selectTaggedEntries(entries, hashtags) {
  return entries.filter((entry) => entry.hashtags.some((hashtag) => hashtags.includes(hashtag)));
}

/** Queries each of `interests` as a chunk of its own, and merges the pages. */
export function queryInterestPage(entries, interests, cursor) {
  return mergeChunkPages(
    interests.map((interest) => queryPage(selectTaggedEntries(entries, [interest]), cursor)),
  );
}

export function loadNextPage(pages, entries) {
  const { nextCursor } = pages.at(-1);
  return nextCursor ? [...pages, queryPage(entries, nextCursor)] : pages;
}

export function getItems(pages) {
  return pages.flatMap(({ items }) => items);
}
