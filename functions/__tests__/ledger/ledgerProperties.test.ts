import * as fc from "fast-check";
import sum from "lodash/sum";

import { getServerTime } from "../../src/common/clock";
import {
  callAddComment,
  callCompleteSession,
  callCreateEntry,
  callDeleteComment,
  callDeleteEntry,
  callUnlockMeditation,
  getOutcome,
} from "../support/callables";
import { HOUR_MS, NOW, setClock } from "../support/clock";
import {
  createTestEntry,
  createTestMeditation,
  createTestUser,
  findDocuments,
  getTransactionAmounts,
  getWattBalance,
} from "../support/database";
import { buildPayment, configureReceiptKey, notifyPayment } from "../support/payments";

/** An action that undoes something applies to the oldest item not yet undone, if there is one. */
const ACTIONS = {
  createEntry: async ({ user, entries }) => entries.push((await callCreateEntry(user)).entry),
  deleteEntry: ({ user, entries }) => entries.length > 0 && callDeleteEntry(user, entries.shift()),
  addComment: async ({ user, sharedEntry, comments }) =>
    comments.push((await callAddComment(user, sharedEntry)).comment),
  deleteComment: ({ user, comments }) =>
    comments.length > 0 && callDeleteComment(user, comments.shift()),
  completeSession: async ({ user }) => callCompleteSession(user, await createTestMeditation()),
  unlockMeditation: async ({ user }, priceWatts) =>
    getOutcome(callUnlockMeditation(user, await createTestMeditation({ priceWatts }))),
  purchaseWatts: ({ user, payments }) => {
    payments.push(buildPayment(user));
    return notifyPayment(payments.at(-1), "paid");
  },
  refundPurchase: ({ payments }) =>
    payments.length > 0 && notifyPayment(payments.shift(), "refunded"),
  advanceClock: () => setClock(getServerTime() + 7 * HOUR_MS),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  priceWatts: fc.constantFrom(3, 10, 200),
});

it("keeps wattBalance non-negative and equal to the sum of the transactions", async () => {
  configureReceiptKey();
  const sharedEntry = await createTestEntry(await createTestUser());

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }), async (steps) => {
      setClock(NOW);
      const user = await createTestUser();
      const state = { user, sharedEntry, entries: [], comments: [], payments: [] };

      for (const { actionName, priceWatts } of steps) {
        await ACTIONS[actionName](state, priceWatts);

        const [wattBalance, amounts] = await Promise.all([
          getWattBalance(user),
          getTransactionAmounts(user),
        ]);
        expect(wattBalance).toBe(sum(amounts));
        expect(wattBalance).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 2027, numRuns: 8, endOnFailure: true },
  );

  // The property is only meaningful if the seed produces every kind of transaction.
  const transactions = await findDocuments("wattTransactions");
  const kinds = transactions.map(({ reason, amount }) => `${amount > 0 ? "+" : "-"}${reason}`);
  expect(new Set(kinds)).toEqual(
    new Set([
      "+entry",
      "-entry",
      "+comment",
      "-comment",
      "+meditation",
      "-unlock",
      "+purchase",
      "-refund",
      "+refund",
    ]),
  );
}, 90_000);
