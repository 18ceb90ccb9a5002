import type { Entry, EntryContent, User } from "@bandi/domain";

import { getServerTime } from "../common/clock";

type NewEntryFields = EntryContent & Pick<Entry, "id" | "revision" | "localDate" | "createdAt">;

export function buildNewEntry(author: User, fields: NewEntryFields): Entry {
  // Capped, or a wrong clock would pin the entry to the top of the feeds.
  const createdAt = Math.min(fields.createdAt, getServerTime());
  return {
    id: fields.id,
    authorId: author.id,
    authorNickname: author.nickname,
    body: fields.body,
    emotion: fields.emotion,
    hashtags: fields.hashtags,
    isLocked: fields.isLocked,
    status: "active",
    empathyCount: 0,
    commentCount: 0,
    revision: fields.revision,
    localDate: fields.localDate,
    createdAt,
    updatedAt: createdAt,
  };
}
