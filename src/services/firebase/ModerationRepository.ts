import { collection, doc, type Firestore, limit, query, where } from "firebase/firestore";
import uniqBy from "lodash/uniqBy";

import type { Cursor, Page } from "@/lib/paging";
import type { AccountFlags, HiddenTarget, Report } from "@bandi/domain";

import { fetchDocument, fetchDocuments, fetchPage } from "./documents";

/** Resolved items leave a queue, which then refills with the next ones. */
const QUEUE_SIZE = 100;
const MAX_FLAGGED_ACCOUNT_COUNT = 500;

export class ModerationRepository {
  constructor(private readonly firestore: Firestore) {}

  /** Self-harm concerns have their own query, so a backlog of other reports cannot displace them. */
  async fetchOpenReports(): Promise<Report[]> {
    const openQuery = query(collection(this.firestore, "reports"), where("status", "==", "open"));
    const urgentQuery = query(openQuery, where("reason", "==", "self_harm_concern"));
    const pages = await Promise.all(
      [urgentQuery, openQuery].map((reportQuery) =>
        fetchPage<Report>(reportQuery, { cursor: null, direction: "asc", pageSize: QUEUE_SIZE }),
      ),
    );
    return pages.flatMap((page) => page.items);
  }

  fetchHiddenTargetPage(cursor: Cursor | null): Promise<Page<HiddenTarget>> {
    return fetchPage(collection(this.firestore, "hiddenTargets"), { cursor });
  }

  fetchAccountFlags(userId: string): Promise<AccountFlags | null> {
    return fetchDocument(doc(this.firestore, "accountFlags", userId));
  }

  async fetchFlaggedAccounts(): Promise<AccountFlags[]> {
    const accountFlags = collection(this.firestore, "accountFlags");
    const accountLists = await Promise.all(
      ["hasRefundFlag", "isSuspended"].map((flag) =>
        fetchDocuments<AccountFlags>(
          query(accountFlags, where(flag, "==", true), limit(MAX_FLAGGED_ACCOUNT_COUNT)),
        ),
      ),
    );
    return uniqBy(accountLists.flat(), "id");
  }
}
