import type { Transaction } from "firebase-admin/firestore";

import { getRefundShortfall, type Payment, type PurchaseStatus, type User } from "@bandi/domain";

import { getServerTime } from "../common/clock";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { applyLedgerChanges } from "../ledger/ledger";

/** Receipts repeat and arrive in any order, so a purchase only ever moves to a higher rank. */
const STATUS_RANKS: Record<PurchaseStatus, number> = {
  pending: 0,
  failed: 1,
  paid: 2,
  refunded: 3,
};

function debitRefund(transaction: Transaction, user: User, payment: Payment): void {
  const { providerPaymentId: refId, packWatts } = payment;
  const shortfall = getRefundShortfall(packWatts, user.wattBalance);
  applyLedgerChanges(transaction, user, [
    { reason: "refund", refId, amount: -packWatts },
    { reason: "refund", refId, amount: shortfall },
  ]);
  if (shortfall > 0) {
    transaction.update(getRef("accountFlags", user.id), { hasRefundFlag: true });
  }
}

/** Records a verified `payment`, and returns the resulting status of its purchase. */
export function applyPayment(payment: Payment): Promise<PurchaseStatus> {
  const { providerPaymentId: id, userId, packWatts, status } = payment;

  return runTransaction(async (transaction) => {
    const [user, storedPurchase] = await readDocuments(transaction, [
      getRef("users", userId),
      getRef("purchases", id),
    ]);
    if (storedPurchase && storedPurchase.userId !== userId) {
      throw createRefusal("id-conflict", `providerPaymentId ${id} belongs to another user`);
    }
    if (storedPurchase && STATUS_RANKS[status] <= STATUS_RANKS[storedPurchase.status]) {
      return storedPurchase.status;
    }

    const createdAt = storedPurchase?.createdAt ?? getServerTime();
    transaction.set(getRef("purchases", id), { ...payment, id, createdAt });
    // A deleted account keeps its purchase records, and has no ledger.
    if (!user) {
      return status;
    }
    if (status === "paid") {
      applyLedgerChanges(transaction, user, [{ reason: "purchase", refId: id, amount: packWatts }]);
    } else if (status === "refunded" && storedPurchase?.status === "paid") {
      debitRefund(transaction, user, payment);
    }
    return status;
  });
}
