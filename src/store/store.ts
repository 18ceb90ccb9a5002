import { configureStore, type Store } from "@reduxjs/toolkit";
import { useDispatch, useSelector, useStore } from "react-redux";
import { type Persistor, persistStore, type WebStorage } from "redux-persist";

import { RefusalError } from "@/lib/errors";

import { createPersistedReducer } from "./persistence";
import draftsReducer from "./slices/draftsSlice";
import offlineCacheReducer from "./slices/offlineCacheSlice";
import outboxReducer from "./slices/outboxSlice";
import playerReducer from "./slices/playerSlice";
import settingsReducer from "./slices/settingsSlice";

export interface RootState {
  settings: ReturnType<typeof settingsReducer>;
  drafts: ReturnType<typeof draftsReducer>;
  outbox: ReturnType<typeof outboxReducer>;
  offlineCache: ReturnType<typeof offlineCacheReducer>;
  player: ReturnType<typeof playerReducer>;
}

export type AppStore = Store<RootState>;

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
  /** Like `persistor.flush`, but rejects if the outbox could not be written. */
  flushOutbox: () => Promise<void>;
  /** Finishes pending writes, and makes no more. */
  closeStorage: () => Promise<void>;
}

function startPersistor(store: Store): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor: Persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Each slice has its own storage key, so a failure of one leaves the others whole. */
export async function openPersistedStore(
  storage: WebStorage,
  userId: string | null,
): Promise<PersistedStore> {
  const ownerKey = userId ?? "visitor";
  let outboxWriteErrorCount = 0;
  let isClosed = false;

  const [settings, drafts, outbox, offlineCache] = await Promise.all([
    createPersistedReducer(settingsReducer, { storage, key: "settings" }),
    createPersistedReducer(draftsReducer, { storage, key: `drafts:${ownerKey}` }),
    createPersistedReducer(outboxReducer, {
      storage,
      key: `outbox:${ownerKey}`,
      blacklist: ["pendingWriteCount"],
      writeFailHandler: () => (outboxWriteErrorCount += 1),
    }),
    createPersistedReducer(offlineCacheReducer, {
      storage,
      key: `offlineCache:${ownerKey}`,
      isDisposable: true,
    }),
  ]);

  const store: Store = configureStore({
    reducer: { settings, drafts, outbox, offlineCache, player: playerReducer },
    // The development checks would traverse the 1 MB cache on every keystroke.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const persistor = await startPersistor(store);

  async function flushOutbox(): Promise<void> {
    if (isClosed) {
      throw new RefusalError("storage-write-failed", "flushOutbox was called after closeStorage");
    }
    const previousErrorCount = outboxWriteErrorCount;
    await persistor.flush();
    if (outboxWriteErrorCount > previousErrorCount) {
      throw new RefusalError("storage-write-failed", "storage.setItem failed for the outbox");
    }
  }

  async function closeStorage(): Promise<void> {
    isClosed = true;
    persistor.pause();
    await persistor.flush();
  }

  return { store, persistor, flushOutbox, closeStorage };
}

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
