import groupBy from "lodash/groupBy";
import { useMemo } from "react";

import { getMonthRange, type Month } from "@/lib/localDates";
import { combineQueryStatuses, type QueryStatus } from "@/lib/queryStatus";
import type { Entry, LocalDate, Session } from "@bandi/domain";

import { useEntriesInRange } from "./useDiary";
import { useSessionsInRange } from "../meditations/useSessionsInRange";

export interface MonthRecords {
  entriesByDate: Record<LocalDate, Entry[]>;
  sessionsByDate: Record<LocalDate, Session[]>;
  isLoaded: boolean;
  query: QueryStatus;
}

export function useMonthRecords(month: Month): MonthRecords {
  const dateRange = getMonthRange(month);
  const entriesQuery = useEntriesInRange(dateRange);
  const {
    sessions,
    isLoaded: areSessionsLoaded,
    query: sessionsQuery,
  } = useSessionsInRange(dateRange);

  return {
    entriesByDate: useMemo(() => groupBy(entriesQuery.items, "localDate"), [entriesQuery.items]),
    sessionsByDate: useMemo(() => groupBy(sessions, "localDate"), [sessions]),
    isLoaded: entriesQuery.pageCount > 0 && areSessionsLoaded,
    query: combineQueryStatuses([entriesQuery, sessionsQuery]),
  };
}
