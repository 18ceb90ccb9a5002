import type { QueryClient } from "@tanstack/react-query";
import type { WebStorage } from "redux-persist";

import { connectOfflineCache, createQueryClient } from "./queryClient";
import { setCachedQueries } from "./slices/offlineCacheSlice";
import { openPersistedStore, type PersistedStore } from "./store";

/** All the client state of one user, or of a visitor. No state passes from one scope to the next. */
export interface UserScope extends PersistedStore {
  userId: string | null;
  queryClient: QueryClient;
  /** Empties the offline cache. Drafts and the outbox stay for the user's next sign-in. */
  clearOfflineCache: () => void;

  /** Deletes everything that the scope has stored on the phone. */
  eraseStorage: () => Promise<void>;
}

export async function openUserScope(
  storage: WebStorage,
  userId: string | null,
): Promise<UserScope> {
  const persistedStore = await openPersistedStore(storage, userId);
  const { store, persistor } = persistedStore;
  const queryClient = createQueryClient();
  const disconnectOfflineCache = connectOfflineCache(queryClient, store);

  function clearOfflineCache(): void {
    disconnectOfflineCache();
    store.dispatch(setCachedQueries([]));
  }

  async function closeStorage(): Promise<void> {
    disconnectOfflineCache();
    await persistedStore.closeStorage();
  }

  async function eraseStorage(): Promise<void> {
    await closeStorage();
    await persistor.purge();
  }

  return { ...persistedStore, userId, queryClient, clearOfflineCache, closeStorage, eraseStorage };
}
