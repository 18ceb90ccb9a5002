import {
  documentId,
  type DocumentReference,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type OrderByDirection,
  type Query,
  query,
  type QuerySnapshot,
  type DocumentSnapshot,
  startAfter,
} from "firebase/firestore";
import noop from "lodash/noop";

import { isRefusal } from "@/lib/errors";
import { createPage, type Cursor, type Page, PAGE_SIZE } from "@/lib/paging";

import type { Unsubscribe } from "../Services";
import { sendRequest } from "./sendRequest";

// Offline, the SDK answers from its empty memory cache, which would replace the app's stored data.
// So every read here uses a `FromServer` function, and every listener skips cached snapshots.

export interface PageOptions {
  cursor: Cursor | null;
  direction?: OrderByDirection;
  pageSize?: number;
}

function getDocuments<Document>(snapshot: QuerySnapshot): Document[] {
  return snapshot.docs.map((document) => document.data() as Document);
}

function getDocument<Document>(snapshot: DocumentSnapshot): Document | null {
  const data = snapshot.data();
  return data && data.status !== "deleted" ? (data as Document) : null;
}

/** Null where the document is missing, is a tombstone, or may not be read. */
export async function fetchDocument<Document>(
  reference: DocumentReference,
): Promise<Document | null> {
  try {
    return getDocument(await sendRequest(() => getDocFromServer(reference)));
  } catch (error) {
    if (isRefusal(error, "permission-denied")) {
      return null;
    }
    throw error;
  }
}

export async function fetchDocuments<Document>(documentQuery: Query): Promise<Document[]> {
  return getDocuments(await sendRequest(() => getDocsFromServer(documentQuery)));
}

export function createPageQuery(
  baseQuery: Query,
  { cursor, direction = "desc", pageSize = PAGE_SIZE }: PageOptions,
): Query {
  const orderedQuery = query(
    baseQuery,
    orderBy("createdAt", direction),
    orderBy(documentId(), direction),
    limit(pageSize),
  );
  return cursor ? query(orderedQuery, startAfter(cursor.createdAt, cursor.id)) : orderedQuery;
}

export async function fetchPage<Document extends Cursor>(
  baseQuery: Query,
  options: PageOptions,
): Promise<Page<Document>> {
  const documents = await fetchDocuments<Document>(createPageQuery(baseQuery, options));
  return createPage(documents, options.pageSize ?? PAGE_SIZE);
}

export function subscribeToDocument<Document>(
  reference: DocumentReference,
  listener: (document: Document | null) => void,
  onPermissionDenied: () => void = noop,
): Unsubscribe {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    {
      next: (snapshot) => {
        if (!snapshot.metadata.fromCache) {
          listener(getDocument(snapshot));
        }
      },
      error: (error) => {
        if (error.code === "permission-denied") {
          onPermissionDenied();
        }
      },
    },
  );
}

export function subscribeToDocuments<Document>(
  documentQuery: Query,
  listener: (documents: Document[]) => void,
): Unsubscribe {
  return onSnapshot(
    documentQuery,
    { includeMetadataChanges: true },
    {
      next: (snapshot) => {
        if (!snapshot.metadata.fromCache) {
          listener(getDocuments(snapshot));
        }
      },
      // The fetch of the same query reports the error to the user.
      error: noop,
    },
  );
}
