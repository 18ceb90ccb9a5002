import { getDateInTimeZone } from "@bandi/domain";

const DAY_MS = 86_400_000;

/** The sign of an `Etc/GMT` name is the opposite of its UTC offset. */
function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

/** The zone in which it is now midday, so that no test runs across the end of a reward day. */
export const TIME_ZONE = getMiddayTimeZone();

export function getTimestampDaysAgo(dayCount) {
  return Date.now() - dayCount * DAY_MS;
}

export function getLocalDate(timestamp) {
  return getDateInTimeZone(timestamp, TIME_ZONE);
}

/** As `HH:mm`. */
export function getLocalTime(timestamp) {
  return new Date(timestamp).toLocaleTimeString("en-GB", {
    timeZone: TIME_ZONE,
    timeStyle: "short",
  });
}
