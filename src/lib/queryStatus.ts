import noop from "lodash/noop";

import { ConnectionError } from "./errors";

export interface QueryStatus {
  error: Error | null;
  isFetching: boolean;
  /** True while a fetch waits for a connection. */
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends QueryStatus {
  /** Undefined until there is something to show. */
  items: Item[] | undefined;
  pageCount: number;
  hasNextPage: boolean;
  fetchNextPage: () => void;
}

/** True without a connection, and after a connection that is up has timed out. */
export function isQueryOffline({ isPaused, error }: QueryStatus): boolean {
  return isPaused || error instanceof ConnectionError;
}

/** False after an error, so that a failing page is not requested in a loop. */
export function isReadyForNextPage(query: PagedQuery<unknown>): boolean {
  return query.hasNextPage && !query.isFetching && !query.isPaused && !query.error;
}

export function combineQueryStatuses(queries: QueryStatus[]): QueryStatus {
  return {
    error: queries.find(({ error }) => error)?.error ?? null,
    isFetching: queries.some(({ isFetching }) => isFetching),
    isPaused: queries.some(({ isPaused }) => isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** Lets a list that is read whole use the components of paged lists. */
export function createSinglePageQuery<Item>(
  { error, isFetching, isPaused, refetch }: QueryStatus,
  items: Item[] | undefined,
): PagedQuery<Item> {
  return {
    error,
    isFetching,
    isPaused,
    refetch,
    items,
    pageCount: 1,
    hasNextPage: false,
    fetchNextPage: noop,
  };
}
