import { randomUUID } from "node:crypto";

import { emulators } from "../../../firebase.json";

// Each test file has its own project, so files share no documents and fire no triggers.
process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(0, 8)}`;
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: process.env.GCLOUD_PROJECT });
process.env.FIRESTORE_EMULATOR_HOST = `${emulators.firestore.host}:${emulators.firestore.port}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${emulators.auth.host}:${emulators.auth.port}`;
process.env.METADATA_SERVER_DETECTION = "none";
