import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PlayerBackdrop from "@/components/player/PlayerBackdrop";
import PlayerControls from "@/components/player/PlayerControls";
import PlayerMessage from "@/components/player/PlayerMessage";
import SleepTimerControl from "@/components/player/SleepTimerControl";
import { useSetting } from "@/hooks/app/useSetting";
import { usePlaybackState } from "@/hooks/player/usePlayback";
import Button from "@/ui/Button";
import IconButton from "@/ui/IconButton";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import ArtworkScreen from "@/ui/screen/ArtworkScreen";
import ScrollContent from "@/ui/screen/ScrollContent";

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
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.message}>
          <PlayerMessage meditationId={meditation.id} />
        </View>
        <PlayerControls meditation={meditation} />
      </ScrollContent>
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 24 },
  message: { flexGrow: 1, justifyContent: "flex-end", paddingBottom: 24 },
});
