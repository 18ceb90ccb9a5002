import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";

import { getTab } from "./controls";
import { PASSWORD } from "./testData";
import { LOOPBACK_HOST } from "../../dev/backendConfig";
import { connectToEmulators } from "../../dev/connectToEmulators";

const auth = connectToEmulators({ host: LOOPBACK_HOST, persistence: inMemoryPersistence });

/** Where the Firebase SDK keeps the sign-in in a browser. */
const AUTH_STORAGE_KEY = `firebase:authUser:${auth.config.apiKey}:${auth.name}`;

/** Gives access to the storage of the app's origin without starting the app. */
const STATIC_PAGE_PATH = "/metadata.json";

/** Ends the app's process. Its storage stays readable and writable through `page`. */
export async function terminateApp(page) {
  await page.goto(STATIC_PAGE_PATH);
}

/** Replaces all of the device's storage with a sign-in. */
export async function storeSignIn(page, { email }) {
  const [{ user }] = await Promise.all([
    signInWithEmailAndPassword(auth, email, PASSWORD),
    terminateApp(page),
  ]);
  await page.evaluate(
    ([key, value]) => {
      localStorage.clear();
      localStorage.setItem(key, value);
    },
    [AUTH_STORAGE_KEY, JSON.stringify(user)],
  );
}

export async function waitForFeed(page) {
  await getTab(page, "My interests").waitFor();
}

/** Opens the Feed as `user`, on a new installation. */
export async function launchApp(page, user) {
  await storeSignIn(page, user);
  await restartApp(page);
}

export async function restartApp(page) {
  await page.goto("/");
  await waitForFeed(page);
}

/** react-native-web derives `AppState` from the visibility of the document. */
export async function setAppState(page, appState) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    appState === "active" ? "visible" : "hidden",
  );
}

/** All keys and values in the device's storage, as one string. */
export function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The app writes its offline cache at most once a second. */
export async function waitUntilStored(page, text) {
  await page.waitForFunction((value) => JSON.stringify(localStorage).includes(value), text, {
    polling: 100,
  });
}
