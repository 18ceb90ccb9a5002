import type { QueryClient } from "@tanstack/react-query";
import maxBy from "lodash/maxBy";

import { type EntryFilter, matchesEntryFilter } from "@/lib/entryFilters";
import { type EntryPage, removeEntry, upsertEntry } from "@/lib/entryPages";
import type { Entry } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import type { PagedData } from "../app/usePagedQuery";

// These functions apply a known change to every cached list, so that no list has to be read again.

type PagesUpdater = (pages: EntryPage[], filter: EntryFilter) => EntryPage[];

export function updateEntryList(
  queryClient: QueryClient,
  filter: EntryFilter,
  updatePages: PagesUpdater,
): void {
  const queryKey = QUERY_KEYS.entryList(filter);
  const state = queryClient.getQueryState<PagedData<Entry>>(queryKey);
  if (!state?.data) {
    return;
  }
  // A local change does not make the rest of the list any fresher, so its staleness is kept.
  const data = { ...state.data, pages: updatePages(state.data.pages, filter) };
  queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  if (state.isInvalidated) {
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
  }
}

function updateEntryLists(queryClient: QueryClient, updatePages: PagesUpdater): void {
  for (const { queryKey } of queryClient
    .getQueryCache()
    .findAll({ queryKey: QUERY_KEYS.entryLists })) {
    updateEntryList(queryClient, queryKey[1] as EntryFilter, updatePages);
  }
}

/** Applies a confirmed write now, and again after each fetch under way, which may predate it. */
export function applyEntryWrite(queryClient: QueryClient, updateCache: () => void): void {
  updateCache();
  const filters = { queryKey: QUERY_KEYS.entryLists, fetchStatus: "fetching" } as const;
  for (const { queryKey } of queryClient.getQueryCache().findAll(filters)) {
    // Without `cancelRefetch`, this joins the running fetch and reads nothing more.
    void queryClient
      .refetchQueries({ queryKey, exact: true }, { cancelRefetch: false })
      .then(updateCache);
  }
}

export function cacheEntry(queryClient: QueryClient, entry: Entry): void {
  queryClient.setQueriesData({ queryKey: QUERY_KEYS.entry(entry.id) }, entry);
  updateEntryLists(queryClient, (pages, filter) =>
    matchesEntryFilter(entry, filter) ? upsertEntry(pages, entry) : removeEntry(pages, entry.id),
  );
}

export function evictEntry(queryClient: QueryClient, entryId: string): void {
  queryClient.setQueriesData({ queryKey: QUERY_KEYS.entry(entryId) }, null);
  updateEntryLists(queryClient, (pages) => removeEntry(pages, entryId));
}

/** For changes that affect neither the order of entries nor the lists that they belong to. */
export function mapCachedEntries(
  queryClient: QueryClient,
  mapEntry: (entry: Entry) => Entry,
): void {
  queryClient.setQueriesData<Entry | null>(
    { queryKey: QUERY_KEYS.singleEntries },
    (entry) => entry && mapEntry(entry),
  );
  updateEntryLists(queryClient, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.map(mapEntry) })),
  );
}

export function findCachedEntry(
  queryClient: QueryClient,
  entryId: string | null,
): Entry | undefined {
  const copies = queryClient
    .getQueriesData<PagedData<Entry>>({ queryKey: QUERY_KEYS.entryLists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items.filter(({ id }) => id === entryId));
  return maxBy(copies, "revision");
}
