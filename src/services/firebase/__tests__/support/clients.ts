import { randomUUID } from "node:crypto";

import { deleteApp, getApps, initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";

import { LOOPBACK_HOST, PORTS } from "../../../../../dev/backendConfig";
import { createTestUser } from "../../../../../functions/__tests__/support/database";
import { setUpRulesEnvironment } from "../../../../../functions/__tests__/support/rulesEnvironment";
import { MemoryStorage } from "../../../../store/__tests__/support/MemoryStorage";
import { createFirebaseServices } from "../../createFirebaseServices";

/** Loads firestore.rules into the project of the calling test file, and closes its clients. */
export function setUpClients() {
  setUpRulesEnvironment();
  afterAll(() => Promise.all(getApps().map(deleteApp)));
}

/** The app's services, signed in as `userId`, in the project of the calling test file. */
export function connectClient(userId) {
  const options = { projectId: process.env.GCLOUD_PROJECT, apiKey: "emulator" };
  const app = initializeApp(options, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, {
    mockUserToken: { sub: userId },
  });
  const { comments, empathies, entries, meditations, moderation, users } = createFirebaseServices(
    initializeAuth(app),
    new MemoryStorage(),
  );
  return { userId, firestore, comments, empathies, entries, meditations, moderation, users };
}

export async function connectNewUser(overrides = {}) {
  const user = await createTestUser(overrides);
  return { ...connectClient(user.id), user };
}
