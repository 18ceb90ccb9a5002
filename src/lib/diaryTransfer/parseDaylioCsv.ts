import { parseISO } from "date-fns/parseISO";
import partition from "lodash/partition";

import { type LocalDate, normalizeText } from "@bandi/domain";

import { buildDaylioContent, mapActivitiesToHashtags } from "./buildDaylioContent";
import { parseDateColumn } from "./parseDateColumn";
import { parseTimeCell } from "./parseTimeCell";
import { type DaylioRecord, readDaylioRecords } from "./readDaylioRecords";
import { createSkippedRow, isSkippedRow } from "./skippedRows";
import { summarizeMoods } from "./summarizeMoods";
import type { ImportRow, ParsedDiary, SkippedRow } from "./types";

const MILLISECONDS_PER_SECOND = 1000;
const LAST_SECOND_OF_MINUTE = 59;

/** A record with the three values that identify it, as Daylio exports no id. */
interface IdentifiedRecord {
  record: DaylioRecord;
  localDate: LocalDate | null;
  localTime: string | null;
  indexInMinute: number;
}

/**
 * Daylio lists the newest row first, so indexes count from the end of the file: a row added later
 * does not shift the others. Rows that will be skipped count too, as the user may repair them.
 */
function identifyRecords(records: DaylioRecord[]): IdentifiedRecord[] {
  const localDateByCell = parseDateColumn(records);
  const rowCountByMinute = new Map<string, number>();
  const identifiedRecords: IdentifiedRecord[] = [];

  for (const record of [...records].reverse()) {
    const localDate = localDateByCell.get(record.date) ?? null;
    const localTime = parseTimeCell(record.time);
    const minute = `${localDate}T${localTime}`;
    const indexInMinute = rowCountByMinute.get(minute) ?? 0;
    rowCountByMinute.set(minute, indexInMinute + 1);
    identifiedRecords.push({ record, localDate, localTime, indexInMinute });
  }
  return identifiedRecords.reverse();
}

function parseRecord(
  { record, localDate, localTime, indexInMinute }: IdentifiedRecord,
  hashtagByActivity: Map<string, string>,
  now: number,
): ImportRow | SkippedRow {
  const { lineNumber, malformedText } = record;
  if (malformedText !== null) return createSkippedRow(lineNumber, "malformed-row", malformedText);
  if (localDate === null) return createSkippedRow(lineNumber, "invalid-date", record.date);
  if (localTime === null) return createSkippedRow(lineNumber, "invalid-time", record.time);
  if (record.mood === "") return createSkippedRow(lineNumber, "missing-mood", record.mood);

  const minuteStart = parseISO(`${localDate}T${localTime}`).getTime();
  if (minuteStart < 0) return createSkippedRow(lineNumber, "invalid-date", record.date);
  if (minuteStart > now) {
    return createSkippedRow(lineNumber, "future-date", `${record.date} ${record.time}`);
  }

  // Rows of one minute lie a second apart, which orders them and leaves room for continuations.
  const second = Math.min(indexInMinute, LAST_SECOND_OF_MINUTE);
  return {
    lineNumber,
    // Entry ids derive from this key: another spelling would duplicate every earlier import.
    sourceKey: `daylio:${localDate}T${localTime}:${indexInMinute}`,
    originalEntryId: null,
    localDate,
    createdAt: minuteStart + second * MILLISECONDS_PER_SECOND,
    mood: normalizeText(record.mood),
    emotion: null,
    ...buildDaylioContent(record, hashtagByActivity),
  };
}

export function parseDaylioCsv(text: string, now: number): ParsedDiary {
  const records = readDaylioRecords(text);
  const identifiedRecords = identifyRecords(records);
  const hashtagByActivity = mapActivitiesToHashtags(records);
  const results = identifiedRecords.map((record) => parseRecord(record, hashtagByActivity, now));
  const [skippedRows, rows] = partition(results, isSkippedRow);
  return { source: "daylio", rows, skippedRows, moods: summarizeMoods(rows) };
}
