import type { Transaction } from "firebase-admin/firestore";

import type { Comment, Entry, ModerationTarget, ReportTarget } from "@bandi/domain";

import { getRef, readDocuments } from "../common/documents";
import { hasContent } from "../common/tombstones";

export interface StoredTarget {
  /** The fields that identify the target in a `Report` or a `HiddenTarget`. */
  descriptor: ModerationTarget;
  status: "active" | "hidden";
  /** The target itself, or the entry that it comments on. */
  entry: Entry;
}

function buildStoredTarget(
  { targetType, targetId }: ReportTarget,
  { authorId, status }: Entry | Comment,
  entry: Entry,
): StoredTarget {
  const descriptor = { targetType, targetId, entryId: entry.id, targetAuthorId: authorId };
  return { descriptor, status, entry };
}

async function readEntry(transaction: Transaction, entryId: string): Promise<Entry | undefined> {
  const [entry] = await readDocuments(transaction, [getRef("entries", entryId)]);
  return hasContent(entry) ? entry : undefined;
}

/** Returns `undefined` if the target, or the entry that it comments on, is missing or deleted. */
export async function readTarget(
  transaction: Transaction,
  target: ReportTarget,
): Promise<StoredTarget | undefined> {
  if (target.targetType === "entry") {
    const entry = await readEntry(transaction, target.targetId);
    return entry && buildStoredTarget(target, entry, entry);
  }

  const [comment] = await readDocuments(transaction, [getRef("comments", target.targetId)]);
  if (!hasContent(comment)) {
    return undefined;
  }
  const entry = await readEntry(transaction, comment.entryId);
  return entry && buildStoredTarget(target, comment, entry);
}
