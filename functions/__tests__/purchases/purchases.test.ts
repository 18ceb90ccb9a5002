import { UnsecuredJWT } from "jose";

import {
  callDeleteAccount,
  callFunction,
  callUnlockMeditation,
  expectRefusal,
} from "../support/callables";
import { NOW, setClock } from "../support/clock";
import {
  createTestMeditation,
  createTestUser,
  findDocuments,
  getDocument,
  getTransactionAmounts,
  getWattBalance,
} from "../support/database";
import {
  buildPayment,
  configureReceiptKey,
  generateJwkPair,
  notifyPayment,
  sendNotificationRequest,
  signReceipt,
} from "../support/payments";

let user;
let payment;

function callVerifyPurchase(caller, receipt) {
  return callFunction("verifyPurchase", caller, { receipt });
}

/** Returns the signature of a failed payment, attached to the payload of a paid one. */
async function createAlteredReceipt() {
  const [header, , signature] = (await signReceipt({ ...payment, status: "failed" })).split(".");
  return [header, Buffer.from(JSON.stringify(payment)).toString("base64url"), signature].join(".");
}

beforeEach(async () => {
  setClock(NOW);
  configureReceiptKey();
  user = await createTestUser();
  payment = buildPayment(user);
});

describe("verifyPurchase", () => {
  it("records and credits a paid receipt", async () => {
    const response = await callVerifyPurchase(user, await signReceipt(payment));

    expect(response).toEqual({ status: "paid" });
    expect(await getWattBalance(user)).toBe(300);
    expect(await findDocuments("purchases", { userId: user.id })).toEqual([
      { ...payment, id: payment.providerPaymentId, createdAt: NOW },
    ]);
  });

  it("does not credit a payment that was already notified", async () => {
    await notifyPayment(payment);

    await callVerifyPurchase(user, await signReceipt(payment));

    expect(await getTransactionAmounts(user)).toEqual([300]);
  });

  it.each([
    ["is not a JWS", () => "receipt"],
    ["is unsigned", () => new UnsecuredJWT(payment).encode()],
    ["is signed with another key", () => signReceipt(payment, generateJwkPair().privateKey)],
    ["was altered", createAlteredReceipt],
    ["names another pack", () => signReceipt({ ...payment, packWatts: 3000 })],
    ["names another price", () => signReceipt({ ...payment, amountKrw: 1 })],
  ])("rejects a receipt that %s", async (_description, createReceipt) => {
    await expectRefusal(callVerifyPurchase(user, await createReceipt()), "invalid-receipt");
    expect(await findDocuments("purchases", { userId: user.id })).toEqual([]);
  });

  it("rejects the receipt of another user", async () => {
    const otherUser = await createTestUser();

    await expectRefusal(callVerifyPurchase(otherUser, await signReceipt(payment)), "user-mismatch");
    expect(await getDocument("purchases", payment.providerPaymentId)).toBeUndefined();
  });

  it("rejects a valid receipt when RECEIPT_PUBLIC_KEY is not set", async () => {
    delete process.env.RECEIPT_PUBLIC_KEY;

    await expectRefusal(callVerifyPurchase(user, await signReceipt(payment)), "invalid-receipt");
  });
});

describe("receivePaymentNotification", () => {
  it.each([
    [["pending"], "pending", []],
    [["failed", "pending"], "failed", []],
    [["pending", "paid"], "paid", [300]],
    [["failed", "paid"], "paid", [300]],
    [["paid", "failed", "paid"], "paid", [300]],
    [["paid", "refunded", "refunded"], "refunded", [-300, 300]],
    [["paid", "refunded", "paid"], "refunded", [-300, 300]],
    [["pending", "refunded"], "refunded", []],
    [["refunded", "paid"], "refunded", []],
  ])("ends %j as %s with the transactions %j", async (statuses, status, expectedAmounts) => {
    for (const notifiedStatus of statuses) {
      await notifyPayment(payment, notifiedStatus);
    }

    expect(await getDocument("purchases", payment.providerPaymentId)).toMatchObject({ status });
    expect(await getTransactionAmounts(user)).toEqual(expectedAmounts);
  });

  it("changes only purchases for a deleted account", async () => {
    await callDeleteAccount(user);

    await notifyPayment(payment);

    expect(await findDocuments("purchases", { userId: user.id })).toHaveLength(1);
    expect(await getTransactionAmounts(user)).toEqual([]);
    expect(await getDocument("users", user.id)).toBeUndefined();
  });

  it.each([undefined, {}, { receipt: "forged" }])("responds 400 to the body %j", async (body) => {
    expect(await sendNotificationRequest(body)).toMatchObject({ statusCode: 400 });
  });

  it("responds 405 to a GET request", async () => {
    expect(await sendNotificationRequest(undefined, "GET")).toMatchObject({ statusCode: 405 });
  });

  it("responds 409 when another user owns the providerPaymentId", async () => {
    const otherUser = await createTestUser();
    await notifyPayment(payment);

    const response = await notifyPayment({ ...payment, userId: otherUser.id });

    expect(response.statusCode).toBe(409);
  });
});

describe("a refund", () => {
  beforeEach(() => notifyPayment(payment, "paid"));

  async function spendWatts(priceWatts) {
    await callUnlockMeditation(user, await createTestMeditation({ priceWatts }));
  }

  it("does not flag an account whose balance covers it", async () => {
    await notifyPayment(payment, "refunded");

    expect(await getDocument("accountFlags", user.id)).toMatchObject({ hasRefundFlag: false });
  });

  it("offsets a shortfall with a second transaction", async () => {
    await spendWatts(50);

    await notifyPayment(payment, "refunded");

    expect(await getTransactionAmounts(user)).toEqual([-300, -50, 50, 300]);
    expect(await getWattBalance(user)).toBe(0);
  });

  it("flags an account with a shortfall", async () => {
    await spendWatts(1);

    await notifyPayment(payment, "refunded");

    expect(await getDocument("accountFlags", user.id)).toMatchObject({ hasRefundFlag: true });
  });
});
