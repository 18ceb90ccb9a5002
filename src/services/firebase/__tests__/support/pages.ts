/** Follows `nextCursor` from `cursor` to the last page. */
export async function fetchAllPages(fetchPage, cursor = null) {
  const page = await fetchPage(cursor);
  return page.nextCursor ? [page, ...(await fetchAllPages(fetchPage, page.nextCursor))] : [page];
}

export function getItems(pages) {
  return pages.flatMap(({ items }) => items);
}

export function getIds(documents) {
  return documents.map(({ id }) => id);
}
