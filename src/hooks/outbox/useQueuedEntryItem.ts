import type { EntryOutboxItem } from "@/lib/outboxItems";
import { selectQueuedEntryItem } from "@/store/slices/outboxSlice";
import { useAppSelector } from "@/store/store";

export function useQueuedEntryItem(entryId: string): EntryOutboxItem | undefined {
  return useAppSelector((state) => selectQueuedEntryItem(state, entryId));
}
