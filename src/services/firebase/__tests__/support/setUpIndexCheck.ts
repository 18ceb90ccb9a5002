import { findMissingIndexes } from "./indexUsage";
import { indexes } from "../../../../../firestore.indexes.json";

// The emulator runs a query without its composite index, which production refuses.
afterAll(async () => {
  const missingIndexes = await findMissingIndexes(indexes);
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join("\n")}`);
  }
});
