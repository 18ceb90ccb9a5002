import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDocFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import type { Cursor, Page } from "@/lib/paging";
import {
  getNicknameId,
  type NicknameReservation,
  type User,
  type UserBlock,
  type UserPreferences,
  type WattTransaction,
} from "@bandi/domain";

import type { Unsubscribe } from "../Services";
import { fetchDocument, fetchDocuments, fetchPage, subscribeToDocument } from "./documents";
import { sendRequest } from "./sendRequest";

export class UserRepository {
  constructor(private readonly firestore: Firestore) {}

  /** Null only where the server confirms that the document is missing. A denied read rejects. */
  async fetchUser(userId: string): Promise<User | null> {
    const snapshot = await sendRequest(() =>
      getDocFromServer(doc(this.firestore, "users", userId)),
    );
    return snapshot.exists() ? (snapshot.data() as User) : null;
  }

  subscribeToUser(userId: string, listener: (user: User | null) => void): Unsubscribe {
    return subscribeToDocument(doc(this.firestore, "users", userId), listener);
  }

  updatePreferences(userId: string, preferences: Partial<UserPreferences>): Promise<void> {
    return sendRequest(() => updateDoc(doc(this.firestore, "users", userId), preferences));
  }

  fetchNicknameReservation(nickname: string): Promise<NicknameReservation | null> {
    return fetchDocument(doc(this.firestore, "nicknames", getNicknameId(nickname)));
  }

  fetchBlocks(userId: string): Promise<UserBlock[]> {
    return fetchDocuments(
      query(collection(this.firestore, "userBlocks"), where("userId", "==", userId)),
    );
  }

  createBlock(block: UserBlock): Promise<void> {
    return sendRequest(() => setDoc(doc(this.firestore, "userBlocks", block.id), block));
  }

  deleteBlock(blockId: string): Promise<void> {
    return sendRequest(() => deleteDoc(doc(this.firestore, "userBlocks", blockId)));
  }

  fetchTransactionPage(userId: string, cursor: Cursor | null): Promise<Page<WattTransaction>> {
    const transactions = collection(this.firestore, "wattTransactions");
    return fetchPage(query(transactions, where("userId", "==", userId)), { cursor });
  }
}
