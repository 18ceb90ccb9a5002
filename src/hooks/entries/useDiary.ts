import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import type { DateRange } from "@/lib/entryFilters";
import { isReadyForNextPage, type PagedQuery } from "@/lib/queryStatus";
import type { Entry } from "@bandi/domain";

import { useEntries } from "./useEntries";
import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";

interface WholeDiaryQuery extends PagedQuery<Entry> {
  isComplete: boolean;
  totalCount: number | undefined;
}

export function useProfileEntries(isLocked: boolean): PagedQuery<Entry> {
  const authorId = useUserId();
  return useEntries(
    useMemo(() => ({ scope: "profile", authorId, isLocked }), [authorId, isLocked]),
  );
}

export function useEntriesInRange({ startDate, endDate }: DateRange): PagedQuery<Entry> {
  const authorId = useUserId();
  return useEntries(
    useMemo(
      () => ({ scope: "dateRange", authorId, startDate, endDate }),
      [authorId, startDate, endDate],
    ),
  );
}

/** Loads every page, once a launch. */
export function useWholeDiary(): WholeDiaryQuery {
  const { entries } = useServices();
  const authorId = useUserId();
  const query = useEntries(useMemo(() => ({ scope: "wholeDiary", authorId }), [authorId]));
  const { hasNextPage, pageCount, fetchNextPage } = query;
  const canFetchNextPage = isReadyForNextPage(query);

  useEffect(() => {
    if (canFetchNextPage) {
      fetchNextPage();
    }
  }, [canFetchNextPage, pageCount, fetchNextPage]);

  const { data: totalCount } = useQuery({
    queryKey: ["entryCount"],
    queryFn: () => entries.countEntries(authorId),
    enabled: hasNextPage,
    gcTime: 0,
  });

  return { ...query, isComplete: pageCount > 0 && !hasNextPage, totalCount };
}
