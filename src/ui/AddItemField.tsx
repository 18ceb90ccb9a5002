import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "./IconButton";
import TextField, { type TextFieldProps } from "./TextField";

/** A field that adds its text to a list, and keeps the keyboard open for the next item. */
export default function AddItemField({
  onAdd,
  ...fieldProps
}: TextFieldProps & { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={() => onAdd()}
      trailing={<IconButton icon="plus" label={t("common.add")} onPress={() => onAdd()} />}
      {...fieldProps}
    />
  );
}
