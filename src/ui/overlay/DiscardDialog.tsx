import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "./ConfirmDialog";

export default function DiscardDialog({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      isDestructive
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      onConfirm={async () => onDiscard()}
    />
  );
}
