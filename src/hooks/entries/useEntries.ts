import { useMemo } from "react";

import type { EntryFilter } from "@/lib/entryFilters";
import { applyOutbox } from "@/lib/outboxItems";
import { selectOutboxItems } from "@/store/slices/outboxSlice";
import { useAppSelector } from "@/store/store";
import type { Entry } from "@bandi/domain";

import { useCurrentUser } from "../account/useCurrentUser";
import { QUERY_KEYS } from "../app/queryKeys";
import { type PagedQueryResult, usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";

const OPTIONS_BY_SCOPE = {
  feed: { meta: { offlinePriority: "feed" } },
  profile: { meta: { offlinePriority: "records" } },
  dateRange: { meta: { offlinePriority: "records" } },
  wholeDiary: { staleTime: Infinity },
} as const;

/** The server's entries together with those in the outbox. `filter` must be memoized. */
export function useEntries(filter: EntryFilter): PagedQueryResult<Entry> {
  const { entries } = useServices();
  const { nickname: authorNickname } = useCurrentUser();
  const outboxItems = useAppSelector(selectOutboxItems);

  const query = usePagedQuery({
    queryKey: QUERY_KEYS.entryList(filter),
    fetchPage: (cursor) => entries.fetchEntryPage(filter, cursor),
    ...OPTIONS_BY_SCOPE[filter.scope],
  });
  const serverEntries = query.items;

  const items = useMemo(() => {
    const mergedEntries = applyOutbox(serverEntries ?? [], {
      items: outboxItems,
      filter,
      authorNickname,
    });
    return serverEntries || mergedEntries.length > 0 ? mergedEntries : undefined;
  }, [serverEntries, outboxItems, filter, authorNickname]);

  return { ...query, items };
}
