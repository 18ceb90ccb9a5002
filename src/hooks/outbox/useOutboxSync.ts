import { useEffect, useEffectEvent } from "react";

import type { OutboxItem } from "@/lib/outboxItems";
import { selectNextOutboxItem } from "@/store/slices/outboxSlice";
import { useAppSelector } from "@/store/store";

import { useSendOutboxItem } from "./useSendOutboxItem";
import { useIsOnline } from "../app/useIsOnline";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sends the first item of the outbox until it is settled, which makes the next one the first. */
export function useOutboxSync(): void {
  const isOnline = useIsOnline();
  const nextItem = useAppSelector(selectNextOutboxItem);
  const sendItem = useEffectEvent(useSendOutboxItem());

  useEffect(() => {
    let isCancelled = false;
    let timerId: ReturnType<typeof setTimeout> | undefined;

    async function sendWithBackoff(item: OutboxItem, retryDelayMs: number): Promise<void> {
      try {
        await sendItem(item);
      } catch {
        if (!isCancelled) {
          const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
          timerId = setTimeout(() => sendWithBackoff(item, nextDelayMs), retryDelayMs);
        }
      }
    }

    if (nextItem && isOnline) {
      void sendWithBackoff(nextItem, MIN_RETRY_DELAY_MS);
    }
    return () => {
      isCancelled = true;
      clearTimeout(timerId);
    };
  }, [nextItem, isOnline]);
}
