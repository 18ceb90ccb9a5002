import { createServer, type Server } from "node:http";
import { json } from "node:stream/consumers";

import { type CryptoKey, SignJWT } from "jose";

import { FUNCTIONS_REGION, WATT_PACK } from "@bandi/domain";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../backendConfig";
import type { PaymentRequest } from "./requestPayment";

const NOTIFICATION_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/receivePaymentNotification`;

async function sendNotification(receipt: string): Promise<void> {
  const response = await fetch(NOTIFICATION_URL, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ receipt }),
  });
  if (!response.ok) {
    throw new Error(`receivePaymentNotification responded with status ${response.status}`);
  }
}

async function processPayment(
  { notificationCount, ...payment }: PaymentRequest,
  privateKey: CryptoKey,
): Promise<string> {
  const receipt = await new SignJWT({ ...payment, ...WATT_PACK })
    .setProtectedHeader({ alg: "ES256" })
    .sign(privateKey);
  for (let index = 0; index < notificationCount; index += 1) {
    await sendNotification(receipt);
  }
  return receipt;
}

/** Stands in for a store's server: it signs a receipt, notifies the backend, and returns it. */
export function startPaymentServer(host: string, privateKey: CryptoKey): Server {
  const server = createServer(async (request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Content-Type", "text/plain");
    try {
      response.end(await processPayment((await json(request)) as PaymentRequest, privateKey));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  return server.listen(PORTS.payments, host);
}
