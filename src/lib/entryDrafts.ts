import isEqual from "lodash/isEqual";

import {
  type Emotion,
  type Entry,
  type EntryContent,
  entryContentSchema,
  type LocalDate,
} from "@bandi/domain";

import { type HashtagListValues, includeHashtagInput } from "./hashtagLists";

/** The Composer's fields exactly as typed. */
export interface EntryDraft extends HashtagListValues {
  emotion: Emotion | null;
  body: string;
  isLocked: boolean;
  /** Set when a new entry is written for an earlier day. */
  earlierDate: LocalDate | null;
  /** The revision of the entry that is being edited, or 0 for a new entry. */
  baseRevision: number;
}

export const entryDraftSchema = includeHashtagInput<EntryDraft, EntryContent>(entryContentSchema);

export function createDraft(entry: Entry | null): EntryDraft {
  return {
    emotion: entry?.emotion ?? null,
    body: entry?.body ?? "",
    hashtags: entry?.hashtags ?? [],
    hashtagInput: "",
    isLocked: entry?.isLocked ?? true,
    earlierDate: null,
    baseRevision: entry?.revision ?? 0,
  };
}

/** A new entry without any text is not worth restoring, and the next one must start locked. */
export function hasUnsavedChanges(draft: EntryDraft, entry: Entry | null): boolean {
  if (entry) {
    return !isEqual(draft, createDraft(entry));
  }
  return draft.body !== "" || draft.hashtagInput !== "" || draft.hashtags.length > 0;
}
