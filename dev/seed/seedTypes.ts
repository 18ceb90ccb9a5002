import type {
  CollectionName,
  Collections,
  Emotion,
  ReportReason,
  Role,
  Tombstone,
} from "@bandi/domain";

/** Relative to the time of seeding. `time` is `HH:mm` in the machine's time zone. */
export type RelativeTime = { minutesAgo: number } | { daysAgo: number; time: string };

export interface SeedReport {
  reporterId: string;
  reason: ReportReason;
}

export interface SeedComment {
  authorId: string;
  body: string;
  reports?: SeedReport[];
}

export interface SeedEntry {
  writtenAt: RelativeTime;
  emotion: Emotion;
  hashtags: string[];
  body: string;
  empathyCount?: number;
  comments?: SeedComment[];
  reports?: SeedReport[];
}

export interface SeedUser {
  /** The uid, and the local part of the e-mail address. */
  id: string;
  nickname: string;
  role?: Role;
  interests: string[];
  joinedDaysAgo: number;
  sharedEntries: SeedEntry[];
  lockedEntries?: SeedEntry[];
  sessions?: { meditationId: string; time: string; daysAgoList: number[] }[];
  unlocks?: { meditationId: string; unlockedAt: RelativeTime }[];
  refundedPurchase?: { paidAt: RelativeTime; refundedAt: RelativeTime };
}

/** The documents of the named collections. */
export type Documents<Name extends CollectionName> = {
  [Key in Name]: Exclude<Collections[Key], Tombstone>[];
};
