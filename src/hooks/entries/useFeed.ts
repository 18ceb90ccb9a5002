import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useState } from "react";

import type { FeedFilter } from "@/lib/entryFilters";
import {
  type EntryPage,
  findNewEntries,
  insertNewEntries,
  reconcileWithLivePage,
} from "@/lib/entryPages";
import type { PagedQuery } from "@/lib/queryStatus";
import type { Entry } from "@bandi/domain";

import { updateEntryList } from "./entryCache";
import { useEntries } from "./useEntries";
import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";
import { useContentFilter, useFilteredQuery } from "../safety/useContentFilter";

interface Feed {
  query: PagedQuery<Entry>;
  /** True while new entries are held back, because the list is not at its top. */
  hasNewEntries: boolean;
}

/** The feed's first page as the server has it now. Undefined while the screen is not focused. */
function useLivePage(filter: FeedFilter): EntryPage | undefined {
  const { entries } = useServices();
  const [snapshot, setSnapshot] = useState<{ filter: FeedFilter; page: EntryPage }>();

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = entries.subscribeToFirstFeedPage(filter, (page) =>
        setSnapshot({ filter, page }),
      );
      return () => {
        unsubscribe();
        setSnapshot(undefined);
      };
    }, [entries, filter]),
  );

  return snapshot?.filter === filter ? snapshot.page : undefined;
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
