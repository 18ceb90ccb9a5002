import { format } from "date-fns/format";
import { unparse } from "papaparse";

import { buildImportedEntries } from "../../buildImportedEntries";
import { parseDiaryFile } from "../../parseDiaryFile";

export const NOW = new Date(2027, 0, 9, 12, 0).getTime();

const DEFAULT_CELLS = {
  full_date: "2025-06-14",
  time: "09:30",
  mood: "good",
  activities: "",
  scales: "",
  note_title: "",
  note: "",
};

export function buildCsv(rows) {
  return unparse(rows.map((cells) => ({ ...DEFAULT_CELLS, ...cells })));
}

export function parseCsv(text) {
  return parseDiaryFile({ name: "daylio_export.csv", text }, NOW);
}

export function parseJson(text) {
  return parseDiaryFile({ name: "bandi-diary.json", text }, NOW);
}

export function parseRows(rows) {
  return parseCsv(buildCsv(rows));
}

export function parseRow(cells) {
  return parseRows([cells]).rows[0];
}

/** Maps every mood to `calm`. */
export function buildEntries(diary) {
  const emotionByMood = new Map(diary.moods.map((mood) => [mood.name, "calm"]));
  return buildImportedEntries(diary, emotionByMood).map(({ entry }) => entry);
}

export function formatLocalTime(row) {
  return format(row.createdAt, "yyyy-MM-dd HH:mm");
}

export function createRefusalMatcher(reason, details = {}) {
  return expect.objectContaining({ name: "DiaryFileError", reason, details });
}
