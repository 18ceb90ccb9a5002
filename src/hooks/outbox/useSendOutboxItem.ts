import { RefusalError } from "@/lib/errors";
import type { OutboxItem } from "@/lib/outboxItems";
import { removeOutboxItem, selectOutboxItem, upsertOutboxItem } from "@/store/slices/outboxSlice";
import { setSessionReward } from "@/store/slices/playerSlice";

import { QUERY_KEYS } from "../app/queryKeys";
import { useErrorToast } from "../app/useErrorToast";
import { useRewardToast } from "../app/useRewardToast";
import { useServices } from "../app/useServices";
import { useUserScope } from "../app/useUserScope";
import { applyEntryWrite, cacheEntry, evictEntry } from "../entries/entryCache";

/** These concern the sign-in and not the item, so a later attempt can succeed. */
const TRANSIENT_REASONS = ["unauthenticated", "user-mismatch"];

/** The returned function resolves once `item` is confirmed or refused, and rejects for a retry. */
export function useSendOutboxItem(): (item: OutboxItem) => Promise<void> {
  const { callFunction } = useServices();
  const { store, queryClient } = useUserScope();
  const showReward = useRewardToast();
  const showError = useErrorToast();

  /** False where the user edited or deleted the item while its request was under way. */
  function isCurrent(item: OutboxItem): boolean {
    return selectOutboxItem(store.getState(), item.id) === item;
  }

  async function sendAndApply(item: OutboxItem): Promise<void> {
    switch (item.type) {
      case "createEntry": {
        const { entry, earnedWatts } = await callFunction(item.type, item.request);
        if (isCurrent(item)) {
          applyEntryWrite(queryClient, () => cacheEntry(queryClient, entry));
          showReward("entry", earnedWatts);
        }
        break;
      }
      case "deleteEntry":
        await callFunction(item.type, item.request);
        applyEntryWrite(queryClient, () => evictEntry(queryClient, item.id));
        break;
      case "completeSession": {
        const { earnedWatts } = await callFunction(item.type, item.request);
        store.dispatch(setSessionReward({ sessionId: item.id, earnedWatts }));
        showReward("meditation", earnedWatts);
        await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.sessionLists });
        break;
      }
    }
  }

  return async (item) => {
    try {
      await sendAndApply(item);
    } catch (error) {
      if (!(error instanceof RefusalError) || TRANSIENT_REASONS.includes(error.reason)) {
        throw error;
      }
      showError(error);
      if (item.type === "createEntry" && isCurrent(item)) {
        store.dispatch(upsertOutboxItem({ ...item, refusalReason: error.reason }));
        return;
      }
    }
    if (isCurrent(item)) {
      store.dispatch(removeOutboxItem(item.id));
    }
  };
}
