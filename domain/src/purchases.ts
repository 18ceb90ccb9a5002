import * as z from "zod";

import { userIdSchema } from "./ids";

export const WATT_PACK = { packWatts: 300, amountKrw: 3900 } as const;
export type WattPack = typeof WATT_PACK;

/** The payload of a receipt, which is a JWS. */
export const paymentSchema = z.object({
  providerPaymentId: z.string().regex(/^[A-Za-z0-9][\w.-]{0,199}$/),
  userId: userIdSchema,
  packWatts: z.literal(WATT_PACK.packWatts),
  amountKrw: z.literal(WATT_PACK.amountKrw),
  status: z.enum(["pending", "paid", "failed", "refunded"]),
});
export type Payment = z.infer<typeof paymentSchema>;
export type PurchaseStatus = Payment["status"];

/** Its id is the `providerPaymentId`. */
export interface Purchase extends Payment {
  id: string;
  createdAt: number;
}

export const receiptRequestSchema = z.object({ receipt: z.string().min(1).max(4096) });
