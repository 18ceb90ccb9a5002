import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import type { FeedFilter } from "@/lib/entryFilters";
import { findNewEntries, insertNewEntries, reconcileWithLivePage } from "@/lib/entryPages";
import type { PagedQuery } from "@/lib/queryStatus";
import type { Entry } from "@bandi/domain";

import { updateEntryList } from "./entryCache";
import { useEntries } from "./useEntries";
import { useLivePage } from "./useLivePage";
import { useUserId } from "../app/useUserScope";
import { useContentFilter, useFilteredQuery } from "../safety/useContentFilter";

interface Feed {
  query: PagedQuery<Entry>;
  /** True while new entries are held back, because the list is not at its top. */
  hasNewEntries: boolean;
}

/** `hashtags` must be memoized. Null is the feed of all shared entries. */
export function useFeed(hashtags: string[] | null, isAtTop: boolean): Feed {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const filter = useMemo<FeedFilter>(() => ({ scope: "feed", hashtags }), [hashtags]);
  const livePage = useLivePage(filter);
  const query = useEntries(filter);
  const isVisible = useContentFilter();
  const { pages, isFetching } = query;
  const newEntries = pages && livePage ? findNewEntries(pages, livePage) : [];

  // Also runs after each fetch, whose result may be older than the live page.
  useEffect(() => {
    if (livePage) {
      updateEntryList(queryClient, filter, (cachedPages) =>
        reconcileWithLivePage(cachedPages, livePage),
      );
    }
  }, [queryClient, filter, livePage, isFetching]);

  useEffect(() => {
    if (livePage && isAtTop) {
      updateEntryList(queryClient, filter, (cachedPages) =>
        insertNewEntries(cachedPages, livePage, userId),
      );
    }
  }, [queryClient, filter, livePage, userId, isFetching, isAtTop]);

  return {
    query: useFilteredQuery(query),
    hasNewEntries: !isAtTop && newEntries.some((entry) => isVisible?.(entry)),
  };
}
