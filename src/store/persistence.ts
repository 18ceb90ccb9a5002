import type { Reducer } from "@reduxjs/toolkit";
import {
  createMigrate,
  getStoredState,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
  persistReducer,
} from "redux-persist";

/** Raise it when the stored shape of a slice changes, and pass that slice a migration. */
const STORAGE_VERSION = 1;

interface PersistenceOptions<State> extends Pick<
  PersistConfig<State>,
  "key" | "storage" | "blacklist" | "writeFailHandler"
> {
  migrations?: MigrationManifest;
  /** Starts empty when the stored value cannot be read. Only for data that the server also has. */
  isDisposable?: boolean;
}

/**
 * Reads and migrates the stored state before redux-persist starts, and rejects if that fails.
 * redux-persist itself would continue with the initial state, and write it over the stored one.
 */
export async function createPersistedReducer<State>(
  reducer: Reducer<State>,
  { migrations = {}, isDisposable = false, ...options }: PersistenceOptions<State>,
): Promise<ReturnType<typeof persistReducer<State>>> {
  const config = { ...options, version: STORAGE_VERSION, timeout: 0 };
  let storedState: PersistedState;
  try {
    const unmigratedState = (await getStoredState(config)) as PersistedState;
    storedState = await createMigrate(migrations)(unmigratedState, STORAGE_VERSION);
  } catch (error) {
    if (!isDisposable) {
      throw error;
    }
  }
  return persistReducer({ ...config, getStoredState: async () => storedState }, reducer);
}
