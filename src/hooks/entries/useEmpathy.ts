import { useQuery, useQueryClient, type UseQueryOptions } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { playHaptic } from "@/services/device/haptics";
import type { EmpathyRepository } from "@/services/firebase/EmpathyRepository";
import { type Entry, isEntryPublic } from "@bandi/domain";

import { mapCachedEntries } from "./entryCache";
import { useErrorToast } from "../app/useErrorToast";
import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";

interface EmpathyToggle {
  hasEmpathy: boolean;
  toggleEmpathy: () => Promise<void>;
}

function createEmpathyQuery(
  empathies: EmpathyRepository,
  userId: string,
  entryId: string,
): Pick<UseQueryOptions<boolean>, "queryKey" | "queryFn"> {
  return {
    queryKey: ["hasEmpathy", entryId],
    queryFn: () => empathies.fetchHasEmpathy(userId, entryId),
  };
}

/** Loads the user's empathies for each new page of `entries` in one query, after it has painted. */
export function useEmpathyPrefetch(entries: Entry[] | undefined): void {
  const { empathies } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const requestedIds = useRef(new Set<string>());

  useEffect(() => {
    const newEntries = entries?.filter(
      (entry) => isEntryPublic(entry) && !requestedIds.current.has(entry.id),
    );
    newEntries?.forEach(({ id }) => {
      requestedIds.current.add(id);
      queryClient
        .query(createEmpathyQuery(empathies, userId, id))
        .catch(() => requestedIds.current.delete(id));
    });
  }, [entries, empathies, queryClient, userId]);
}

/** Reads what `useEmpathyPrefetch` has loaded. A toggle shows at once, and reverts on failure. */
export function useEmpathy(entryId: string): EmpathyToggle {
  const { empathies } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const showError = useErrorToast();
  const empathyQuery = createEmpathyQuery(empathies, userId, entryId);
  const { data: hasEmpathy = false } = useQuery({ ...empathyQuery, enabled: false });

  function cacheEmpathy(value: boolean): void {
    const countDelta = value ? 1 : -1;
    void queryClient.cancelQueries(empathyQuery);
    queryClient.setQueryData(empathyQuery.queryKey, value);
    mapCachedEntries(queryClient, (entry) =>
      entry.id === entryId
        ? { ...entry, empathyCount: Math.max(0, entry.empathyCount + countDelta) }
        : entry,
    );
  }

  async function toggleEmpathy(): Promise<void> {
    playHaptic();
    cacheEmpathy(!hasEmpathy);
    try {
      await empathies.setHasEmpathy(userId, entryId, !hasEmpathy);
    } catch (error) {
      cacheEmpathy(hasEmpathy);
      showError(error);
    }
  }

  return { hasEmpathy, toggleEmpathy };
}
