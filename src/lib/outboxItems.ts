import type { Entry, EntryContent, RequestOf, Session } from "@bandi/domain";

import { type EntryFilter, matchesEntryFilter } from "./entryFilters";
import type { RefusalError } from "./errors";
import { compareNewestFirst } from "./paging";

export interface EntryOutboxItem {
  /** The id of the entry. An item replaces an earlier one with the same id. */
  id: string;
  type: "createEntry";
  request: RequestOf<"createEntry">;
  /** Set after a refusal. The item is then skipped until the user edits or retries it. */
  refusalReason?: RefusalError["reason"];
}

export type OutboxItem =
  | EntryOutboxItem
  | { id: string; type: "deleteEntry"; request: RequestOf<"deleteEntry"> }
  | { id: string; type: "completeSession"; request: RequestOf<"completeSession"> };

/** After these refusals the server will never accept the text under its current id. */
const ID_REFUSAL_REASONS = ["not-found", "id-conflict", "stale-revision"];

export function createEntryItem(request: RequestOf<"createEntry">): EntryOutboxItem {
  return { id: request.entryId, type: "createEntry", request };
}

/** Raises the revision, so the change applies even if the server has stored an earlier attempt. */
export function reviseEntryItem(
  item: EntryOutboxItem,
  changes: Partial<EntryContent>,
  createId: () => string,
): EntryOutboxItem {
  const needsNewId = ID_REFUSAL_REASONS.some((reason) => reason === item.refusalReason);
  const identity = needsNewId
    ? { entryId: createId(), revision: 1 }
    : { revision: item.request.revision + 1 };
  return createEntryItem({ ...item.request, ...changes, ...identity });
}

export function getQueuedEntry({ request }: EntryOutboxItem, authorNickname: string): Entry {
  const { body, emotion, hashtags, isLocked, revision, localDate, createdAt } = request;
  return {
    id: request.entryId,
    authorId: request.userId,
    authorNickname,
    body,
    emotion,
    hashtags,
    isLocked,
    revision,
    localDate,
    createdAt,
    updatedAt: createdAt,
    status: "active",
    empathyCount: 0,
    commentCount: 0,
  };
}

export function getQueuedSessions(items: OutboxItem[]): Session[] {
  return items
    .filter((item) => item.type === "completeSession")
    .map(({ id, request: { userId, meditationId, startedAt, listenedSec, localDate } }) => ({
      id,
      userId,
      meditationId,
      startedAt,
      listenedSec,
      localDate,
      completed: true,
    }));
}

interface OutboxView {
  items: OutboxItem[];
  filter: EntryFilter;
  authorNickname: string;
}

/** The list as it will be once the outbox is sent. */
export function applyOutbox(
  entries: Entry[],
  { items, filter, authorNickname }: OutboxView,
): Entry[] {
  const queuedIds = new Set(items.map(({ id }) => id));
  const queuedEntries = items
    .filter((item) => item.type === "createEntry")
    .map((item) => getQueuedEntry(item, authorNickname))
    .filter((entry) => matchesEntryFilter(entry, filter));
  return [...queuedEntries, ...entries.filter(({ id }) => !queuedIds.has(id))].sort(
    compareNewestFirst,
  );
}
