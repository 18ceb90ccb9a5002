import {
  collection,
  doc,
  type Firestore,
  getCountFromServer,
  limit,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  where,
} from "firebase/firestore";
import chunk from "lodash/chunk";

import type { EntryFilter, FeedFilter } from "@/lib/entryFilters";
import { type EntryPage, mergeChunkPages } from "@/lib/entryPages";
import { compareNewestFirst, createPage, type Cursor, PAGE_SIZE } from "@/lib/paging";
import type { Entry, Hashtag } from "@bandi/domain";

import type { Unsubscribe } from "../Services";
import { MAX_DISJUNCTION_COUNT, restrictToDateRange } from "./constraints";
import {
  createPageQuery,
  fetchDocument,
  fetchDocuments,
  fetchPage,
  subscribeToDocument,
  subscribeToDocuments,
} from "./documents";
import { sendRequest } from "./sendRequest";

const WHOLE_DIARY_PAGE_SIZE = 500;
const POPULAR_HASHTAG_COUNT = 12;

export class EntryRepository {
  constructor(private readonly firestore: Firestore) {}

  async fetchEntryPage(filter: EntryFilter, cursor: Cursor | null): Promise<EntryPage> {
    if (filter.scope === "feed") {
      const pagePromises = this.createFeedQueries(filter).map((feedQuery) =>
        fetchPage<Entry>(feedQuery, { cursor }),
      );
      return mergeChunkPages(await Promise.all(pagePromises));
    }

    const diaryQuery = this.createQuery(where("authorId", "==", filter.authorId));
    switch (filter.scope) {
      case "profile":
        return fetchPage(query(diaryQuery, where("isLocked", "==", filter.isLocked)), { cursor });
      case "wholeDiary":
        return fetchPage(diaryQuery, { cursor, pageSize: WHOLE_DIARY_PAGE_SIZE });
      case "dateRange": {
        const entries = await fetchDocuments<Entry>(restrictToDateRange(diaryQuery, filter));
        return { items: entries.sort(compareNewestFirst), nextCursor: null };
      }
    }
  }

  /** The queries equal those of the first page, so the SDK serves both from one set of reads. */
  subscribeToFirstFeedPage(filter: FeedFilter, listener: (page: EntryPage) => void): Unsubscribe {
    const feedQueries = this.createFeedQueries(filter);
    const chunkPages = new Map<Query, EntryPage>();
    const subscriptions = feedQueries.map((feedQuery) =>
      subscribeToDocuments<Entry>(createPageQuery(feedQuery, { cursor: null }), (entries) => {
        chunkPages.set(feedQuery, createPage(entries, PAGE_SIZE));
        if (chunkPages.size === feedQueries.length) {
          listener(mergeChunkPages([...chunkPages.values()]));
        }
      }),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  fetchEntry(entryId: string): Promise<Entry | null> {
    return fetchDocument(doc(this.firestore, "entries", entryId));
  }

  /** `listener` gets null when the entry is deleted, or is no longer readable. */
  subscribeToEntry(entryId: string, listener: (entry: Entry | null) => void): Unsubscribe {
    return subscribeToDocument(doc(this.firestore, "entries", entryId), listener, () =>
      listener(null),
    );
  }

  async countEntries(authorId: string): Promise<number> {
    const diaryQuery = this.createQuery(
      where("authorId", "==", authorId),
      orderBy("createdAt", "desc"),
    );
    const snapshot = await sendRequest(() => getCountFromServer(diaryQuery));
    return snapshot.data().count;
  }

  async fetchPopularHashtags(): Promise<string[]> {
    const hashtags = await fetchDocuments<Hashtag>(
      query(
        collection(this.firestore, "hashtags"),
        orderBy("postCount", "desc"),
        limit(POPULAR_HASHTAG_COUNT),
      ),
    );
    return hashtags.map(({ name }) => name);
  }

  private createQuery(...constraints: QueryConstraint[]): Query {
    return query(collection(this.firestore, "entries"), ...constraints);
  }

  private createFeedQueries({ hashtags }: FeedFilter): Query[] {
    const feedQuery = this.createQuery(
      where("isLocked", "==", false),
      where("status", "==", "active"),
    );
    if (!hashtags) {
      return [feedQuery];
    }
    return chunk(hashtags, MAX_DISJUNCTION_COUNT).map((hashtagChunk) =>
      query(feedQuery, where("hashtags", "array-contains-any", hashtagChunk)),
    );
  }
}
