import { applyRevision } from "./applyRevision";
import { readOwnEntry } from "./readOwnEntry";
import { defineCallable } from "../common/defineCallable";
import { runTransaction } from "../common/runTransaction";

export const updateEntry = defineCallable("updateEntry", ({ entryId, ...edit }, caller) =>
  runTransaction(async (transaction) => {
    const { storedEntry, accountFlags } = await readOwnEntry(transaction, entryId, caller.id);
    return { entry: await applyRevision(transaction, { storedEntry, edit, accountFlags }) };
  }),
);
