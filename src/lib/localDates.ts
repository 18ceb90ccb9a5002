import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import type { LocalDate } from "@bandi/domain";

import type { DateRange } from "./entryFilters";

/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** The date of `time` in the phone's time zone. */
export function getLocalDate(time: number | Date): LocalDate {
  return formatISO(time, { representation: "date" });
}

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(
    getLocalDate,
  );
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, "YYYY-MM".length);
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return getMonth(getLocalDate(addMonths(parseISO(month), monthCount)));
}

export function getMonthRange(month: Month): DateRange {
  return { startDate: `${month}-01`, endDate: getLocalDate(endOfMonth(parseISO(month))) };
}

/** The timestamp on `date` that has the same time of day as `timestamp`. */
export function moveToDate(timestamp: number, date: LocalDate): number {
  const day = parseISO(date);
  return new Date(timestamp).setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
}
