import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";

import { foldText, type LocalDate, localDateSchema } from "@bandi/domain";

import { DiaryFileError } from "./types";

const FIELD_ORDERS = ["yearFirst", "dayFirst", "monthFirst"] as const;
type FieldOrder = (typeof FIELD_ORDERS)[number];
/** The valid dates that one cell can mean. */
type DateCandidates = Partial<Record<FieldOrder, LocalDate>>;

const MONTH_NAMES = [
  "january",
  "february",
  "march",
  "april",
  "may",
  "june",
  "july",
  "august",
  "september",
  "october",
  "november",
  "december",
];

const MAX_DATE_LENGTH = 40;
/** The time that a spreadsheet appends to a date. */
const MIDNIGHT_SUFFIX = /[ t](?:0?0:00(?::00(?:\.0+)?)?z?|12:00(?::00)? am)$/;
const SEPARATED_DATE = /^(\d+|[a-z]{3,})[\s./년-]+(\d\d?|[a-z]{3,})[\s.,/월-]+(\d+)[.일]?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
/** The locales that write a date in this way put the day first. */
const DOTTED_DATE = /^\d\d?\. ?\d\d?\. ?\d{4}\.?$/;

function isMonthName(field: string): boolean {
  return /^[a-z]/.test(field);
}

function createLocalDate(year: string, month: string, day: string): LocalDate | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthNumber = isMonthName(month)
    ? String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1)
    : month;
  const date = `${fullYear}-${monthNumber.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return localDateSchema.safeParse(date).data;
}

/** For a spelling that has one meaning, whatever the field order of the other cells. */
function createFixedCandidates(date: LocalDate | undefined): DateCandidates {
  return { yearFirst: date, dayFirst: date, monthFirst: date };
}

function parseDateCandidates(cell: string): DateCandidates {
  if (cell.length > MAX_DATE_LENGTH) return {};
  const text = foldText(cell).replace(MIDNIGHT_SUFFIX, "");
  const [, first, second, third] = SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text) ?? [];
  if (first === undefined || second === undefined || third === undefined) return {};

  if (isMonthName(first)) return createFixedCandidates(createLocalDate(third, first, second));
  if (first.length === 4) return createFixedCandidates(createLocalDate(first, second, third));
  if (isMonthName(second) || DOTTED_DATE.test(text)) {
    return createFixedCandidates(createLocalDate(third, second, first));
  }
  return {
    yearFirst: createLocalDate(first, second, third),
    dayFirst: createLocalDate(third, second, first),
    monthFirst: createLocalDate(third, first, second),
  };
}

function listDates(candidates: DateCandidates, orders: readonly FieldOrder[]): LocalDate[] {
  return uniq(orders.flatMap((order) => candidates[order] ?? []));
}

/** Returns the orders that fit every valid cell, or all orders if the cells contradict. */
function inferFieldOrders(column: DateCandidates[]): readonly FieldOrder[] {
  const validCells = column.filter((candidates) => listDates(candidates, FIELD_ORDERS).length > 0);
  const orders = FIELD_ORDERS.filter((order) =>
    validCells.every((candidates) => candidates[order] !== undefined),
  );
  return orders.length > 0 ? orders : FIELD_ORDERS;
}

/**
 * Maps each valid date cell to its date. A spreadsheet rewrites the whole column in one locale, so
 * a cell such as 22/09/2026 decides the meaning of 03/10/2026.
 *
 * @throws DiaryFileError if a cell still has two meanings.
 */
export function parseDateColumn(
  records: { lineNumber: number; date: string }[],
): Map<string, LocalDate> {
  const cells = uniqBy(records, "date").map(({ lineNumber, date }) => ({
    lineNumber,
    value: date,
    candidates: parseDateCandidates(date),
  }));
  const orders = inferFieldOrders(cells.map((cell) => cell.candidates));

  const localDateByCell = new Map<string, LocalDate>();
  for (const { lineNumber, value, candidates } of cells) {
    const [localDate, alternativeDate] = listDates(candidates, orders);
    if (alternativeDate !== undefined) {
      const message = `full_date at lineNumber ${lineNumber} has an ambiguous field order`;
      throw new DiaryFileError("ambiguous-date", message, { lineNumber, value });
    }
    if (localDate !== undefined) localDateByCell.set(value, localDate);
  }
  return localDateByCell;
}
