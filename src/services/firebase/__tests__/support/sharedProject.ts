import { randomUUID } from "node:crypto";

import { deleteApp, getApps } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";

import { LOOPBACK_HOST } from "../../../../../dev/backendConfig";
import { connectToEmulators } from "../../../../../dev/connectToEmulators";
import { MemoryStorage } from "../../../../store/__tests__/support/MemoryStorage";
import { createFirebaseServices } from "../../createFirebaseServices";

/** A signed-out app in the one project for which the emulators serve sign-in and callables. */
export function connectVisitor(storage = new MemoryStorage()) {
  const firebaseAuth = connectToEmulators({
    host: LOOPBACK_HOST,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return { ...createFirebaseServices(firebaseAuth, storage), firebaseAuth };
}

export function buildCredentials() {
  return { email: `${randomUUID()}@example.com`, password: "correct horse" };
}

export async function connectNewAccount(storage = new MemoryStorage()) {
  const client = connectVisitor(storage);
  const credentials = buildCredentials();
  await client.auth.signUpWithEmail(credentials);
  return { ...client, credentials, userId: client.firebaseAuth.currentUser.uid };
}

export function closeClients() {
  return Promise.all(getApps().map(deleteApp));
}
