import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { EntryDraft } from "@/lib/entryDrafts";

export const NEW_ENTRY_DRAFT_KEY = "new";

export interface CommentDraft {
  /** Kept until the comment is confirmed, so that a retry cannot post it twice. */
  commentId: string;
  body: string;
}

interface DraftsState {
  /** By the id of the edited entry, or `NEW_ENTRY_DRAFT_KEY`. */
  entries: Record<string, EntryDraft>;
  /** By the id of the edited comment, or of the entry that gets a new comment. */
  comments: Record<string, CommentDraft>;
}

const initialState: DraftsState = { entries: {}, comments: {} };

const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    saveEntryDraft: (state, action: PayloadAction<{ draftKey: string; draft: EntryDraft }>) => {
      state.entries[action.payload.draftKey] = action.payload.draft;
    },
    clearEntryDraft: (state, action: PayloadAction<string>) => {
      delete state.entries[action.payload];
    },
    saveCommentDraft: (state, action: PayloadAction<{ draftKey: string; draft: CommentDraft }>) => {
      state.comments[action.payload.draftKey] = action.payload.draft;
    },
    clearCommentDraft: (state, action: PayloadAction<string>) => {
      delete state.comments[action.payload];
    },
  },
});

export const { saveEntryDraft, clearEntryDraft, saveCommentDraft, clearCommentDraft } =
  draftsSlice.actions;
export default draftsSlice.reducer;
