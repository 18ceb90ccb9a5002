import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { OutboxItem } from "@/lib/outboxItems";

interface OutboxState {
  /** In the order in which they are sent. */
  items: OutboxItem[];
  /** Nothing is sent while a write is pending, because a failed write is rolled back. */
  pendingWriteCount: number;
}

const initialState: OutboxState = { items: [], pendingWriteCount: 0 };

const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    upsertOutboxItem: (state, action: PayloadAction<OutboxItem>) => {
      const index = state.items.findIndex(({ id }) => id === action.payload.id);
      state.items[index === -1 ? state.items.length : index] = action.payload;
    },
    removeOutboxItem: (state, action: PayloadAction<string>) => {
      state.items = state.items.filter(({ id }) => id !== action.payload);
    },
    beginOutboxWrite: (state) => {
      state.pendingWriteCount += 1;
    },
    endOutboxWrite: (state) => {
      state.pendingWriteCount -= 1;
    },
  },
  selectors: {
    selectOutboxItems: (state) => state.items,
    selectOutboxItem: (state, id: string | null) => state.items.find((item) => item.id === id),
    selectQueuedEntryItem: (state, entryId: string) =>
      state.items.filter((item) => item.type === "createEntry").find(({ id }) => id === entryId),
    selectNextOutboxItem: (state) =>
      state.pendingWriteCount > 0
        ? undefined
        : state.items.find((item) => item.type !== "createEntry" || !item.refusalReason),
  },
});

export const { upsertOutboxItem, removeOutboxItem, beginOutboxWrite, endOutboxWrite } =
  outboxSlice.actions;
export const { selectOutboxItems, selectOutboxItem, selectQueuedEntryItem, selectNextOutboxItem } =
  outboxSlice.selectors;
export default outboxSlice.reducer;
