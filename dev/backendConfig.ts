import firebaseConfig from "../firebase.json";

/** The `demo-` prefix keeps the Firebase tools from contacting any real project. */
export const PROJECT_ID = "demo-bandi";
export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  payments: 9310,
  metro: 8081,
};
