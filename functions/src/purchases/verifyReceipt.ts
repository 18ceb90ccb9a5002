import { importJWK, jwtVerify } from "jose";

import { type Payment, paymentSchema } from "@bandi/domain";

import { createRefusal } from "../common/refusals";

const SIGNATURE_ALGORITHM = "ES256";

/** Returns the payment in `receipt`, a JWS that `RECEIPT_PUBLIC_KEY` (a JWK as JSON) must verify. */
export async function verifyReceipt(receipt: string): Promise<Payment> {
  const publicKeyJson = process.env.RECEIPT_PUBLIC_KEY;
  if (!publicKeyJson) {
    throw createRefusal("invalid-receipt", "RECEIPT_PUBLIC_KEY is not set");
  }
  // Outside the try block: a malformed key is a server error, which the store retries.
  const publicKey = await importJWK(JSON.parse(publicKeyJson), SIGNATURE_ALGORITHM);

  try {
    const { payload } = await jwtVerify(receipt, publicKey, { algorithms: [SIGNATURE_ALGORITHM] });
    return paymentSchema.parse(payload);
  } catch {
    throw createRefusal("invalid-receipt", "receipt has an invalid signature or payload");
  }
}
