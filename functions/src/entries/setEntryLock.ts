import { applyRevision } from "./applyRevision";
import { readOwnEntry } from "./readOwnEntry";
import { defineCallable } from "../common/defineCallable";
import { runTransaction } from "../common/runTransaction";

export const setEntryLock = defineCallable("setEntryLock", ({ entryId, isLocked }, caller) =>
  runTransaction(async (transaction) => {
    const { storedEntry, accountFlags } = await readOwnEntry(transaction, entryId, caller.id);
    if (storedEntry.isLocked === isLocked) {
      return { entry: storedEntry };
    }
    const edit = { ...storedEntry, isLocked, revision: storedEntry.revision + 1 };
    return { entry: await applyRevision(transaction, { storedEntry, edit, accountFlags }) };
  }),
);
