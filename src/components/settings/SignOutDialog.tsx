import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/app/useServices";
import { selectOutboxItems } from "@/store/slices/outboxSlice";
import { useAppSelector } from "@/store/store";
import Notice from "@/ui/Notice";
import ConfirmDialog from "@/ui/overlay/ConfirmDialog";

export default function SignOutDialog(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const unsyncedCount = useAppSelector(selectOutboxItems).length;

  return (
    <ConfirmDialog
      title={t("settings.signOutTitle")}
      message={t("settings.signOutMessage")}
      confirmLabel={t("settings.signOut")}
      onConfirm={() => auth.signOut()}
    >
      {unsyncedCount > 0 && (
        <Notice isError message={t("settings.unsyncedWarning", { count: unsyncedCount })} />
      )}
    </ConfirmDialog>
  );
}
