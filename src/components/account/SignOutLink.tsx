import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useServices } from "@/hooks/app/useServices";
import Button from "@/ui/Button";

export default function SignOutLink(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const showError = useErrorToast();

  return (
    <Button
      isCompact
      variant="text"
      label={t("settings.signOut")}
      onPress={() => auth.signOut().catch(showError)}
    />
  );
}
