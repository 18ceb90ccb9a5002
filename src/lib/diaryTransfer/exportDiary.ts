import { format } from "date-fns/format";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";
import { unparse } from "papaparse";

import type { Entry } from "@bandi/domain";

import { EXPORT_FORMAT, EXPORT_VERSION, EXPORTED_FIELDS } from "./exportFormat";

const CSV_HEADER = ["date", "time", "emotion", "hashtags", "text", "locked", "created_at"];
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** The default pattern of papaparse ends in `.*$`, so it matches no text with a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

function sortOldestFirst(entries: Entry[]): Entry[] {
  return sortBy(entries, ["createdAt", "id"]);
}

export function serializeDiaryJson(entries: Entry[], exportedAt: number): string {
  const diary = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt,
    entries: sortOldestFirst(entries).map((entry) => pick(entry, EXPORTED_FIELDS)),
  };
  // Escaped, because the import takes a literal U+FFFD as a sign of a wrong encoding.
  return JSON.stringify(diary, null, 2).replace(/\uFFFD/g, "\\ufffd");
}

export function serializeDiaryCsv(entries: Entry[]): string {
  const rows = sortOldestFirst(entries).map((entry) => [
    entry.localDate,
    format(entry.createdAt, "HH:mm"),
    entry.emotion,
    entry.hashtags.map((hashtag) => `#${hashtag}`).join(" "),
    entry.body,
    String(entry.isLocked),
    new Date(entry.createdAt).toISOString(),
  ]);
  const csv = unparse([CSV_HEADER, ...rows], { quotes: true, escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}
