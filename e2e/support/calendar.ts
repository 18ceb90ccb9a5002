import { format, parseISO } from "date-fns";

import { getButton, pressButton } from "./controls";
import { getLocalDate } from "./dates";

/** Named "Monday, 14 Dec" in the current year, and "14 Dec 2026" in any other. */
export function getCalendarDay(scope, timestamp) {
  const dayAndMonth = format(parseISO(getLocalDate(timestamp)), "d MMM");
  return getButton(scope, new RegExp(`^(\\w+, )?${dayAndMonth}`));
}

/** Always one tap on "Previous month" away, whatever today's date is. */
export function getTimestampInPreviousMonth() {
  const date = new Date(getLocalDate(Date.now()));
  return date.setUTCMonth(date.getUTCMonth() - 1, 15);
}

export async function selectDayInPreviousMonth(scope, timestamp) {
  await pressButton(scope, "Previous month");
  await getCalendarDay(scope, timestamp).click();
}
