import type { Transaction } from "firebase-admin/firestore";

import {
  addDailyCount,
  advanceDailyCounts,
  DAILY_LIMITS,
  getDailyCount,
  getDateInTimeZone,
  type LimitedAction,
  type User,
} from "@bandi/domain";

import { getServerTime } from "../common/clock";
import { getRef } from "../common/documents";
import { createRefusal } from "../common/refusals";

/** Adds `actionCount` to today's count of `action`, or refuses if that would exceed its limit. */
export function consumeDailyLimit(
  transaction: Transaction,
  user: User,
  action: LimitedAction,
  actionCount = 1,
): void {
  const utcDate = getDateInTimeZone(getServerTime(), "UTC");
  const previousActions = advanceDailyCounts(user.dailyActions, utcDate);
  const dailyActions = addDailyCount(previousActions, action, actionCount);
  if (getDailyCount(dailyActions, action) > DAILY_LIMITS[action]) {
    throw createRefusal(
      "daily-limit-reached",
      `action ${action} is limited to ${DAILY_LIMITS[action]} in one UTC day`,
    );
  }
  transaction.update(getRef("users", user.id), { dailyActions });
}
