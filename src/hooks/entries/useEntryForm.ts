import { onlineManager, useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/i18n/errorMessages";
import {
  createDraft,
  type EntryDraft,
  entryDraftSchema,
  hasUnsavedChanges,
} from "@/lib/entryDrafts";
import { createFormResolver } from "@/lib/formResolver";
import { clearEntryDraft, saveEntryDraft } from "@/store/slices/draftsSlice";
import { setSuggestionEmotion } from "@/store/slices/playerSlice";
import { useAppStore } from "@/store/store";
import { useShowToast } from "@/ui/toast/ToastProvider";
import type { Entry, EntryContent } from "@bandi/domain";

import { useEntryActions } from "./useEntryActions";
import { useErrorToast } from "../app/useErrorToast";

export interface EntryFormOptions {
  draftKey: string;
  /** Null for a new entry, and for one that was deleted during the edit: its text is saved anew. */
  entry: Entry | null;
  /** Applied over the restored draft. */
  preset?: Partial<Pick<EntryDraft, "emotion" | "earlierDate">>;
}

interface EntryForm {
  form: UseFormReturn<EntryDraft, unknown, EntryContent>;
  saveEntry: (onSaved: () => void) => Promise<void>;
  isSaving: boolean;
  /** True where the entry was edited or locked after this draft began. */
  hasEntryChanged: boolean;
  isDraftRestored: boolean;
  discardDraft: () => void;
}

export function useEntryForm({ draftKey, entry, preset }: EntryFormOptions): EntryForm {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useShowToast();
  const showError = useErrorToast();
  const { createEntry, updateEntry } = useEntryActions();
  const [storedDraft] = useState(store.getState().drafts.entries[draftKey]);
  const [initialDraft] = useState({ ...(storedDraft ?? createDraft(entry)), ...preset });
  const form = useForm({
    defaultValues: initialDraft,
    resolver: createFormResolver(entryDraftSchema),
  });

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: async (content: EntryContent) => {
      const { baseRevision, earlierDate } = form.getValues();
      if (entry) {
        await updateEntry(entry.id, baseRevision, content);
      } else {
        await createEntry(content, earlierDate);
        store.dispatch(setSuggestionEmotion(earlierDate ? null : content.emotion));
      }
      store.dispatch(clearEntryDraft(draftKey));
    },
    onSuccess: () =>
      showToast(onlineManager.isOnline() ? t("common.saved") : t("composer.savedOffline")),
    onError: (error) => showToast(t("composer.saveFailed", { cause: getErrorMessage(error, t) })),
  });
  const isSaving = isPending || isSuccess;

  useEffect(() => {
    if (isSaving) {
      return;
    }
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // A copy, because the store freezes its state and the form mutates its values.
        const draft = { ...values, hashtags: [...values.hashtags] };
        store.dispatch(
          hasUnsavedChanges(draft, entry)
            ? saveEntryDraft({ draftKey, draft })
            : clearEntryDraft(draftKey),
        );
      },
    });
  }, [form, store, draftKey, entry, isSaving]);

  // A draft that predates a lock must not publish the entry again.
  useEffect(() => {
    if (entry && !isSaving && entry.revision > form.getValues("baseRevision")) {
      form.setValue("isLocked", form.getValues("isLocked") || entry.isLocked);
      form.setValue("baseRevision", entry.revision);
    }
  }, [form, entry, isSaving]);

  function saveEntry(onSaved: () => void): Promise<void> {
    const submitForm = form.handleSubmit(
      (content) => mutate(content, { onSuccess: onSaved }),
      // The invalid field may be scrolled out of view.
      () => showError(entryDraftSchema.safeParse(form.getValues()).error),
    );
    return submitForm();
  }

  return {
    form,
    saveEntry,
    isSaving,
    hasEntryChanged: entry !== null && !isSaving && entry.revision > initialDraft.baseRevision,
    isDraftRestored: storedDraft !== undefined,
    discardDraft: () => store.dispatch(clearEntryDraft(draftKey)),
  };
}
