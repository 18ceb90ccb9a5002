import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

import type { FeedFilter } from "@/lib/entryFilters";
import type { EntryPage } from "@/lib/entryPages";

import { useServices } from "../app/useServices";

/** A new listener reads the whole page again, so a short visit to a post keeps the current one. */
const BLUR_TIMEOUT_MS = 120_000;

function useWasRecentlyFocused(): boolean {
  const [wasRecentlyFocused, setWasRecentlyFocused] = useState(true);
  const timerId = useRef<ReturnType<typeof setTimeout>>(undefined);

  useFocusEffect(
    useCallback(() => {
      clearTimeout(timerId.current);
      setWasRecentlyFocused(true);
      return () => {
        timerId.current = setTimeout(() => setWasRecentlyFocused(false), BLUR_TIMEOUT_MS);
      };
    }, []),
  );
  useEffect(() => () => clearTimeout(timerId.current), []);

  return wasRecentlyFocused;
}

/** The feed's first page as the server has it now. Undefined while there is no listener. */
export function useLivePage(filter: FeedFilter): EntryPage | undefined {
  const { entries } = useServices();
  const isListening = useWasRecentlyFocused();
  const [snapshot, setSnapshot] = useState<{ filter: FeedFilter; page: EntryPage }>();

  useEffect(() => {
    if (!isListening) {
      return;
    }
    const unsubscribe = entries.subscribeToFirstFeedPage(filter, (page) =>
      setSnapshot({ filter, page }),
    );
    return () => {
      unsubscribe();
      setSnapshot(undefined);
    };
  }, [entries, filter, isListening]);

  return snapshot?.filter === filter ? snapshot.page : undefined;
}
