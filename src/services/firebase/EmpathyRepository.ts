import DataLoader from "dataloader";
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  query,
  setDoc,
  where,
} from "firebase/firestore";
import memoize from "lodash/memoize";

import { type Empathy, getEmpathyId } from "@bandi/domain";

import { MAX_DISJUNCTION_COUNT } from "./constraints";
import { fetchDocuments } from "./documents";
import { sendRequest } from "./sendRequest";

export class EmpathyRepository {
  private readonly getLoader = memoize(
    (userId: string) =>
      new DataLoader((entryIds: readonly string[]) => this.fetchBatch(userId, entryIds), {
        cache: false,
        maxBatchSize: MAX_DISJUNCTION_COUNT,
      }),
  );

  constructor(private readonly firestore: Firestore) {}

  /** Calls made in the same tick share one query, which reads only the empathies that exist. */
  fetchHasEmpathy(userId: string, entryId: string): Promise<boolean> {
    return this.getLoader(userId).load(entryId);
  }

  setHasEmpathy(userId: string, entryId: string, hasEmpathy: boolean): Promise<void> {
    const empathy: Empathy = {
      id: getEmpathyId(entryId, userId),
      entryId,
      userId,
      createdAt: Date.now(),
    };
    const reference = doc(this.firestore, "empathies", empathy.id);
    return sendRequest(() => (hasEmpathy ? setDoc(reference, empathy) : deleteDoc(reference)));
  }

  private async fetchBatch(userId: string, entryIds: readonly string[]): Promise<boolean[]> {
    const empathies = await fetchDocuments<Empathy>(
      query(
        collection(this.firestore, "empathies"),
        where("userId", "==", userId),
        where("entryId", "in", entryIds),
      ),
    );
    return entryIds.map((entryId) => empathies.some((empathy) => empathy.entryId === entryId));
  }
}
