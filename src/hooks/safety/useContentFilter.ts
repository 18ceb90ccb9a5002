import { useMemo } from "react";

import {
  type ContentFilter,
  createContentFilter,
  type FilterableContent,
} from "@/lib/contentFilter";
import { combineQueryStatuses, type PagedQuery } from "@/lib/queryStatus";

import { useBlocksQuery } from "./useBlocks";
import { useCurrentUser } from "../account/useCurrentUser";

/** Undefined until the user's blocks are known. */
export function useContentFilter(): ContentFilter | undefined {
  const { id: userId, mutedTerms } = useCurrentUser();
  const { data: blocks } = useBlocksQuery();

  return useMemo(() => {
    const blockedUserIds = blocks?.map(({ blockedUserId }) => blockedUserId);
    return blockedUserIds && createContentFilter({ userId, blockedUserIds, mutedTerms });
  }, [userId, blocks, mutedTerms]);
}

/** Removes blocked and muted items. Until the blocks are known, it shows no item at all. */
export function useFilteredQuery<Item extends FilterableContent>(
  query: PagedQuery<Item>,
): PagedQuery<Item> {
  const blocksQuery = useBlocksQuery();
  const isVisible = useContentFilter();
  const items = useMemo(
    () => isVisible && query.items?.filter(isVisible),
    [query.items, isVisible],
  );
  return isVisible
    ? { ...query, items }
    : { ...query, ...combineQueryStatuses([query, blocksQuery]), items };
}
