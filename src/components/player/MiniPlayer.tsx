import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ThemeProvider } from "react-native-paper";

import { usePlaybackController, usePlaybackState } from "@/hooks/player/usePlayback";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import IconButton from "@/ui/IconButton";
import { ARTWORK_THEME, useAppTheme } from "@/ui/theme/theme";
import { isLooping, type Meditation } from "@bandi/domain";

import PlayButton from "./PlayButton";
import MeditationBar from "../meditations/MeditationBar";

export default function MiniPlayer(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const controller = usePlaybackController();
  const meditation = usePlaybackState("meditation");

  if (!meditation) {
    return null;
  }
  return (
    <ThemeProvider theme={ARTWORK_THEME}>
      <MeditationBar
        meditation={meditation}
        description={<PlaybackSummary meditation={meditation} />}
        backgroundColor={colors.miniPlayer}
        onPress={() => navigation.navigate("Player")}
      >
        <PlayButton />
        <IconButton
          icon="close"
          label={t("player.stop")}
          onPress={() => controller.stopPlayback()}
        />
      </MeditationBar>
    </ThemeProvider>
  );
}

function PlaybackSummary({ meditation }: { meditation: Meditation }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const status = usePlaybackState("status");
  const sleepTimer = usePlaybackState("sleepTimer");
  const positionSec = usePlaybackState("positionSec");

  if (status === "error" || status === "ended") {
    return t(`player.${status}`);
  }
  if (sleepTimer) {
    return t("sleepTimer.endsAt", { time: formatDate(sleepTimer.endsAt, "time") });
  }
  if (isLooping(meditation)) {
    return t("player.looping");
  }
  return t("player.minutesLeft", {
    minuteCount: Math.ceil((meditation.durationSec - positionSec) / 60),
  });
}
