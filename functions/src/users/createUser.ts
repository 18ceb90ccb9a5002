import { getNicknameId, type RequestOf, type User } from "@bandi/domain";

import { reserveNickname } from "./reserveNickname";
import { getServerTime } from "../common/clock";
import { defineCallable } from "../common/defineCallable";
import { getRef, readDocuments } from "../common/documents";
import { createRefusal } from "../common/refusals";
import { runTransaction } from "../common/runTransaction";

const INITIAL_DAILY_COUNTS = { date: "1970-01-01", counts: {} };

function buildNewUser(id: string, { nickname, interests }: RequestOf<"createUser">): User {
  const now = getServerTime();
  return {
    id,
    authId: id,
    nickname,
    role: "member",
    interests,
    reminderTime: null,
    mutedTerms: [],
    activityReadAt: 0,
    wattBalance: 0,
    dailyRewards: INITIAL_DAILY_COUNTS,
    dailyActions: INITIAL_DAILY_COUNTS,
    guidelinesAcceptedAt: now,
    createdAt: now,
  };
}

export const createUser = defineCallable("createUser", (request, caller) =>
  runTransaction(async (transaction) => {
    const nicknameId = getNicknameId(request.nickname);
    const [storedUser, deletedAccount, storedReservation] = await readDocuments(transaction, [
      getRef("users", caller.id),
      getRef("deletedAccounts", caller.id),
      getRef("nicknames", nicknameId),
    ]);
    if (deletedAccount) {
      throw createRefusal("account-deleted", `Account ${caller.id} is deleted`);
    }
    if (storedUser) {
      return;
    }

    const user = buildNewUser(caller.id, request);
    reserveNickname(transaction, storedReservation, { id: nicknameId, userId: user.id });
    transaction.create(getRef("users", user.id), user);
    transaction.create(getRef("accountFlags", user.id), {
      id: user.id,
      nickname: user.nickname,
      isSuspended: false,
      hasRefundFlag: false,
      createdAt: user.createdAt,
    });
  }),
);
