import { getLocalDate, getTimeZone, moveToDate } from "@/lib/localDates";
import { createEntryItem, type EntryOutboxItem, reviseEntryItem } from "@/lib/outboxItems";
import { createId } from "@/services/device/ids";
import { enqueueOutboxItem } from "@/store/enqueueOutboxItem";
import { clearEntryDraft } from "@/store/slices/draftsSlice";
import { removeOutboxItem, selectQueuedEntryItem } from "@/store/slices/outboxSlice";
import type { Entry, EntryContent, LocalDate } from "@bandi/domain";

import { applyEntryWrite, cacheEntry, evictEntry } from "./entryCache";
import { useServices } from "../app/useServices";
import { useUserId, useUserScope } from "../app/useUserScope";

interface EntryActions {
  createEntry: (content: EntryContent, earlierDate: LocalDate | null) => Promise<void>;
  updateEntry: (entryId: string, baseRevision: number, content: EntryContent) => Promise<void>;
  setEntryLock: (entryId: string, isLocked: boolean) => Promise<void>;
  retryQueuedEntry: (item: EntryOutboxItem) => Promise<void>;
  deleteEntry: (entryId: string) => Promise<{ reversedWatts: number }>;
}

/** A queued entry changes in the outbox. A synced one changes only once the server confirms it. */
export function useEntryActions(): EntryActions {
  const { callFunction } = useServices();
  const scope = useUserScope();
  const userId = useUserId();
  const { store, queryClient } = scope;

  async function reviseQueuedEntry(
    item: EntryOutboxItem,
    changes: Partial<EntryContent>,
  ): Promise<void> {
    const revisedItem = reviseEntryItem(item, changes, createId);
    await enqueueOutboxItem(scope, revisedItem);
    if (revisedItem.id !== item.id) {
      store.dispatch(removeOutboxItem(item.id));
    }
  }

  function applyResponse({ entry }: { entry: Entry }): void {
    applyEntryWrite(queryClient, () => cacheEntry(queryClient, entry));
  }

  return {
    createEntry(content, earlierDate) {
      const createdAt = earlierDate ? moveToDate(Date.now(), earlierDate) : Date.now();
      const dates = { createdAt, localDate: getLocalDate(createdAt), timeZone: getTimeZone() };
      return enqueueOutboxItem(
        scope,
        createEntryItem({ ...content, ...dates, userId, entryId: createId(), revision: 1 }),
      );
    },

    async updateEntry(entryId, baseRevision, content) {
      const queuedItem = selectQueuedEntryItem(store.getState(), entryId);
      if (queuedItem) {
        return reviseQueuedEntry(queuedItem, content);
      }
      applyResponse(
        await callFunction("updateEntry", { ...content, entryId, revision: baseRevision + 1 }),
      );
    },

    async setEntryLock(entryId, isLocked) {
      const queuedItem = selectQueuedEntryItem(store.getState(), entryId);
      if (queuedItem) {
        return reviseQueuedEntry(queuedItem, { isLocked });
      }
      applyResponse(await callFunction("setEntryLock", { entryId, isLocked }));
    },

    retryQueuedEntry(item) {
      return reviseQueuedEntry(item, {});
    },

    async deleteEntry(entryId) {
      const request = { entryId, timeZone: getTimeZone() };
      // The server may have stored a queued entry whose reply was lost, so it must be told too.
      if (selectQueuedEntryItem(store.getState(), entryId)) {
        await enqueueOutboxItem(scope, { id: entryId, type: "deleteEntry", request });
        store.dispatch(clearEntryDraft(entryId));
        return { reversedWatts: 0 };
      }
      const response = await callFunction("deleteEntry", request);
      store.dispatch(clearEntryDraft(entryId));
      applyEntryWrite(queryClient, () => evictEntry(queryClient, entryId));
      return response;
    },
  };
}
