import {
  type InfiniteData,
  onlineManager,
  type Query,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  useQueryClient,
} from "@tanstack/react-query";
import uniqBy from "lodash/uniqBy";
import { useMemo } from "react";

import { MAX_CACHED_PAGE_COUNT, takePages } from "@/lib/offlineCache";
import type { Cursor, Page } from "@/lib/paging";
import type { PagedQuery } from "@/lib/queryStatus";

export type PagedData<Item> = InfiniteData<Page<Item>, Cursor | null>;

export interface PagedQueryResult<Item> extends PagedQuery<Item> {
  pages: Page<Item>[] | undefined;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: Cursor | null) => Promise<Page<Item>>;
  meta?: QueryMeta;
  staleTime?: number;
  gcTime?: number;
}

export function usePagedQuery<Item extends Cursor>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  const queryClient = useQueryClient();

  // A refetch reads every loaded page, so a long list is refetched only on request.
  function isShortList(query: Pick<Query<Page<Item>, Error, PagedData<Item>>, "state">): boolean {
    return (query.state.data?.pages.length ?? 0) <= MAX_CACHED_PAGE_COUNT;
  }

  const { data, error, isFetching, isPaused, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...options,
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialPageParam: null as Cursor | null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
      refetchOnMount: isShortList,
      refetchOnReconnect: isShortList,
      refetchOnWindowFocus: isShortList,
    });
  const pages = data?.pages;
  const items = useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap((page) => page.items),
        "id",
      ),
    [pages],
  );

  function refetchFirstPage(): Promise<unknown> {
    if (data && onlineManager.isOnline()) {
      queryClient.setQueryData(options.queryKey, takePages(data, 1));
    }
    return refetch();
  }

  return {
    items,
    pages,
    pageCount: pages?.length ?? 0,
    error,
    isFetching,
    isPaused,
    hasNextPage,
    fetchNextPage,
    refetch: refetchFirstPage,
  };
}
