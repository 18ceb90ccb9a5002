import { shiftDate } from "@/lib/localDates";
import type { QueryStatus } from "@/lib/queryStatus";
import { selectRecentEntries } from "@/lib/statistics";
import type { Entry, Session } from "@bandi/domain";

import { useEntriesInRange } from "./useDiary";
import { useNow, useToday } from "../app/useClock";
import { useSessionsInRange } from "../meditations/useSessionsInRange";

const MAX_DAY_COUNT = 30;

interface Statistics {
  query: QueryStatus;
  /** Undefined until they are loaded. */
  rangeEntries: Entry[] | undefined;
  /** Insights always use the longest range, because a shorter one has too few days. */
  insightEntries: Entry[];
  insightSessions: Session[];
}

/** One query serves every range, so changing `dayCount` reads nothing. */
export function useStatistics(dayCount: number): Statistics {
  const now = useNow();
  const today = useToday();
  // The extra day at each end covers entries whose `localDate` is from another time zone.
  const dateRange = {
    startDate: shiftDate(today, -MAX_DAY_COUNT - 1),
    endDate: shiftDate(today, 1),
  };
  const query = useEntriesInRange(dateRange);
  const { sessions, isLoaded: areSessionsLoaded } = useSessionsInRange(dateRange);

  return {
    query,
    rangeEntries: query.items && selectRecentEntries(query.items, dayCount, now),
    insightEntries: selectRecentEntries(query.items ?? [], MAX_DAY_COUNT, now),
    insightSessions: areSessionsLoaded ? sessions : [],
  };
}
