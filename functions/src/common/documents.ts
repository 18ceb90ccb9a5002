import type { CollectionReference, DocumentReference, Transaction } from "firebase-admin/firestore";

import type { CollectionName, Collections } from "@bandi/domain";

import { firestore } from "./firebase";

export function getCollection<Name extends CollectionName>(
  name: Name,
): CollectionReference<Collections[Name]> {
  return firestore.collection(name) as CollectionReference<Collections[Name]>;
}

export function getRef<Name extends CollectionName>(
  name: Name,
  id: string,
): DocumentReference<Collections[Name]> {
  return getCollection(name).doc(id);
}

type DocumentsOf<Refs> = {
  [Index in keyof Refs]: Refs[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

/** Reads all `refs` in one round trip. A missing document is `undefined`. */
export async function readDocuments<Refs extends DocumentReference[]>(
  transaction: Transaction,
  refs: [...Refs],
): Promise<DocumentsOf<Refs>> {
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  return snapshots.map((snapshot) => snapshot.data()) as DocumentsOf<Refs>;
}
