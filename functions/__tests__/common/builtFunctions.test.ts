// The other tests call the handlers directly. These reach the bundle in the Functions emulator.
import { randomUUID } from "node:crypto";

import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import times from "lodash/times";

import { getEmpathyId } from "@bandi/domain";

import { LOOPBACK_HOST, PROJECT_ID } from "../../../dev/backendConfig";
import { buildEntry, buildUser } from "../../../dev/documentBuilders";
import { requestPayment } from "../../../dev/payments/requestPayment";

const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));

function waitForDocument(ref, isReady) {
  return new Promise((resolve, reject) => {
    const unsubscribe = ref.onSnapshot((snapshot) => {
      if (isReady(snapshot.data())) {
        unsubscribe();
        resolve(snapshot.data());
      }
    }, reject);
  });
}

afterAll(() => firestore.terminate());

it("credits a payment that the store notifies twice and the app never verifies", async () => {
  const user = buildUser();
  const userRef = firestore.doc(`users/${user.id}`);
  await userRef.set(user);

  await requestPayment(LOOPBACK_HOST, {
    providerPaymentId: randomUUID(),
    userId: user.id,
    status: "paid",
    notificationCount: 2,
  });

  expect((await userRef.get()).get("wattBalance")).toBe(300);
});

it("triggers updateEmpathyCount for each new empathy", async () => {
  // Locked, so that it appears in no feed of the shared project.
  const entry = buildEntry({ isLocked: true });
  const entryRef = firestore.doc(`entries/${entry.id}`);
  await entryRef.set(entry);

  for (const userId of times(2, () => randomUUID())) {
    const id = getEmpathyId(entry.id, userId);
    await firestore.doc(`empathies/${id}`).set({ id, entryId: entry.id, userId, createdAt: 0 });
  }

  const countedEntry = await waitForDocument(entryRef, ({ empathyCount }) => empathyCount >= 2);
  expect(countedEntry).toEqual({ ...entry, empathyCount: 2 });
});
