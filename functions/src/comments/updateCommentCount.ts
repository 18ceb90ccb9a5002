import type { Transaction } from "firebase-admin/firestore";

import type { Entry, Tombstone } from "@bandi/domain";

import { getRef } from "../common/documents";
import { hasContent } from "../common/tombstones";

/** `transaction` must have read `entry`. A deleted entry has no count to update. */
export function updateCommentCount(
  transaction: Transaction,
  entry: Entry | Tombstone | undefined,
  delta: number,
): void {
  if (hasContent(entry)) {
    transaction.update(getRef("entries", entry.id), { commentCount: entry.commentCount + delta });
  }
}
