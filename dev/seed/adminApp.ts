import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../backendConfig";

// Assigned unconditionally, so that no environment can point the seed at a real project.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = "none";

// Named, because the functions initialize the default app when a test loads both.
const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT ?? PROJECT_ID }, "seed");

export const auth = getAuth(app);
export const firestore = getFirestore(app);
