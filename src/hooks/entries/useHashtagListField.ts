import without from "lodash/without";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ZodType } from "zod";

import { getValidationMessage } from "@/i18n/errorMessages";
import { collectHashtags, type HashtagListValues } from "@/lib/hashtagLists";

export interface HashtagListField {
  hashtags: string[];
  input: string;
  errorMessage: string | undefined;
  setInput: (input: string) => void;
  confirmInput: () => void;
  addHashtag: (hashtag: string) => void;
  removeHashtag: (hashtag: string) => void;
}

/** Edits the `HashtagListValues` of the enclosing form. Input that `schema` refuses is kept. */
export function useHashtagListField(schema: ZodType<string[]>): HashtagListField {
  const { t } = useTranslation();
  const { setError, clearErrors } = useFormContext<HashtagListValues>();
  const { field: listField, fieldState } = useController<HashtagListValues, "hashtags">({
    name: "hashtags",
  });
  const { field: inputField } = useController<HashtagListValues, "hashtagInput">({
    name: "hashtagInput",
  });
  const hashtags = listField.value;

  function storeIfValid(candidates: string[]): boolean {
    const result = schema.safeParse(candidates);
    if (result.success) {
      clearErrors("hashtags");
      listField.onChange(result.data);
    } else {
      setError("hashtags", { message: result.error.issues[0]?.message });
    }
    return result.success;
  }

  function setInput(input: string): void {
    clearErrors("hashtags");
    inputField.onChange(input);
  }

  return {
    hashtags,
    input: inputField.value,
    errorMessage: getValidationMessage(fieldState.error?.message, t),
    setInput,
    confirmInput: () => {
      if (storeIfValid(collectHashtags({ hashtags, hashtagInput: inputField.value }))) {
        setInput("");
      }
    },
    addHashtag: (hashtag) => storeIfValid([...hashtags, hashtag]),
    removeHashtag: (hashtag) => {
      clearErrors("hashtags");
      listField.onChange(without(hashtags, hashtag));
    },
  };
}
