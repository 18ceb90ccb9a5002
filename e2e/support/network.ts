import { FUNCTIONS_REGION } from "@bandi/domain";

import { restartApp } from "./lifecycle";
import { PORTS } from "../../dev/backendConfig";

const FIRESTORE_URL_PATTERN = new RegExp(`:${PORTS.firestore}/`);

export function getFunctionUrlPattern(functionName) {
  return `**/${FUNCTIONS_REGION}/${functionName}`;
}

export async function goOffline(page) {
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
}

/** A phone has the bundle and its assets installed, so they load without a connection. */
export async function keepAssetsAvailableOffline(page) {
  await page.route("/**", async (route) => route.fulfill({ response: await route.fetch() }));
}

export async function restartAppOffline(page) {
  await keepAssetsAvailableOffline(page);
  await goOffline(page);
  await restartApp(page);
}

/** The server handles the request, but the app gets a network error. */
export async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

export async function dropNextResponse(page, functionName) {
  await page.route(getFunctionUrlPattern(functionName), dropResponse, { times: 1 });
}

/** Drops every response of `functionName` until the returned function is called. */
export async function dropResponses(page, functionName) {
  let isDropping = true;
  await page.route(getFunctionUrlPattern(functionName), (route) =>
    isDropping ? dropResponse(route) : route.continue(),
  );
  return () => {
    isDropping = false;
  };
}

/** The device stays online, but Firestore never responds. */
export async function stallFirestore(page) {
  await page.route(FIRESTORE_URL_PATTERN, () => {});
}

/**
 * From the next launch, Firestore evaluates queries at once, but its responses wait until the
 * returned function is called. The SDK sends with POST and receives with GET.
 */
export async function delayFirestoreResponses(page) {
  let releaseResponses;
  const release = new Promise((resolve) => {
    releaseResponses = resolve;
  });
  await page.route(FIRESTORE_URL_PATTERN, async (route) => {
    if (route.request().method() === "GET") {
      await release;
    }
    await route.continue();
  });
  return releaseResponses;
}
