import findLastIndex from "lodash/findLastIndex";
import { parse } from "papaparse";

import { DiaryFileError } from "./types";

const MAX_CSV_ROW_COUNT = 20_000;
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_HEADER_LENGTH = 1000;
const DELIMITERS = [",", ";", "\t", "|"];
/** A date, a time and a mood. A line above the header with fewer cells is a title. */
const REQUIRED_CELL_COUNT = 3;

/** As `normalizeColumnName` returns them. `date` and `weekday` only repeat `full_date`. */
const DAYLIO_COLUMNS = [
  "fulldate",
  "date",
  "weekday",
  "time",
  "mood",
  "activities",
  "scales",
  "notetitle",
  "note",
] as const;
type DaylioColumn = (typeof DAYLIO_COLUMNS)[number];

/** The trimmed cells of one row. The cell of an absent column is empty. */
export interface DaylioRecord {
  lineNumber: number;
  /** The source text of a row with a broken quote or surplus cells, and null for any other row. */
  malformedText: string | null;
  date: string;
  time: string;
  mood: string;
  activities: string;
  scales: string;
  title: string;
  note: string;
  /** The filled cells of unknown columns, each as `column: value`. */
  extraCells: string[];
}

interface Header {
  lineNumber: number;
  delimiter: string;
  columnNames: string[];
  /** Excludes the unnamed columns with which a spreadsheet pads its rows. */
  columnCount: number;
  extraColumns: { label: string; index: number }[];
}

function normalizeColumnName(label: string): string {
  return label.toLowerCase().replace(/[\s"_-]/g, "");
}

function parseHeader(line: string, lineNumber: number, delimiter: string): Header {
  const cells = parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), { delimiter }).data[0] ?? [];
  const columnNames = cells.map(normalizeColumnName);
  const knownIndexes = DAYLIO_COLUMNS.map((column) => columnNames.indexOf(column));
  const extraColumns = cells
    .map((cell, index) => ({ label: cell.trim(), index }))
    .filter(({ label, index }) => label !== "" && !knownIndexes.includes(index));
  const columnCount = findLastIndex(columnNames, (name) => name !== "") + 1;
  return { lineNumber, delimiter, columnNames, columnCount, extraColumns };
}

/** The header decides the delimiter, because the commas and pipes in cells mislead a guess. */
function findHeader(text: string): Header {
  const header = text
    .split("\n", MAX_HEADER_LINE_NUMBER)
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => parseHeader(line, index + 1, delimiter)),
    )
    .find(({ columnNames }) => columnNames.includes("fulldate"));
  if (header === undefined) {
    const message = `no full_date column in the first ${MAX_HEADER_LINE_NUMBER} lines`;
    throw new DiaryFileError("missing-date-column", message);
  }
  return header;
}

function createRecord(cells: string[], header: Header, lineNumber: number): DaylioRecord {
  const getCellAt = (index: number): string => cells[index]?.trim() ?? "";
  const getCell = (column: DaylioColumn): string => getCellAt(header.columnNames.indexOf(column));
  const hasSurplusCell = cells.slice(header.columnCount).some((cell) => cell.trim() !== "");
  return {
    lineNumber,
    malformedText: hasSurplusCell ? cells.join(header.delimiter) : null,
    date: getCell("fulldate"),
    time: getCell("time"),
    mood: getCell("mood"),
    activities: getCell("activities"),
    scales: getCell("scales"),
    title: getCell("notetitle"),
    note: getCell("note"),
    extraCells: header.extraColumns
      .filter(({ index }) => getCellAt(index) !== "")
      .map(({ label, index }) => `${label}: ${getCellAt(index)}`),
  };
}

/** A broken quote absorbs the rows after it. One record for each line keeps them all reported. */
function createMalformedRecords(
  lines: string[],
  header: Header,
  firstLineNumber: number,
): DaylioRecord[] {
  return lines
    .map((line, index) => ({ line, lineNumber: firstLineNumber + index }))
    .filter(({ line }) => line.trim() !== "")
    .slice(0, MAX_CSV_ROW_COUNT + 1)
    .map(({ line, lineNumber }) => ({
      ...createRecord([], header, lineNumber),
      malformedText: line,
    }));
}

function isDataRow(cells: string[], header: Header, lineNumber: number): boolean {
  if (lineNumber === header.lineNumber) return false;
  const filledCellCount = cells.filter((cell) => cell.trim() !== "").length;
  return filledCellCount >= (lineNumber < header.lineNumber ? REQUIRED_CELL_COUNT : 1);
}

/** Returns the non-empty rows in file order, and stops reading once there are too many. */
export function readDaylioRecords(csv: string): DaylioRecord[] {
  const text = csv.replace(/\r\n?/g, "\n").trimEnd();
  const header = findHeader(text);
  const records: DaylioRecord[] = [];
  let lineNumber = 1;
  let rowOffset = 0;

  parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: "\n",
    // The fast mode splits the whole text before it reports the first row.
    fastMode: false,
    step: ({ data: cells, errors, meta }) => {
      const lines = text.slice(rowOffset, meta.cursor).split("\n");
      if (errors.length > 0) {
        records.push(...createMalformedRecords(lines, header, lineNumber));
      } else if (isDataRow(cells, header, lineNumber)) {
        records.push(createRecord(cells, header, lineNumber));
      }
      if (records.length > MAX_CSV_ROW_COUNT) {
        const message = `row count is above ${MAX_CSV_ROW_COUNT}`;
        throw new DiaryFileError("too-many-rows", message, { limit: MAX_CSV_ROW_COUNT });
      }
      lineNumber += lines.length - 1;
      rowOffset = meta.cursor;
    },
  });
  return records;
}
