import { countJsonBytes } from "@/lib/byteCount";
import { RefusalError } from "@/lib/errors";
import type { OutboxItem } from "@/lib/outboxItems";

import {
  beginOutboxWrite,
  endOutboxWrite,
  removeOutboxItem,
  selectOutboxItem,
  selectOutboxItems,
  upsertOutboxItem,
} from "./slices/outboxSlice";
import type { PersistedStore } from "./store";

/** Android's AsyncStorage cannot read back a value of about 2 MB. */
const MAX_OUTBOX_BYTES = 1_500_000;

/** Resolves once `item` is in the phone's storage. If it rejects, the outbox is unchanged. */
export async function enqueueOutboxItem(
  { store, flushOutbox }: PersistedStore,
  item: OutboxItem,
): Promise<void> {
  const replacedItem = selectOutboxItem(store.getState(), item.id);
  const queuedByteCount = countJsonBytes(selectOutboxItems(store.getState()));
  if (!replacedItem && queuedByteCount >= MAX_OUTBOX_BYTES) {
    throw new RefusalError(
      "outbox-full",
      `queuedByteCount ${queuedByteCount} has reached MAX_OUTBOX_BYTES ${MAX_OUTBOX_BYTES}`,
    );
  }

  store.dispatch(beginOutboxWrite());
  store.dispatch(upsertOutboxItem(item));
  try {
    await flushOutbox();
  } catch (error) {
    store.dispatch(replacedItem ? upsertOutboxItem(replacedItem) : removeOutboxItem(item.id));
    throw error;
  } finally {
    store.dispatch(endOutboxWrite());
  }
}
