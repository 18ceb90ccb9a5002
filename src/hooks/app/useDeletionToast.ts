import { useTranslation } from "react-i18next";

import { useShowToast } from "@/ui/toast/ToastProvider";

export function useDeletionToast(): (response: { reversedWatts: number }) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return ({ reversedWatts }) =>
    showToast(reversedWatts > 0 ? t("watts.reversed", { reversedWatts }) : t("common.deleted"));
}
