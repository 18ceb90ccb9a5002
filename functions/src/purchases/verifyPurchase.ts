import { applyPayment } from "./applyPayment";
import { verifyReceipt } from "./verifyReceipt";
import { defineCallable } from "../common/defineCallable";
import { getRef } from "../common/documents";
import { assertCallerMatches, assertUserExists } from "../users/userAccess";

export const verifyPurchase = defineCallable("verifyPurchase", async ({ receipt }, caller) => {
  const userSnapshot = await getRef("users", caller.id).get();
  assertUserExists(userSnapshot.data());
  const payment = await verifyReceipt(receipt);
  assertCallerMatches(caller, payment.userId);
  return { status: await applyPayment(payment) };
});
