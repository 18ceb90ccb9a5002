import {
  collection,
  doc,
  type Firestore,
  type Query,
  query,
  type QueryConstraint,
  updateDoc,
  where,
} from "firebase/firestore";

import type { Cursor, Page } from "@/lib/paging";
import type { Comment } from "@bandi/domain";

import type { Unsubscribe } from "../Services";
import {
  createPageQuery,
  fetchDocument,
  fetchDocuments,
  fetchPage,
  subscribeToDocuments,
} from "./documents";
import { sendRequest } from "./sendRequest";

/** More than one, because the newest may be muted or from a blocked user. */
const LATEST_ACTIVITY_COUNT = 3;

export class CommentRepository {
  constructor(private readonly firestore: Firestore) {}

  /** The first page also has the hidden comments of `userId`, which only their author sees. */
  async fetchCommentPage(
    entryId: string,
    userId: string,
    cursor: Cursor | null,
  ): Promise<Page<Comment>> {
    const onEntry = where("entryId", "==", entryId);
    const hiddenQuery = this.createQuery("hidden", onEntry, where("authorId", "==", userId));
    const [page, hiddenComments] = await Promise.all([
      fetchPage<Comment>(this.createQuery("active", onEntry), { cursor, direction: "asc" }),
      cursor ? [] : fetchDocuments<Comment>(hiddenQuery),
    ]);
    return { ...page, items: [...page.items, ...hiddenComments] };
  }

  fetchComment(commentId: string): Promise<Comment | null> {
    return fetchDocument(doc(this.firestore, "comments", commentId));
  }

  updateCommentBody(commentId: string, body: string): Promise<void> {
    return sendRequest(() => updateDoc(doc(this.firestore, "comments", commentId), { body }));
  }

  fetchActivityPage(userId: string, cursor: Cursor | null): Promise<Page<Comment>> {
    return fetchPage(this.createActivityQuery(userId), { cursor });
  }

  subscribeToLatestActivity(userId: string, listener: (comments: Comment[]) => void): Unsubscribe {
    const pageOptions = { cursor: null, pageSize: LATEST_ACTIVITY_COUNT };
    return subscribeToDocuments(
      createPageQuery(this.createActivityQuery(userId), pageOptions),
      listener,
    );
  }

  private createQuery(status: Comment["status"], ...constraints: QueryConstraint[]): Query {
    return query(
      collection(this.firestore, "comments"),
      where("status", "==", status),
      ...constraints,
    );
  }

  private createActivityQuery(userId: string): Query {
    return this.createQuery(
      "active",
      where("entryAuthorId", "==", userId),
      where("isByEntryAuthor", "==", false),
    );
  }
}
