import { getNicknameId, getUserBlockId } from "@bandi/domain";

import { buildEntry, buildMeditation, buildUser } from "../../../dev/documentBuilders";
import { firestore } from "../../src/common/firebase";

export async function writeDocuments(collectionName, documents) {
  const batch = firestore.batch();
  for (const document of documents) {
    batch.set(firestore.collection(collectionName).doc(document.id), document);
  }
  await batch.commit();
}

export async function getDocument(collectionName, id) {
  return (await firestore.collection(collectionName).doc(id).get()).data();
}

/** Returns the documents whose fields equal every value of `filters`. */
export async function findDocuments(collectionName, filters = {}) {
  const query = Object.entries(filters).reduce(
    (filteredQuery, [field, value]) => filteredQuery.where(field, "==", value),
    firestore.collection(collectionName),
  );
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Scans the ids and fields of every document of every collection. */
export async function findCollectionsContaining(text) {
  const collectionNames = [];
  for (const collection of await firestore.listCollections()) {
    const { docs } = await collection.get();
    if (docs.some((snapshot) => JSON.stringify([snapshot.id, snapshot.data()]).includes(text))) {
      collectionNames.push(collection.id);
    }
  }
  return collectionNames.sort();
}

export async function getWattBalance(user) {
  return (await getDocument("users", user.id)).wattBalance;
}

/** Returns the amounts in ascending order. */
export async function getTransactionAmounts(user) {
  const transactions = await findDocuments("wattTransactions", { userId: user.id });
  return transactions.map(({ amount }) => amount).sort((left, right) => left - right);
}

export async function createTestUser({ isSuspended = false, ...overrides } = {}) {
  const user = buildUser(overrides);
  const { id, nickname, createdAt } = user;
  await Promise.all([
    writeDocuments("users", [user]),
    writeDocuments("accountFlags", [
      { id, nickname, isSuspended, hasRefundFlag: false, createdAt },
    ]),
    writeDocuments("nicknames", [{ id: getNicknameId(nickname), userId: id }]),
  ]);
  return user;
}

/** Writes the entry directly, so it earns no reward and counts towards no hashtag. */
export async function createTestEntry(author, overrides = {}) {
  const entry = buildEntry({ authorId: author.id, authorNickname: author.nickname, ...overrides });
  await writeDocuments("entries", [entry]);
  return entry;
}

export async function createTestMeditation(overrides = {}) {
  const meditation = buildMeditation(overrides);
  await writeDocuments("meditations", [meditation]);
  return meditation;
}

export async function createTestUserBlock(user, blockedUser) {
  const userBlock = {
    id: getUserBlockId(user.id, blockedUser.id),
    userId: user.id,
    blockedUserId: blockedUser.id,
    blockedNickname: blockedUser.nickname,
    createdAt: 0,
  };
  await writeDocuments("userBlocks", [userBlock]);
  return userBlock;
}
