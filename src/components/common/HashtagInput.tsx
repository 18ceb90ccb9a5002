import type { ReactNode } from "react";

import type { HashtagListField } from "@/hooks/entries/useHashtagListField";
import AddItemField from "@/ui/AddItemField";

interface Props {
  label: string;
  field: HashtagListField;
  autoFocus?: boolean;
}

export default function HashtagInput({ field, ...fieldProps }: Props): ReactNode {
  return (
    <AddItemField
      {...fieldProps}
      icon="pound"
      value={field.input}
      errorMessage={field.errorMessage}
      onChangeText={field.setInput}
      onAdd={field.confirmInput}
    />
  );
}
