import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePlaybackState } from "@/hooks/player/usePlayback";
import { useTodaysRewards } from "@/hooks/watts/useWallet";
import { joinDetails } from "@/i18n/localizedContent";
import { selectSessionReward } from "@/store/slices/playerSlice";
import { useAppSelector } from "@/store/store";
import Badge from "@/ui/Badge";
import Text from "@/ui/Text";
import { getRewardAmount } from "@bandi/domain";

export default function SessionStatus({ details }: { details: string }): ReactNode {
  const { t } = useTranslation();
  const outcome = usePlaybackState("sessionOutcome");
  const earnedWatts = useAppSelector(selectSessionReward);
  const rewardAmount = getRewardAmount(useTodaysRewards(), "meditation");

  if (outcome === "completed") {
    const result =
      earnedWatts === undefined
        ? t("entry.waitingToSync")
        : earnedWatts > 0 && t("player.earned", { earnedWatts });
    return (
      <Badge variant="tertiary" icon="check" label={joinDetails(t("player.completed"), result)} />
    );
  }
  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {outcome === "too-short"
        ? t("refusals.session-too-short")
        : joinDetails(details, rewardAmount > 0 && t("player.finishToEarn", { rewardAmount }))}
    </Text>
  );
}
