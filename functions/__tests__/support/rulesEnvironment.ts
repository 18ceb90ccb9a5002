import { readFile } from "node:fs/promises";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import memoize from "lodash/memoize";

import { createTestUser } from "./database";

// An actor's name is also its uid. `unregistered` is signed in, and has no users document.
export const REGISTERED_ACTORS = ["owner", "member", "moderator"];
export const SIGNED_IN_ACTORS = [...REGISTERED_ACTORS, "unregistered"];
const ACTORS = [...SIGNED_IN_ACTORS, "visitor"];

let environment;

/** Loads firestore.rules into the project of the calling test file, and creates the actors. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The client logs every denied write.
    setLogLevel("silent");
    const rules = await readFile(require.resolve("../../../firestore.rules"), "utf8");
    environment = await initializeTestEnvironment({ firestore: { rules } });
    await createTestUser({ id: "owner" });
    await createTestUser({ id: "member" });
    await createTestUser({ id: "moderator", role: "moderator" });
  });
  afterAll(() => environment.cleanup());
}

const getClient = memoize((actor) =>
  actor === "visitor"
    ? environment.unauthenticatedContext().firestore()
    : environment.authenticatedContext(actor).firestore(),
);

/** Runs `operation(client, actor)`. An error other than a denial by the rules still rejects. */
export async function isAllowed(actor, operation) {
  try {
    await operation(getClient(actor), actor);
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") {
      throw error;
    }
    return false;
  }
}

export async function getAllowedActors(operation) {
  const allowedActors = [];
  for (const actor of ACTORS) {
    if (await isAllowed(actor, operation)) {
      allowedActors.push(actor);
    }
  }
  return allowedActors;
}

export function getDocumentReaders(path) {
  return getAllowedActors((client) => client.doc(path).get({ source: "server" }));
}

/** `filters` are the arguments of `where` calls, and `order` those of an `orderBy` call. */
export function getQueryReaders(collectionName, filters = [], order = undefined) {
  return getAllowedActors((client) => {
    const query = filters.reduce(
      (filteredQuery, filter) => filteredQuery.where(...filter),
      client.collection(collectionName),
    );
    return (order ? query.orderBy(...order) : query).get({ source: "server" });
  });
}
