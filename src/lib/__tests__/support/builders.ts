import { randomUUID } from "node:crypto";

import times from "lodash/times";

import { buildEntry } from "../../../../dev/documentBuilders";
import { createDraft } from "../../entryDrafts";
import { createEntryItem } from "../../outboxItems";

/** The longest Hangul text, which takes 9,000 bytes. */
export const LONGEST_BODY = "가".repeat(3000);

const DATES = { localDate: "2027-01-01", timeZone: "Asia/Seoul" };

export function buildDraft(overrides = {}) {
  return { ...createDraft(null), emotion: "calm", body: "Half a thought", ...overrides };
}

export function buildEntryItem(overrides = {}) {
  return createEntryItem({
    userId: "mina",
    entryId: randomUUID(),
    revision: 1,
    body: "Written offline.",
    emotion: "calm",
    hashtags: [],
    isLocked: true,
    createdAt: 1000,
    ...DATES,
    ...overrides,
  });
}

export function buildDeletionItem(entryId) {
  return { id: entryId, type: "deleteEntry", request: { entryId, timeZone: DATES.timeZone } };
}

export function buildSessionItem(sessionId) {
  const session = { userId: "mina", meditationId: "body-scan", startedAt: 1000, listenedSec: 540 };
  return { id: sessionId, type: "completeSession", request: { sessionId, ...session, ...DATES } };
}

/** The data of a paged query. With `LONGEST_BODY`, a page takes about 186 KB. */
export function buildPagedData(pageCount, body = "A quiet day.") {
  return {
    pages: times(pageCount, () => ({
      items: times(20, () => buildEntry({ body })),
      nextCursor: null,
    })),
    pageParams: times(pageCount),
  };
}

export function getIds(documents) {
  return documents.map(({ id }) => id);
}
