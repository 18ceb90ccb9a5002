import type { Transaction } from "firebase-admin/firestore";

import { getTargetKey, type HiddenTarget } from "@bandi/domain";

import type { StoredTarget } from "./readTarget";
import { updateCommentCount } from "../comments/updateCommentCount";
import { getRef } from "../common/documents";
import { writeEntry } from "../entries/writeEntry";

async function setTargetStatus(
  transaction: Transaction,
  { descriptor, entry, status: storedStatus }: StoredTarget,
  status: StoredTarget["status"],
): Promise<void> {
  if (status === storedStatus) {
    return;
  }
  if (descriptor.targetType === "entry") {
    await writeEntry(transaction, entry, { ...entry, status });
  } else {
    transaction.update(getRef("comments", descriptor.targetId), { status });
    updateCommentCount(transaction, entry, status === "active" ? 1 : -1);
  }
}

/** May read, so it must precede every other write of `transaction`. */
export async function hideTarget(
  transaction: Transaction,
  target: StoredTarget,
  fields: Pick<HiddenTarget, "isAutomatic" | "createdAt">,
): Promise<void> {
  await setTargetStatus(transaction, target, "hidden");
  const id = getTargetKey(target.descriptor);
  transaction.set(getRef("hiddenTargets", id), { id, ...target.descriptor, ...fields });
}

export async function restoreTarget(transaction: Transaction, target: StoredTarget): Promise<void> {
  await setTargetStatus(transaction, target, "active");
  transaction.delete(getRef("hiddenTargets", getTargetKey(target.descriptor)));
}
