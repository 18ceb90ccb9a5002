import { randomUUID } from "node:crypto";

import type { Comment, Entry, Meditation, Session, User } from "@bandi/domain";

const DEFAULT_DATE = "2027-01-01";
const DEFAULT_TIMESTAMP = Date.parse(`${DEFAULT_DATE}T03:00:00Z`);

export function buildUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    authId: id,
    nickname: `user_${id.slice(0, 8)}`,
    role: "member",
    interests: ["sleep"],
    reminderTime: null,
    mutedTerms: [],
    activityReadAt: 0,
    wattBalance: 0,
    dailyRewards: { date: "1970-01-01", counts: {} },
    dailyActions: { date: "1970-01-01", counts: {} },
    guidelinesAcceptedAt: DEFAULT_TIMESTAMP,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const createdAt = overrides.createdAt ?? DEFAULT_TIMESTAMP;
  return {
    id: randomUUID(),
    authorId: "author",
    authorNickname: "moss",
    body: "A quiet day.",
    emotion: "calm",
    hashtags: [],
    isLocked: false,
    status: "active",
    empathyCount: 0,
    commentCount: 0,
    revision: 1,
    localDate: DEFAULT_DATE,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildComment(entry: Entry, overrides: Partial<Comment> = {}): Comment {
  const authorId = overrides.authorId ?? "commenter";
  return {
    id: randomUUID(),
    entryId: entry.id,
    entryAuthorId: entry.authorId,
    isByEntryAuthor: authorId === entry.authorId,
    authorId,
    authorNickname: "paper_boat",
    body: "Thinking of you.",
    status: "active",
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildMeditation(overrides: Partial<Meditation> = {}): Meditation {
  return {
    id: randomUUID(),
    title: "A quiet hour",
    titleKo: "고요한 시간",
    kind: "daily",
    genre: null,
    topic: null,
    composerName: null,
    coverKey: "dawn",
    durationSec: 600,
    priceWatts: 0,
    isActive: true,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    userId: "author",
    meditationId: "meditation",
    startedAt: DEFAULT_TIMESTAMP,
    listenedSec: 600,
    completed: true,
    localDate: DEFAULT_DATE,
    ...overrides,
  };
}
