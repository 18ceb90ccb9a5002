import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import PlayerBackdrop from "@/components/player/PlayerBackdrop";
import PlayerControls from "@/components/player/PlayerControls";
import PlayerMessage from "@/components/player/PlayerMessage";
import PlayerPanel from "@/components/player/PlayerPanel";
import SleepTimerControl from "@/components/player/SleepTimerControl";
import { useSetting } from "@/hooks/app/useSetting";
import { usePlaybackState } from "@/hooks/player/usePlayback";
import Button from "@/ui/Button";
import IconButton from "@/ui/IconButton";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import ArtworkScreen from "@/ui/screen/ArtworkScreen";

export default function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const { showOverlay, dismissOverlay } = useOverlay();
  const meditation = usePlaybackState("meditation");
  const sleepTimer = usePlaybackState("sleepTimer");
  const [areCaptionsVisible, setAreCaptionsVisible] = useSetting("areCaptionsVisible");

  function openSleepTimer(): void {
    showOverlay(
      <Sheet title={t("sleepTimer.title")} header={<SleepTimerControl />}>
        <Button label={t("common.done")} onPress={dismissOverlay} />
      </Sheet>,
    );
  }

  if (!meditation) {
    return null;
  }
  return (
    <ArtworkScreen
      backdrop={<PlayerBackdrop coverKey={meditation.coverKey} />}
      navigationButton="minimize"
      headerAction={
        <>
          {meditation.genre === null && (
            <IconButton
              icon={areCaptionsVisible ? "closed-caption" : "closed-caption-outline"}
              label={areCaptionsVisible ? t("player.hideCaptions") : t("player.showCaptions")}
              onPress={() => setAreCaptionsVisible(!areCaptionsVisible)}
            />
          )}
          <IconButton
            icon={sleepTimer ? "timer" : "timer-outline"}
            label={t("sleepTimer.title")}
            onPress={openSleepTimer}
          />
        </>
      }
    >
      <PlayerPanel>
        <PlayerMessage meditationId={meditation.id} />

        <PlayerControls meditation={meditation} />
      </PlayerPanel>
    </ArtworkScreen>
  );
}
