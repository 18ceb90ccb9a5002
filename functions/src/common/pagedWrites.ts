import type { Query, QueryDocumentSnapshot, Transaction } from "firebase-admin/firestore";

import { runTransaction } from "./runTransaction";

const PAGE_SIZE = 300;

type PageProcessor<Data> = (
  transaction: Transaction,
  snapshots: QueryDocumentSnapshot<Data>[],
) => Promise<void> | void;

/** Runs `processPage` in one transaction for each page of `query`, however many pages it has. */
export async function processQueryPages<Data>(
  query: Query<Data>,
  processPage: PageProcessor<Data>,
): Promise<void> {
  // Most of these queries match nothing, which one read establishes without a transaction.
  let hasNextPage = !(await query.select().limit(1).get()).empty;
  let pageQuery = query.limit(PAGE_SIZE);

  while (hasNextPage) {
    const snapshots = await runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery);
      await processPage(transaction, docs);
      return docs;
    });
    hasNextPage = snapshots.length === PAGE_SIZE;
    if (hasNextPage) {
      pageQuery = pageQuery.startAfter(snapshots.at(-1));
    }
  }
}

export function deleteQueryResults<Data>(query: Query<Data>): Promise<void> {
  return processQueryPages(query, (transaction, snapshots) => {
    snapshots.forEach(({ ref }) => transaction.delete(ref));
  });
}
