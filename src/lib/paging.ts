export const PAGE_SIZE = 20;

/** Includes the id, because a cursor of the timestamp alone skips documents that share it. */
export interface Cursor {
  createdAt: number;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** The order of a Firestore query by `createdAt` and document id, both descending. */
export function compareNewestFirst(first: Cursor, second: Cursor): number {
  if (first.createdAt !== second.createdAt) {
    return second.createdAt - first.createdAt;
  }
  if (first.id === second.id) {
    return 0;
  }
  return first.id > second.id ? -1 : 1;
}

export function compareOldestFirst(first: Cursor, second: Cursor): number {
  return compareNewestFirst(second, first);
}

export function createPage<Item extends Cursor>(items: Item[], pageSize: number): Page<Item> {
  const lastItem = items[pageSize - 1];
  return {
    items,
    nextCursor: lastItem ? { createdAt: lastItem.createdAt, id: lastItem.id } : null,
  };
}

/** In a newest-first list, whether `item` sorts no later than the end of `page`. */
export function isWithinPageEnd(item: Cursor, page: Page<unknown>): boolean {
  return page.nextCursor === null || compareNewestFirst(item, page.nextCursor) <= 0;
}
