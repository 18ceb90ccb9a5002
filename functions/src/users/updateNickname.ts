import { type CollectionName, getNicknameId } from "@bandi/domain";

import { reserveNickname } from "./reserveNickname";
import { assertUserExists } from "./userAccess";
import { defineCallable } from "../common/defineCallable";
import { getCollection, getRef, readDocuments } from "../common/documents";
import { processQueryPages } from "../common/pagedWrites";
import { BULK_OPTIONS } from "../common/runtimeOptions";
import { runTransaction } from "../common/runTransaction";

interface NicknameCopy {
  collectionName: CollectionName;
  userIdField: string;
  nicknameField: string;
}

const NICKNAME_COPIES: NicknameCopy[] = [
  { collectionName: "entries", userIdField: "authorId", nicknameField: "authorNickname" },
  { collectionName: "comments", userIdField: "authorId", nicknameField: "authorNickname" },
  { collectionName: "userBlocks", userIdField: "blockedUserId", nicknameField: "blockedNickname" },
];

function renameUser(userId: string, nickname: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const nicknameId = getNicknameId(nickname);
    const [user, storedReservation] = await readDocuments(transaction, [
      getRef("users", userId),
      getRef("nicknames", nicknameId),
    ]);
    assertUserExists(user);

    reserveNickname(transaction, storedReservation, { id: nicknameId, userId });
    const previousNicknameId = getNicknameId(user.nickname);
    if (previousNicknameId !== nicknameId) {
      transaction.delete(getRef("nicknames", previousNicknameId));
    }
    transaction.update(getRef("users", userId), { nickname });
    transaction.update(getRef("accountFlags", userId), { nickname });
  });
}

function updateNicknameCopies(
  userId: string,
  { collectionName, userIdField, nicknameField }: NicknameCopy,
): Promise<void> {
  const query = getCollection(collectionName).where(userIdField, "==", userId);
  return processQueryPages(query.select(nicknameField), async (transaction, snapshots) => {
    // Read for each page, so that overlapping renames all write the latest nickname.
    const [user] = await readDocuments(transaction, [getRef("users", userId)]);
    assertUserExists(user);
    for (const snapshot of snapshots) {
      // Undefined in a tombstone.
      const storedNickname: string | undefined = snapshot.get(nicknameField);
      if (storedNickname !== undefined && storedNickname !== user.nickname) {
        transaction.update(snapshot.ref, { [nicknameField]: user.nickname });
      }
    }
  });
}

export const updateNickname = defineCallable(
  "updateNickname",
  async ({ nickname }, caller) => {
    await renameUser(caller.id, nickname);
    await Promise.all(NICKNAME_COPIES.map((copy) => updateNicknameCopies(caller.id, copy)));
  },
  BULK_OPTIONS,
);
