import type { CollectionName, Collections } from "@bandi/domain";

import { firestore } from "./adminApp";
import type { Documents } from "./seedTypes";

export async function readDocuments<Name extends CollectionName>(
  collectionName: Name,
): Promise<Collections[Name][]> {
  const snapshot = await firestore.collection(collectionName).get();
  return snapshot.docs.map((document) => document.data() as Collections[Name]);
}

/** Creates or overwrites all of `documentsByCollection` in one atomic batch. */
export async function writeDocuments(
  documentsByCollection: Partial<Documents<CollectionName>>,
): Promise<void> {
  const batch = firestore.batch();
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    for (const document of documents) {
      batch.set(firestore.collection(collectionName).doc(document.id), document);
    }
  }
  await batch.commit();
}
