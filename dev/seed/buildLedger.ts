import sortBy from "lodash/sortBy";

import {
  addDailyCount,
  advanceDailyCounts,
  getRefundShortfall,
  getRewardAmount,
  type LocalDate,
  type RewardReason,
  type User,
  WATT_PACK,
  type WattTransaction,
} from "@bandi/domain";

import { getLocalDate } from "./seedTimes";
import { getSampleMeditation } from "../catalogue/catalogue";

/** An action that may earn or cost watts. */
export type LedgerEvent = Pick<WattTransaction, "reason" | "refId" | "createdAt">;

interface Ledger extends Pick<User, "wattBalance" | "dailyRewards"> {
  userId: string;
  transactions: WattTransaction[];
  hasRefundFlag: boolean;
}

function addTransaction(
  ledger: Ledger,
  event: LedgerEvent,
  amount: number,
  rewardDate: LocalDate | null = null,
): void {
  ledger.wattBalance += amount;
  ledger.transactions.push({
    // The server finds the reward to reverse by this id.
    id: `${ledger.userId}_${event.reason}_${event.refId}_${amount > 0 ? "credit" : "debit"}`,
    userId: ledger.userId,
    amount,
    rewardDate,
    ...event,
  });
}

function applyReward(ledger: Ledger, event: LedgerEvent, reason: RewardReason): void {
  const dailyRewards = advanceDailyCounts(ledger.dailyRewards, getLocalDate(event.createdAt));
  const amount = getRewardAmount(dailyRewards, reason);
  if (amount > 0) {
    ledger.dailyRewards = addDailyCount(dailyRewards, reason, 1);
    addTransaction(ledger, event, amount, dailyRewards.date);
  }
}

function applyRefund(ledger: Ledger, event: LedgerEvent): void {
  const shortfall = getRefundShortfall(WATT_PACK.packWatts, ledger.wattBalance);
  addTransaction(ledger, event, -WATT_PACK.packWatts);
  if (shortfall > 0) {
    addTransaction(ledger, event, shortfall);
    ledger.hasRefundFlag = true;
  }
}

/** Replays `events` in time order under the reward rules of the server. */
export function buildLedger(userId: string, events: LedgerEvent[]): Ledger {
  const ledger: Ledger = {
    userId,
    wattBalance: 0,
    dailyRewards: { date: "1970-01-01", counts: {} },
    transactions: [],
    hasRefundFlag: false,
  };
  for (const event of sortBy(events, "createdAt")) {
    switch (event.reason) {
      case "unlock":
        addTransaction(ledger, event, -getSampleMeditation(event.refId).priceWatts);
        break;
      case "purchase":
        addTransaction(ledger, event, WATT_PACK.packWatts);
        break;
      case "refund":
        applyRefund(ledger, event);
        break;
      default:
        applyReward(ledger, event, event.reason);
    }
  }
  return ledger;
}
