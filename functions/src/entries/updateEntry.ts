import { applyRevision } from "./applyRevision";
import { readOwnEntry } from "./readOwnEntry";
import { defineCallable } from "../common/defineCallable";
import { firestore } from "../common/firebase";

export const updateEntry = defineCallable("updateEntry", ({ entryId, ...edit }, caller) =>
  firestore.runTransaction(async (transaction) => {
    const { storedEntry, accountFlags } = await readOwnEntry(transaction, entryId, caller.id);
    return { entry: await applyRevision(transaction, { storedEntry, edit, accountFlags }) };
  }),
);
