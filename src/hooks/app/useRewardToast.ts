import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { playHaptic } from "@/services/device/haptics";
import { useShowToast } from "@/ui/toast/ToastProvider";
import type { RewardReason } from "@bandi/domain";

export function useRewardToast(): (reason: RewardReason, earnedWatts: number) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useCallback(
    (reason, earnedWatts) => {
      if (earnedWatts > 0) {
        playHaptic();
        showToast(t(`watts.earned.${reason}`, { earnedWatts }));
      }
    },
    [showToast, t],
  );
}
