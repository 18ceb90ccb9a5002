import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { getQueuedEntry } from "@/lib/outboxItems";
import type { QueryStatus } from "@/lib/queryStatus";
import { selectOutboxItem } from "@/store/slices/outboxSlice";
import { useAppSelector } from "@/store/store";
import type { Entry } from "@bandi/domain";

import { cacheEntry, evictEntry, findCachedEntry } from "./entryCache";
import { useCurrentUser } from "../account/useCurrentUser";
import { QUERY_KEYS } from "../app/queryKeys";
import { useServices } from "../app/useServices";
import { useBlocksQuery } from "../safety/useBlocks";

interface EntryResult {
  /** Undefined while it is not known, and null where it is not available. */
  entry: Entry | null | undefined;
  isQueued: boolean;
  query: QueryStatus;
}

/** One entry, from the outbox or live from the server. */
export function useEntry(entryId: string | null): EntryResult {
  const { entries } = useServices();
  const { nickname } = useCurrentUser();
  const { data: blocks } = useBlocksQuery();
  const queryClient = useQueryClient();
  const outboxItem = useAppSelector((state) => selectOutboxItem(state, entryId));
  const syncedEntryId = outboxItem ? null : entryId;

  const query = useQuery({
    queryKey: QUERY_KEYS.entry(entryId),
    queryFn: syncedEntryId ? () => entries.fetchEntry(syncedEntryId) : skipToken,
    initialData: () => findCachedEntry(queryClient, entryId),
    gcTime: 0,
  });

  useEffect(() => {
    if (!syncedEntryId) {
      return;
    }
    return entries.subscribeToEntry(syncedEntryId, (entry) =>
      entry ? cacheEntry(queryClient, entry) : evictEntry(queryClient, syncedEntryId),
    );
  }, [entries, syncedEntryId, queryClient]);

  const queuedEntry = useMemo(
    () => (outboxItem?.type === "createEntry" ? getQueuedEntry(outboxItem, nickname) : null),
    [outboxItem, nickname],
  );

  const isAuthorBlocked = blocks?.some(
    ({ blockedUserId }) => blockedUserId === query.data?.authorId,
  );
  const syncedEntry = isAuthorBlocked ? null : query.data;

  return {
    entry: syncedEntryId ? syncedEntry : queuedEntry,
    isQueued: queuedEntry !== null,
    query,
  };
}
