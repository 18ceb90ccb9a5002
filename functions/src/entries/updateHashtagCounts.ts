import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { getHashtagId } from "@bandi/domain";

import { getRef, readDocuments } from "../common/documents";

interface HashtagChanges {
  addedNames: string[];
  /** A name occurs once for each entry that no longer counts towards it. */
  removedNames: string[];
}

/**
 * A hashtag's document is deleted with its last public entry, so that no name outlives a lock.
 * That takes a read, so this function must precede every other write of `transaction`.
 */
export async function updateHashtagCounts(
  transaction: Transaction,
  { addedNames, removedNames }: HashtagChanges,
): Promise<void> {
  const removedHashtags = await readDocuments(
    transaction,
    [...new Set(removedNames)].map((name) => getRef("hashtags", getHashtagId(name))),
  );

  for (const hashtag of removedHashtags.filter((document) => document !== undefined)) {
    const removedCount = removedNames.filter((name) => name === hashtag.name).length;
    const postCount = hashtag.postCount - removedCount;
    if (postCount > 0) {
      transaction.update(getRef("hashtags", hashtag.id), { postCount });
    } else {
      transaction.delete(getRef("hashtags", hashtag.id));
    }
  }

  for (const name of addedNames) {
    const id = getHashtagId(name);
    const hashtag = { id, name, postCount: FieldValue.increment(1) };
    transaction.set(getRef("hashtags", id), hashtag, { merge: true });
  }
}
