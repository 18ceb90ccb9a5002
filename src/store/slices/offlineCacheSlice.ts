import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CachedQuery } from "@/lib/offlineCache";

interface OfflineCacheState {
  queries: CachedQuery[];
}

const initialState: OfflineCacheState = { queries: [] };

const offlineCacheSlice = createSlice({
  name: "offlineCache",
  initialState,
  reducers: {
    setCachedQueries: (_state, action: PayloadAction<CachedQuery[]>) => ({
      queries: action.payload,
    }),
  },
});

export const { setCachedQueries } = offlineCacheSlice.actions;
export default offlineCacheSlice.reducer;
