import { initializeApp } from "firebase/app";
import { type Auth, connectAuthEmulator, initializeAuth, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

import { FUNCTIONS_REGION } from "@bandi/domain";

import { PORTS, PROJECT_ID } from "./backendConfig";

interface EmulatorOptions {
  host: string;
  persistence: Persistence;
  /** Needed only where one process runs several clients. */
  appName?: string;
}

export function connectToEmulators({ host, persistence, appName }: EmulatorOptions): Auth {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: "emulator" }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), host, PORTS.firestore);
  connectFunctionsEmulator(getFunctions(app, FUNCTIONS_REGION), host, PORTS.functions);
  return auth;
}
