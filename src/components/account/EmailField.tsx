import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import FormTextField from "@/ui/FormTextField";
import type { TextFieldProps } from "@/ui/TextField";

export default function EmailField(props: Omit<TextFieldProps, "label">): ReactNode {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="email"
      label={t("welcome.email")}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
