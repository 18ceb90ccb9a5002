import { basename, dirname } from "node:path";

import { findMissingIndexes } from "./indexUsage";
import { indexes } from "../../../../../firestore.indexes.json";

/** The emulator runs a query without its composite index, which production refuses. */
async function assertIndexesDeclared() {
  const missingIndexes = await findMissingIndexes(indexes);
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join("\n")}`);
  }
}

// The tests of the rules build queries of their own, which the product never sends.
const isRulesTest = basename(dirname(expect.getState().testPath)) === "rules";

if (!isRulesTest) {
  afterAll(assertIndexesDeclared);
}
