import noop from "lodash/noop";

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
import type { AppStore, PersistedStore } from "./store";

// Android's AsyncStorage cannot read back a value of about 2 MB. New items are refused first,
// which leaves room to edit the queued ones.
const MAX_BYTES_FOR_NEW_ITEMS = 1_500_000;
const MAX_BYTES_FOR_LONGER_EDITS = 1_800_000;

const lastWriteByStore = new WeakMap<AppStore, Promise<void>>();

function assertCapacity(
  items: OutboxItem[],
  item: OutboxItem,
  replacedItem: OutboxItem | undefined,
): void {
  const queuedByteCount = countJsonBytes(items);
  const maxByteCount = replacedItem ? MAX_BYTES_FOR_LONGER_EDITS : MAX_BYTES_FOR_NEW_ITEMS;
  const isGrowing = !replacedItem || countJsonBytes(item) > countJsonBytes(replacedItem);
  if (isGrowing && queuedByteCount >= maxByteCount) {
    throw new RefusalError(
      "outbox-full",
      `queuedByteCount ${queuedByteCount} has reached maxByteCount ${maxByteCount}`,
    );
  }
}

async function writeItem({ store, flushOutbox }: PersistedStore, item: OutboxItem): Promise<void> {
  const replacedItem = selectOutboxItem(store.getState(), item.id);
  assertCapacity(selectOutboxItems(store.getState()), item, replacedItem);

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

/** Resolves once `item` is in the phone's storage. If it rejects, the outbox is unchanged. */
export function enqueueOutboxItem(persistedStore: PersistedStore, item: OutboxItem): Promise<void> {
  // Writes run in sequence, so that a rollback restores only an item that was written.
  const lastWrite = lastWriteByStore.get(persistedStore.store) ?? Promise.resolve();
  const write = lastWrite.then(() => writeItem(persistedStore, item));
  lastWriteByStore.set(persistedStore.store, write.catch(noop));
  return write;
}
