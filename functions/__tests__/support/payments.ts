import { generateKeyPairSync, randomUUID } from "node:crypto";

import { SignJWT } from "jose";

import { WATT_PACK } from "@bandi/domain";

import { receivePaymentNotification } from "../../src";

export function generateJwkPair() {
  return generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { format: "jwk" },
    privateKeyEncoding: { format: "jwk" },
  });
}

const storeKeys = generateJwkPair();

export function configureReceiptKey() {
  process.env.RECEIPT_PUBLIC_KEY = JSON.stringify(storeKeys.publicKey);
}

export function buildPayment(user, overrides = {}) {
  const payment = { providerPaymentId: randomUUID(), userId: user.id, status: "paid" };
  return { ...payment, ...WATT_PACK, ...overrides };
}

export function signReceipt(payment, privateKey = storeKeys.privateKey) {
  return new SignJWT(payment).setProtectedHeader({ alg: "ES256" }).sign(privateKey);
}

/** Runs `receivePaymentNotification` in this process, and returns what it responded. */
export async function sendNotificationRequest(body, method = "POST") {
  const result = { statusCode: 200, body: undefined };
  const response = {
    set: () => response,
    json: (responseBody) => Object.assign(result, { body: responseBody }),
    sendStatus: (statusCode) => response.status(statusCode),
    status(statusCode) {
      result.statusCode = statusCode;
      return response;
    },
  };
  await receivePaymentNotification({ method, body, headers: {} }, response);
  return result;
}

export async function notifyPayment(payment, status = payment.status) {
  return sendNotificationRequest({ receipt: await signReceipt({ ...payment, status }) });
}
