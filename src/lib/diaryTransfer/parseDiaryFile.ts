import { parseBandiJson } from "./parseBandiJson";
import { parseDaylioCsv } from "./parseDaylioCsv";
import { DiaryFileError, type ParsedDiary } from "./types";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_CSV_MEGABYTES = 20;
/** 20,000 entries of 3,000 Hangul syllables each take about 180 MB. */
const MAX_JSON_MEGABYTES = 200;

const FILE_SIGNATURE_LENGTH = 16;
const REPLACEMENT_CHARACTER = "\uFFFD";
const LAST_ASCII_CHARACTER = "\u007F";

function hasJsonExtension(fileName: string): boolean {
  return fileName.toLowerCase().endsWith(".json");
}

export function assertFileSize(file: { name: string; byteCount: number }): void {
  const limit = hasJsonExtension(file.name) ? MAX_JSON_MEGABYTES : MAX_CSV_MEGABYTES;
  if (file.byteCount > limit * BYTES_PER_MEGABYTE) {
    const message = `byteCount ${file.byteCount} is above the limit of ${limit} MB`;
    throw new DiaryFileError("file-too-large", message, { limit });
  }
}

/**
 * Decoded as UTF-8, a UTF-16 or binary file has a NUL near its start, and a legacy encoding has
 * U+FFFD for most of its non-ASCII characters. A stray U+FFFD among intact ones is part of a note.
 */
function isTextGarbled(text: string): boolean {
  if (text.slice(0, FILE_SIGNATURE_LENGTH).includes("\0")) return true;
  if (!text.includes(REPLACEMENT_CHARACTER)) return false;

  let replacedCount = 0;
  let intactCount = 0;
  for (const character of text) {
    if (character === REPLACEMENT_CHARACTER) replacedCount += 1;
    else if (character > LAST_ASCII_CHARACTER) intactCount += 1;
  }
  return replacedCount > intactCount;
}

/**
 * Parses a Bandi JSON export or a Daylio CSV export. Rows later than `now` are skipped.
 *
 * @throws DiaryFileError if the file as a whole cannot be imported.
 */
export function parseDiaryFile(file: { name: string; text: string }, now: number): ParsedDiary {
  // A document provider may report no size. The text's length is a lower bound of it.
  assertFileSize({ name: file.name, byteCount: file.text.length });
  if (isTextGarbled(file.text)) {
    throw new DiaryFileError("unreadable-file", "text was not encoded as UTF-8");
  }
  if (!/\S/.test(file.text)) {
    throw new DiaryFileError("no-entries", "text is empty");
  }

  const text = file.text.replace(/^\uFEFF+/, "");
  const isJson = hasJsonExtension(file.name) || /^\s*\{/.test(text);
  const diary = isJson ? parseBandiJson(text, now) : parseDaylioCsv(text, now);
  if (diary.rows.length === 0 && diary.skippedRows.length === 0) {
    throw new DiaryFileError("no-entries", `file of source ${diary.source} has 0 rows`);
  }
  return diary;
}
