import type { Emotion, ImportedEntry } from "@bandi/domain";

import { splitEntryText } from "./splitEntryText";
import type { ImportRow, ParsedDiary } from "./types";

function buildRowEntries(row: ImportRow, emotion: Emotion): ImportedEntry[] {
  return splitEntryText(row.text).map((body, partIndex) => ({
    // The first part keeps the row's key, so a note that has since grown is not imported twice.
    sourceKey: partIndex === 0 ? row.sourceKey : `${row.sourceKey}:part${partIndex + 1}`,
    originalEntryId: row.originalEntryId,
    localDate: row.localDate,
    createdAt: row.createdAt + partIndex,
    emotion,
    body,
    hashtags: row.hashtags,
  }));
}

/** `emotionByMood` must have the `name` of each of `diary.moods` as a key. */
export function buildImportedEntries(
  diary: ParsedDiary,
  emotionByMood: Map<string, Emotion>,
): { lineNumber: number; entry: ImportedEntry }[] {
  return diary.rows.flatMap((row) => {
    const emotion = row.emotion ?? emotionByMood.get(row.mood);
    if (emotion === undefined) {
      throw new Error(`emotionByMood has no emotion for the mood at lineNumber ${row.lineNumber}`);
    }
    return buildRowEntries(row, emotion).map((entry) => ({ lineNumber: row.lineNumber, entry }));
  });
}
