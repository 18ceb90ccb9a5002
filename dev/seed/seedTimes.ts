import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";

import type { LocalDate } from "@bandi/domain";

import type { RelativeTime, SeedUser } from "./seedTypes";

const MAX_RESPONSE_WINDOW_MS = 3 * 60 * 60 * 1000;

export function getTimestamp(relativeTime: RelativeTime, now: number): number {
  if ("minutesAgo" in relativeTime) {
    return subMinutes(now, relativeTime.minutesAgo).getTime();
  }
  return parse(relativeTime.time, "HH:mm", subDays(now, relativeTime.daysAgo)).getTime();
}

export function getSignUpTimestamp(seedUser: SeedUser, now: number): number {
  return getTimestamp({ daysAgo: seedUser.joinedDaysAgo, time: "07:00" }, now);
}

/** The time of a comment, empathy or report. It rises with `index` and stays before `now`. */
export function getResponseTimestamp(targetCreatedAt: number, index: number, now: number): number {
  const windowMs = Math.min(now - targetCreatedAt, MAX_RESPONSE_WINDOW_MS);
  return targetCreatedAt + Math.round((windowMs * (index + 1)) / (index + 3));
}

export function getLocalDate(timestamp: number): LocalDate {
  return format(timestamp, "yyyy-MM-dd");
}
