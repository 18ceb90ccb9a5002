import { applyRevision } from "./applyRevision";
import { readOwnEntry } from "./readOwnEntry";
import { defineCallable } from "../common/defineCallable";
import { firestore } from "../common/firebase";

export const setEntryLock = defineCallable("setEntryLock", ({ entryId, isLocked }, caller) =>
  firestore.runTransaction(async (transaction) => {
    const { storedEntry, accountFlags } = await readOwnEntry(transaction, entryId, caller.id);
    if (storedEntry.isLocked === isLocked) {
      return { entry: storedEntry };
    }
    const edit = { ...storedEntry, isLocked, revision: storedEntry.revision + 1 };
    return { entry: await applyRevision(transaction, { storedEntry, edit, accountFlags }) };
  }),
);
