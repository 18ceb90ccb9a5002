import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";

import { compareOldestFirst } from "@/lib/paging";
import type { PagedQuery } from "@/lib/queryStatus";
import type { Comment, Entry } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import { usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";
import { useFilteredQuery } from "../safety/useContentFilter";

export function useComments({ id: entryId, commentCount }: Entry): PagedQuery<Comment> {
  const { comments } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();

  const query = usePagedQuery({
    queryKey: QUERY_KEYS.comments(entryId),
    fetchPage: (cursor) => comments.fetchCommentPage(entryId, userId, cursor),
    gcTime: 0,
  });
  const items = useMemo(
    () => query.items && [...query.items].sort(compareOldestFirst),
    [query.items],
  );

  // The live count of the entry tells of others' comments. A thread of one page follows it.
  const isSinglePage = query.pageCount === 1 && !query.hasNextPage;
  const knownCount = useRef(commentCount);
  useEffect(() => {
    if (isSinglePage && knownCount.current !== commentCount) {
      knownCount.current = commentCount;
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.comments(entryId) });
    }
  }, [queryClient, entryId, commentCount, isSinglePage]);

  return useFilteredQuery({ ...query, items });
}
