import { firestore } from "../../dev/seed/adminApp";

export async function readDocument(collectionName, id) {
  const snapshot = await firestore.collection(collectionName).doc(id).get();
  return snapshot.data();
}

export async function updateDocument(collectionName, id, changes) {
  await firestore.collection(collectionName).doc(id).update(changes);
}

export async function deleteDocument(collectionName, id) {
  await firestore.collection(collectionName).doc(id).delete();
}

/** The documents whose `field` equals `value`, oldest first. */
export async function findDocuments(collectionName, field, value) {
  const snapshot = await firestore.collection(collectionName).where(field, "==", value).get();
  return snapshot.docs
    .map((document) => document.data())
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function readEntries(author) {
  return findDocuments("entries", "authorId", author.id);
}

export function readComments(author) {
  return findDocuments("comments", "authorId", author.id);
}

export function readSessions(user) {
  return findDocuments("sessions", "userId", user.id);
}

export function readTransactions(user) {
  return findDocuments("wattTransactions", "userId", user.id);
}

/** For tests with many entries: the emulator scans the whole collection for each query. */
export async function deleteEntries(author) {
  const snapshot = await firestore
    .collection("entries")
    .where("authorId", "==", author.id)
    .select()
    .get();
  const batch = firestore.batch();
  snapshot.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
}
