import { type Entry, isEntryPublic, type LocalDate } from "@bandi/domain";

/** Both dates are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface FeedFilter {
  scope: "feed";
  /** Null matches every shared entry. */
  hashtags: string[] | null;
}

/** Describes a list of entries once, for its Firestore query, its cache key and its local updates. */
export type EntryFilter =
  | FeedFilter
  | { scope: "profile"; authorId: string; isLocked: boolean }
  | ({ scope: "dateRange"; authorId: string } & DateRange)
  | { scope: "wholeDiary"; authorId: string };

export function matchesEntryFilter(entry: Entry, filter: EntryFilter): boolean {
  if (filter.scope === "feed") {
    const hasHashtag = filter.hashtags?.some((hashtag) => entry.hashtags.includes(hashtag)) ?? true;
    return isEntryPublic(entry) && hasHashtag;
  }
  if (entry.authorId !== filter.authorId) {
    return false;
  }
  switch (filter.scope) {
    case "profile":
      return entry.isLocked === filter.isLocked;
    case "dateRange":
      return entry.localDate >= filter.startDate && entry.localDate <= filter.endDate;
    case "wholeDiary":
      return true;
  }
}
