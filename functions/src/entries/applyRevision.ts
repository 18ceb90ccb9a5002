import type { Transaction } from "firebase-admin/firestore";
import isEqual from "lodash/isEqual";

import type { AccountFlags, Entry, EntryContent } from "@bandi/domain";

import { writeEntry } from "./writeEntry";
import { getServerTime } from "../common/clock";
import { createRefusal } from "../common/refusals";
import { assertNotSuspended } from "../users/userAccess";

interface RevisionOptions {
  storedEntry: Entry;
  edit: EntryContent & Pick<Entry, "revision">;
  accountFlags: AccountFlags | undefined;
}

function getContent({ body, emotion, hashtags, isLocked }: EntryContent): EntryContent {
  return { body, emotion, hashtags, isLocked };
}

/**
 * Applies `edit` if its revision is above the stored one, and returns the resulting entry. Any other
 * revision succeeds only as a repeat, so a stale edit cannot republish an entry that was locked.
 */
export async function applyRevision(
  transaction: Transaction,
  { storedEntry, edit, accountFlags }: RevisionOptions,
): Promise<Entry> {
  const { revision } = edit;
  const content = getContent(edit);
  if (revision <= storedEntry.revision) {
    if (isEqual(content, getContent(storedEntry))) {
      return storedEntry;
    }
    throw createRefusal(
      "stale-revision",
      `revision ${revision} is not above the stored revision ${storedEntry.revision}`,
    );
  }
  if (!content.isLocked) {
    assertNotSuspended(accountFlags);
  }

  const entry = { ...storedEntry, ...content, revision, updatedAt: getServerTime() };
  await writeEntry(transaction, storedEntry, entry);
  return entry;
}
