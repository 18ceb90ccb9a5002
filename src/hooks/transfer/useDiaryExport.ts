import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { serializeDiaryCsv, serializeDiaryJson } from "@/lib/diaryTransfer/exportDiary";
import type { EntryFilter } from "@/lib/entryFilters";
import type { EntryPage } from "@/lib/entryPages";
import { getLocalDate } from "@/lib/localDates";
import { applyOutbox } from "@/lib/outboxItems";
import type { Cursor } from "@/lib/paging";
import { selectOutboxItems } from "@/store/slices/outboxSlice";
import { useAppStore } from "@/store/store";
import type { Entry } from "@bandi/domain";

import { useCurrentUser } from "../account/useCurrentUser";
import { useServices } from "../app/useServices";

const EXPORT_FORMATS = {
  json: { mimeType: "application/json", serialize: serializeDiaryJson },
  csv: { mimeType: "text/csv", serialize: serializeDiaryCsv },
};

interface DiaryExport {
  exportDiary: (format: keyof typeof EXPORT_FORMATS) => void;
  status: "idle" | "pending" | "success" | "error";
  entryCount: number;
  error: Error | null;
}

export function useDiaryExport(): DiaryExport {
  const { entries, fileExchange } = useServices();
  const { id: authorId, nickname: authorNickname } = useCurrentUser();
  const store = useAppStore();
  const [entryCount, setEntryCount] = useState(0);

  /** Reads past the cache, because a backup must also have what other phones wrote. */
  async function fetchWholeDiary(): Promise<Entry[]> {
    const filter: EntryFilter = { scope: "wholeDiary", authorId };
    // Taken first: an item that syncs during the loop may be missing from the pages already read.
    const outboxItems = selectOutboxItems(store.getState());
    const serverEntries: Entry[] = [];
    let cursor: Cursor | null = null;
    do {
      setEntryCount(serverEntries.length);
      const page: EntryPage = await entries.fetchEntryPage(filter, cursor);
      serverEntries.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return applyOutbox(serverEntries, { items: outboxItems, filter, authorNickname });
  }

  const { mutate, status, error } = useMutation({
    mutationFn: async (format: keyof typeof EXPORT_FORMATS) => {
      const { mimeType, serialize } = EXPORT_FORMATS[format];
      const diary = await fetchWholeDiary();
      const exportedAt = Date.now();
      setEntryCount(diary.length);
      await fileExchange.shareFile({
        name: `bandi-diary-${getLocalDate(exportedAt)}.${format}`,
        mimeType,
        text: serialize(diary, exportedAt),
      });
    },
  });

  return { exportDiary: mutate, status, entryCount, error };
}
