import type { DateRange, EntryFilter } from "@/lib/entryFilters";

/** The keys of the queries that more than one hook uses. A client holds the data of one user. */
export const QUERY_KEYS = {
  user: ["user"],
  blocks: ["blocks"],
  entryLists: ["entries"],
  entryList: (filter: EntryFilter) => ["entries", filter],
  singleEntries: ["entry"],
  entry: (entryId: string | null) => ["entry", entryId],
  comments: (entryId: string) => ["comments", entryId],
  meditations: ["meditations"],
  meditationAudio: (meditationId: string) => ["meditationAudio", meditationId],
  unlockedIds: ["unlockedIds"],
  sessionLists: ["sessions"],
  sessionList: (dateRange: DateRange) => ["sessions", dateRange],
  transactions: ["transactions"],
  moderation: ["moderation"],
} as const;
