import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getValidationMessage } from "@/i18n/errorMessages";

import TextField, { type TextFieldProps } from "./TextField";

/** A `TextField` bound to the field `name` of the enclosing `FormProvider`. */
export default function FormTextField({
  name,
  ...fieldProps
}: TextFieldProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={getValidationMessage(fieldState.error?.message, t) ?? fieldProps.errorMessage}
    />
  );
}
