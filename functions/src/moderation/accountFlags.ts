import type { AccountFlags } from "@bandi/domain";

import { type Caller, defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";
import { assertModerator } from "../users/userAccess";

function updateAccountFlags(
  caller: Caller,
  userId: string,
  changes: Partial<AccountFlags>,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const [user, accountFlags] = await readDocuments(transaction, [
      getRef("users", caller.id),
      getRef("accountFlags", userId),
    ]);
    assertModerator(user);
    if (!accountFlags) {
      throw createRefusal("not-found", `userId ${userId} matches no account`);
    }
    transaction.update(getRef("accountFlags", userId), changes);
  });
}

export const setUserSuspension = defineCallable(
  "setUserSuspension",
  ({ userId, isSuspended }, caller) => updateAccountFlags(caller, userId, { isSuspended }),
);

export const clearRefundFlag = defineCallable("clearRefundFlag", ({ userId }, caller) =>
  updateAccountFlags(caller, userId, { hasRefundFlag: false }),
);
