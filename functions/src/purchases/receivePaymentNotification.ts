import { HttpsError, onRequest } from "firebase-functions/https";

import { receiptRequestSchema } from "@bandi/domain";

import { applyPayment } from "./applyPayment";
import { verifyReceipt } from "./verifyReceipt";
import { createRefusal } from "../common/refusals";
import { DEFAULT_OPTIONS } from "../common/runtimeOptions";

function parseReceipt(body: unknown): string {
  const result = receiptRequestSchema.safeParse(body);
  if (!result.success) {
    throw createRefusal("invalid-request", "The body must be JSON with a string field receipt");
  }
  return result.data.receipt;
}

/** Takes no credentials: the signature of the receipt authenticates the store. */
export const receivePaymentNotification = onRequest(DEFAULT_OPTIONS, async (request, response) => {
  if (request.method !== "POST") {
    response.set("Allow", "POST").sendStatus(405);
    return;
  }
  try {
    const payment = await verifyReceipt(parseReceipt(request.body));
    response.json({ status: await applyPayment(payment) });
  } catch (error) {
    // onRequest logs any other error and responds with status 500, so that the store retries.
    if (!(error instanceof HttpsError)) {
      throw error;
    }
    response.status(error.httpErrorCode.status).json({ error: error.toJSON() });
  }
});
