import { foldText } from "@bandi/domain";

const MAX_TIME_LENGTH = 30;
/** Captures the prefix, the hour, the minute and the suffix. Daylio records no seconds. */
const TIME_PATTERN = /^(\D*)(\d\d?)[:.h]([0-5]\d)(?:[:.][0-5]\d(?:\.\d+)?)?(\D*)$/;

const HOUR_OFFSET_BY_DAY_PERIOD = new Map([
  ["am", 0],
  ["pm", 12],
  ["오전", 0],
  ["오후", 12],
  ["午前", 0],
  ["午後", 12],
  ["上午", 0],
  ["下午", 12],
]);

function convertTo24Hour(hour: number, dayPeriod: string): number | null {
  if (dayPeriod === "") return hour <= 23 ? hour : null;
  const hourOffset = HOUR_OFFSET_BY_DAY_PERIOD.get(dayPeriod);
  return hourOffset !== undefined && hour <= 12 ? (hour % 12) + hourOffset : null;
}

/** Returns the time as `HH:mm`, or null if `cell` is not a time. */
export function parseTimeCell(cell: string): string | null {
  if (cell.length > MAX_TIME_LENGTH) return null;
  const match = TIME_PATTERN.exec(foldText(cell).replace(/\s/g, ""));
  if (match === null) return null;

  const [, prefix, hourText, minuteText, suffix] = match;
  const dayPeriod = `${prefix}${suffix}`.replace(/\./g, "");
  const hour = convertTo24Hour(Number(hourText), dayPeriod);
  return hour === null ? null : `${String(hour).padStart(2, "0")}:${minuteText}`;
}
