import type { Payment } from "@bandi/domain";

import { PORTS } from "../backendConfig";

export interface PaymentRequest extends Pick<Payment, "providerPaymentId" | "userId" | "status"> {
  /** How many times the payment server notifies the backend before it responds. */
  notificationCount: number;
}

/** Returns the receipt that the payment server at `host` signed. */
export async function requestPayment(host: string, request: PaymentRequest): Promise<string> {
  const response = await fetch(`http://${host}:${PORTS.payments}`, {
    method: "POST",
    body: JSON.stringify(request),
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The payment server responded with status ${response.status}: ${body}`);
  }
  return body;
}
