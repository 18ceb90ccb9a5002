import type { Transaction } from "firebase-admin/firestore";

import {
  addDailyCount,
  advanceDailyCounts,
  type DailyCounts,
  getDateInTimeZone,
  getReversalAmount,
  getRewardAmount,
  type RewardReason,
  type User,
  type WattTransaction,
} from "@bandi/domain";

import { applyLedgerChanges } from "./ledger";
import { getServerTime } from "../common/clock";
import { getRef } from "../common/documents";

export interface RewardSource {
  reason: RewardReason;
  refId: string;
}

interface RewardOptions {
  source: RewardSource;
  timeZone: string;
}

interface ReversalOptions extends RewardOptions {
  /** The credit that `source` earned, if it earned one. */
  reward: WattTransaction | undefined;
}

function getCurrentDailyRewards(user: User, timeZone: string): DailyCounts<RewardReason> {
  return advanceDailyCounts(user.dailyRewards, getDateInTimeZone(getServerTime(), timeZone));
}

/** Returns the watts earned, which are 0 once the daily cap is reached. */
export function grantReward(
  transaction: Transaction,
  user: User,
  { source, timeZone }: RewardOptions,
): number {
  const dailyRewards = getCurrentDailyRewards(user, timeZone);
  const amount = getRewardAmount(dailyRewards, source.reason);
  if (amount > 0) {
    applyLedgerChanges(transaction, user, [{ ...source, amount, rewardDate: dailyRewards.date }]);
    transaction.update(getRef("users", user.id), {
      dailyRewards: addDailyCount(dailyRewards, source.reason, 1),
    });
  }
  return amount;
}

/** Returns the watts debited, which are 0 unless `reward` was earned on the current date. */
export function reverseReward(
  transaction: Transaction,
  user: User,
  { source, reward, timeZone }: ReversalOptions,
): number {
  const dailyRewards = getCurrentDailyRewards(user, timeZone);
  if (reward?.rewardDate !== dailyRewards.date) {
    return 0;
  }

  const reversalAmount = getReversalAmount(reward.amount, user.wattBalance);
  applyLedgerChanges(transaction, user, [{ ...source, amount: -reversalAmount }]);
  // After a partial reversal the allowance stays used, or spending first would multiply a reward.
  if (reversalAmount === reward.amount) {
    transaction.update(getRef("users", user.id), {
      dailyRewards: addDailyCount(dailyRewards, source.reason, -1),
    });
  }
  return reversalAmount;
}
