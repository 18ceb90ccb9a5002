import { useQuery } from "@tanstack/react-query";
import uniqBy from "lodash/uniqBy";
import { useMemo } from "react";

import type { DateRange } from "@/lib/entryFilters";
import { getQueuedSessions } from "@/lib/outboxItems";
import type { QueryStatus } from "@/lib/queryStatus";
import { selectOutboxItems } from "@/store/slices/outboxSlice";
import { useAppSelector } from "@/store/store";
import type { Session } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";

interface SessionsResult {
  /** The server's sessions together with those in the outbox. */
  sessions: Session[];
  isLoaded: boolean;
  query: QueryStatus;
}

export function useSessionsInRange(dateRange: DateRange): SessionsResult {
  const { meditations } = useServices();
  const userId = useUserId();
  const outboxItems = useAppSelector(selectOutboxItems);
  const { startDate, endDate } = dateRange;

  const query = useQuery({
    queryKey: QUERY_KEYS.sessionList(dateRange),
    queryFn: () => meditations.fetchSessions(userId, dateRange),
    meta: { offlinePriority: "records" },
  });

  const sessions = useMemo(() => {
    const queuedSessions = getQueuedSessions(outboxItems).filter(
      ({ localDate }) => localDate >= startDate && localDate <= endDate,
    );
    return uniqBy([...(query.data ?? []), ...queuedSessions], "id");
  }, [query.data, outboxItems, startDate, endDate]);

  return { sessions, isLoaded: query.data !== undefined, query };
}
