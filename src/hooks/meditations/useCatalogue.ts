import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { isRefusal } from "@/lib/errors";
import { combineQueryStatuses, type QueryStatus } from "@/lib/queryStatus";
import type { Meditation, RequestOf } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";

interface Catalogue {
  /** The active items and the user's unlocked ones. Undefined until both are known. */
  meditations: Meditation[] | undefined;
  /** Also has deactivated items, for history and for moderators. */
  allMeditations: Meditation[] | undefined;
  isUnlocked: (meditation: Meditation) => boolean;
  query: QueryStatus;
}

export function useCatalogue(): Catalogue {
  const { meditations } = useServices();
  const userId = useUserId();
  const meditationsQuery = useQuery({
    queryKey: QUERY_KEYS.meditations,
    queryFn: () => meditations.fetchMeditations(),
    meta: { offlinePriority: "essential" },
  });
  const unlocksQuery = useQuery({
    queryKey: QUERY_KEYS.unlockedIds,
    queryFn: () => meditations.fetchUnlockedIds(userId),
    meta: { offlinePriority: "essential" },
  });
  const unlockedIds = unlocksQuery.data;

  return {
    meditations:
      unlockedIds &&
      meditationsQuery.data?.filter(({ id, isActive }) => isActive || unlockedIds.includes(id)),
    allMeditations: meditationsQuery.data,
    isUnlocked: ({ id, priceWatts }) => priceWatts === 0 || unlockedIds?.includes(id) === true,
    query: combineQueryStatuses([meditationsQuery, unlocksQuery]),
  };
}

export function useMeditation(meditationId: string | null): Meditation | undefined {
  return useCatalogue().allMeditations?.find(({ id }) => id === meditationId);
}

export function useUnlockMeditation(): UseMutationResult<void, Error, Meditation> {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async ({ id, priceWatts }) => {
      try {
        await callFunction("unlockMeditation", {
          meditationId: id,
          expectedPriceWatts: priceWatts,
        });
      } catch (error) {
        // An earlier attempt whose reply was lost, or another phone, has unlocked it.
        if (!isRefusal(error, "already-unlocked")) {
          throw error;
        }
      }
      queryClient.setQueryData<string[]>(QUERY_KEYS.unlockedIds, (ids = []) => [...ids, id]);
    },
    // The refusal may be for a changed price, which the sheet must then show.
    onError: () => {
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.meditations });
    },
  });
}

export function useSaveMeditation(): UseMutationResult<void, Error, RequestOf<"saveMeditation">> {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (request) => {
      await callFunction("saveMeditation", request);
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: QUERY_KEYS.meditations }),
        queryClient.invalidateQueries({ queryKey: QUERY_KEYS.meditationAudio(request.id) }),
      ]);
    },
  });
}
