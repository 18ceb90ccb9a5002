import { getNicknameId } from "@bandi/domain";

import { deleteAuthUser } from "./deleteAuthUser";
import { withdrawSharedContent } from "./withdrawSharedContent";
import { getServerTime } from "../common/clock";
import { type Caller, defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { BULK_OPTIONS } from "../common/runtimeOptions";
import { runTransaction } from "../common/runTransaction";
import { assertCallerMatches } from "../users/userAccess";

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

function markAccountDeleted({ id, signedInAt }: Caller): Promise<void> {
  return runTransaction(async (transaction) => {
    const [user, deletedAccount] = await readDocuments(transaction, [
      getRef("users", id),
      getRef("deletedAccounts", id),
    ]);
    // A repeat needs no recent sign-in, because a deleted account cannot sign in again.
    if (deletedAccount) {
      return;
    }
    const isSignInRecent = getServerTime() - signedInAt <= MAX_SIGN_IN_AGE_MS;
    if (!isSignInRecent) {
      throw createRefusal(
        "recent-sign-in-required",
        `auth_time is more than ${MAX_SIGN_IN_AGE_MS} ms in the past`,
      );
    }

    transaction.create(getRef("deletedAccounts", id), { id, deletedAt: getServerTime() });
    // An account that never finished onboarding has none of these documents.
    if (user) {
      transaction.delete(getRef("users", id));
      transaction.delete(getRef("accountFlags", id));
      transaction.delete(getRef("nicknames", getNicknameId(user.nickname)));
    }
  });
}

export const deleteAccount = defineCallable(
  "deleteAccount",
  async ({ userId }, caller) => {
    assertCallerMatches(caller, userId);
    await markAccountDeleted(caller);
    await Promise.all([deleteAuthUser(userId), withdrawSharedContent(userId)]);
  },
  BULK_OPTIONS,
);
