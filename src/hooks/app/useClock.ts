import { useSyncExternalStore } from "react";

import { getLocalDate } from "@/lib/localDates";
import { subscribeToAppState } from "@/services/device/deviceState";
import type { LocalDate } from "@bandi/domain";

const MINUTE_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, MINUTE_MS / 2);
  const unsubscribe = subscribeToAppState(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

/** The end of the current minute, so it is never earlier than something that just happened. */
export function useNow(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}

export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(Date.now()));
}
