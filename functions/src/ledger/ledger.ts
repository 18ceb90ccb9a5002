import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import sumBy from "lodash/sumBy";

import type { LocalDate, User, WattTransaction } from "@bandi/domain";

import { getServerTime } from "../common/clock";
import { getRef } from "../common/documents";
import { createRefusal } from "../common/refusals";

type LedgerSource = Pick<WattTransaction, "reason" | "refId">;

interface LedgerChange extends LedgerSource {
  amount: number;
  rewardDate?: LocalDate;
}

/** A source is credited at most once and debited at most once, so these values form a unique id. */
export function getWattTransactionRef(
  userId: string,
  { reason, refId }: LedgerSource,
  direction: "credit" | "debit",
): DocumentReference<WattTransaction> {
  return getRef("wattTransactions", `${userId}_${reason}_${refId}_${direction}`);
}

/**
 * The only writer of `wattTransactions` and `wattBalance`. `transaction` must have read `user`, and
 * must pass all of its `changes` in one call. A change of 0 watts is not recorded.
 */
export function applyLedgerChanges(
  transaction: Transaction,
  user: User,
  changes: LedgerChange[],
): void {
  const totalAmount = sumBy(changes, "amount");
  const wattBalance = user.wattBalance + totalAmount;
  if (wattBalance < 0) {
    throw createRefusal(
      "insufficient-balance",
      `wattBalance ${user.wattBalance} is below the debit of ${-totalAmount}`,
    );
  }

  for (const change of changes.filter(({ amount }) => amount !== 0)) {
    const ref = getWattTransactionRef(user.id, change, change.amount > 0 ? "credit" : "debit");
    transaction.create(ref, {
      id: ref.id,
      userId: user.id,
      rewardDate: null,
      createdAt: getServerTime(),
      ...change,
    });
  }
  transaction.update(getRef("users", user.id), { wattBalance });
}
