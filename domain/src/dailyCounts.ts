import type { LocalDate } from "./dates";

export interface DailyCounts<Key extends string> {
  date: LocalDate;
  counts: Partial<Record<Key, number>>;
}

/** The date never moves backwards, so a change of time zone cannot reopen a day. */
export function advanceDailyCounts<Key extends string>(
  dailyCounts: DailyCounts<Key>,
  date: LocalDate,
): DailyCounts<Key> {
  return date > dailyCounts.date ? { date, counts: {} } : dailyCounts;
}

export function getDailyCount<Key extends string>(dailyCounts: DailyCounts<Key>, key: Key): number {
  return dailyCounts.counts[key] ?? 0;
}

export function addDailyCount<Key extends string>(
  dailyCounts: DailyCounts<Key>,
  key: Key,
  delta: number,
): DailyCounts<Key> {
  return {
    date: dailyCounts.date,
    counts: { ...dailyCounts.counts, [key]: getDailyCount(dailyCounts, key) + delta },
  };
}
