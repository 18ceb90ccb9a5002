import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import throttle from "lodash/throttle";

import { ConnectionError } from "@/lib/errors";
import { selectQueriesToStore } from "@/lib/offlineCache";

import { setCachedQueries } from "./slices/offlineCacheSlice";
import type { AppStore } from "./store";

const STALE_TIME_MS = 5 * 60_000;
const RECONNECT_INTERVAL_MS = 15_000;
const CACHE_WRITE_INTERVAL_MS = 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the offline cache.
        gcTime: Infinity,
        retry: false,
        // The end of a stall raises no connectivity event, so a timed-out query polls for it.
        refetchInterval: (query) =>
          query.state.error instanceof ConnectionError && RECONNECT_INTERVAL_MS,
      },
      // An offline mutation fails at once. Only the outbox waits for a connection.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Restores the stored queries, and stores later changes until the returned function is called. */
export function connectOfflineCache(queryClient: QueryClient, store: AppStore): () => void {
  hydrate(queryClient, { queries: store.getState().offlineCache.queries });

  const storeQueries = throttle(
    () => {
      const { queries } = dehydrate(queryClient, {
        shouldDehydrateQuery: (query) => query.state.data !== undefined,
      });
      store.dispatch(setCachedQueries(selectQueriesToStore(queries)));
    },
    CACHE_WRITE_INTERVAL_MS,
    { leading: false },
  );

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasDataChanged =
      event.type === "removed" || (event.type === "updated" && event.action.type === "success");
    if (hasDataChanged && event.query.meta?.offlinePriority) {
      storeQueries();
    }
  });

  return () => {
    unsubscribe();
    storeQueries.flush();
  };
}
