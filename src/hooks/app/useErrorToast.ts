import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/i18n/errorMessages";
import { useShowToast } from "@/ui/toast/ToastProvider";

export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useCallback(
    (error) => {
      const message = getErrorMessage(error, t);
      if (message) {
        showToast(message);
      }
    },
    [showToast, t],
  );
}
