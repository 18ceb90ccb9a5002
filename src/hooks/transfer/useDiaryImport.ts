import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import chunk from "lodash/chunk";
import zipWith from "lodash/zipWith";
import { useState } from "react";

import { buildImportedEntries } from "@/lib/diaryTransfer/buildImportedEntries";
import { assertFileSize, parseDiaryFile } from "@/lib/diaryTransfer/parseDiaryFile";
import type { ParsedDiary } from "@/lib/diaryTransfer/types";
import { type Emotion, type ImportOutcome, MAX_IMPORT_BATCH_SIZE } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";

export interface ImportResult {
  lineNumber: number;
  outcome: ImportOutcome;
}

interface DiaryImport {
  upload: UseMutationResult<ImportResult[], Error, Map<string, Emotion>>;
  /** Between 0 and 1. */
  progress: number;
}

export function usePickDiaryFile(): UseMutationResult<ParsedDiary, Error, void> {
  const { fileExchange } = useServices();

  return useMutation({
    mutationFn: async () => {
      const file = await fileExchange.pickFile();
      try {
        assertFileSize(file);
        return parseDiaryFile({ name: file.name, text: await file.readText() }, Date.now());
      } finally {
        fileExchange.deleteTemporaryFiles();
      }
    },
  });
}

/** Safe to repeat after a failure: the server recognizes each entry that it already has. */
export function useDiaryImport(diary: ParsedDiary): DiaryImport {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationFn: async (emotionByMood: Map<string, Emotion>) => {
      const rows = buildImportedEntries(diary, emotionByMood);
      const results: ImportResult[] = [];
      for (const batch of chunk(rows, MAX_IMPORT_BATCH_SIZE)) {
        setProgress(results.length / rows.length);
        const { outcomes } = await callFunction("importEntries", {
          userId,
          entries: batch.map(({ entry }) => entry),
        });
        results.push(
          ...zipWith(batch, outcomes, ({ lineNumber }, outcome) => ({ lineNumber, outcome })),
        );
      }
      return results;
    },
    onSettled: () => {
      void queryClient.resetQueries({ queryKey: QUERY_KEYS.entryLists });
    },
  });

  return { upload, progress };
}
