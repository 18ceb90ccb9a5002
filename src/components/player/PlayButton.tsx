import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePlaybackState, useTogglePlayback } from "@/hooks/player/usePlayback";
import IconButton from "@/ui/IconButton";

const APPEARANCE_BY_STATUS = {
  loading: { icon: "play", labelKey: "common.loading" },
  paused: { icon: "play", labelKey: "player.play" },
  playing: { icon: "pause", labelKey: "player.pause" },
  ended: { icon: "replay", labelKey: "player.playAgain" },
  error: { icon: "refresh", labelKey: "common.retry" },
} as const;

export default function PlayButton({ isProminent = false }: { isProminent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const status = usePlaybackState("status");
  const togglePlayback = useTogglePlayback();
  const { icon, labelKey } = APPEARANCE_BY_STATUS[status];

  return (
    <IconButton
      icon={icon}
      label={t(labelKey)}
      size={isProminent ? 76 : undefined}
      isFilled={isProminent}
      isPending={status === "loading"}
      onPress={togglePlayback}
    />
  );
}
