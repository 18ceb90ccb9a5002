import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import sortBy from "lodash/sortBy";

import { countJsonBytes } from "./byteCount";

const MAX_CACHE_BYTES = 1_000_000;
export const MAX_CACHED_PAGE_COUNT = 3;

const MIN_RETAINED_QUERY_COUNT = 12;
const RETENTION_MS = 7 * 24 * 60 * 60_000;

/** In order of precedence. Essential queries are never evicted, and feeds are evicted first. */
const OFFLINE_PRIORITIES = ["essential", "records", "feed"] as const;

declare module "@tanstack/react-query" {
  interface Register {
    /** A query with an `offlinePriority` is stored on the phone. */
    queryMeta: { offlinePriority?: (typeof OFFLINE_PRIORITIES)[number] };
  }
}

export type CachedQuery = DehydratedState["queries"][number];

export function takePages<Data extends InfiniteData<unknown>>(data: Data, pageCount: number): Data {
  return {
    ...data,
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}

/** Keeps the last data of a query whose refetch failed, and marks it stale for the next launch. */
function createSnapshot(query: CachedQuery, pageCount: number): CachedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data) ? takePages(data, pageCount) : data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Keeps date ranges and hashtags that were viewed long ago from accumulating. */
function omitExpiredQueries(newestFirst: CachedQuery[]): CachedQuery[] {
  const expiryTime = (newestFirst[0]?.state.dataUpdatedAt ?? 0) - RETENTION_MS;
  return newestFirst.filter(
    (query, index) => index < MIN_RETAINED_QUERY_COUNT || query.state.dataUpdatedAt > expiryTime,
  );
}

/** Selects by priority, then by recency, until `MAX_CACHE_BYTES` is used. */
export function selectQueriesToStore(queries: CachedQuery[]): CachedQuery[] {
  const newestFirst = sortBy(queries, (query) => -query.state.dataUpdatedAt);
  const candidates = OFFLINE_PRIORITIES.flatMap((priority) => {
    const priorityQueries = newestFirst.filter((query) => query.meta?.offlinePriority === priority);
    return priority === "essential" ? priorityQueries : omitExpiredQueries(priorityQueries);
  });

  const selectedQueries: CachedQuery[] = [];
  let freeByteCount = MAX_CACHE_BYTES;
  for (const query of candidates) {
    for (const pageCount of [MAX_CACHED_PAGE_COUNT, 1]) {
      const snapshot = createSnapshot(query, pageCount);
      const byteCount = countJsonBytes(snapshot);
      if (byteCount <= freeByteCount || query.meta?.offlinePriority === "essential") {
        selectedQueries.push(snapshot);
        freeByteCount -= byteCount;
        break;
      }
    }
  }
  return selectedQueries;
}
