// Usage: runWithBackend.mts <shell command> [--lan]
// Starts the emulators and the payment stand-in, runs the command, and stops them when it exits.
import { execSync, spawn } from "node:child_process";
import { once } from "node:events";
import { readFile, writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { exportJWK, generateKeyPair } from "jose";

import { LOOPBACK_HOST, PROJECT_ID } from "../backendConfig";
import { startPaymentServer } from "../payments/paymentServer";

const EMULATOR_CONFIG_PATH = "firebase.local.json";

const { values, positionals } = parseArgs({
  options: { lan: { type: "boolean" } },
  allowPositionals: true,
});
const host = values.lan ? "0.0.0.0" : LOOPBACK_HOST;

const firebaseConfig = await readFile("firebase.json", "utf8");
await writeFile(EMULATOR_CONFIG_PATH, firebaseConfig.replaceAll(LOOPBACK_HOST, host));

const { publicKey, privateKey } = await generateKeyPair("ES256");
const publicJwk = JSON.stringify(await exportJWK(publicKey));
await writeFile("functions/.env.local", `RECEIPT_PUBLIC_KEY='${publicJwk}'\n`);

execSync("npm run --silent build --workspace functions", { stdio: "inherit" });
startPaymentServer(host, privateKey);

const emulators = spawn(
  "firebase",
  [
    "emulators:exec",
    `--config=${EMULATOR_CONFIG_PATH}`,
    `--project=${PROJECT_ID}`,
    "--only=auth,firestore,functions",
    "--log-verbosity=QUIET",
    ...positionals,
  ],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      BANDI_NETWORK: values.lan ? "lan" : "localhost",
      // Without a limit, each concurrent call starts its own 145 MB worker.
      FUNCTIONS_EMULATOR_PARALLEL: "4",
      // Keeps the Admin SDK from probing for a Google Cloud metadata server.
      METADATA_SERVER_DETECTION: "none",
      NO_UPDATE_NOTIFIER: "1",
    },
  },
);
emulators.on("error", (error) => {
  console.error(
    `Cannot start the Firebase CLI (${error.message}). README.md lists what to install.`,
  );
  process.exit(1);
});

// The terminal also sends SIGINT to the Firebase CLI. This process waits for its shutdown.
process.on("SIGINT", () => {});
const [exitCode] = await once(emulators, "exit");
process.exit(exitCode ?? 1);
