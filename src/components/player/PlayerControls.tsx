import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMeditationLabels } from "@/hooks/meditations/useMeditationLabels";
import { usePlaybackController } from "@/hooks/player/usePlayback";
import { joinDetails } from "@/i18n/localizedContent";
import IconButton from "@/ui/IconButton";
import Text from "@/ui/Text";
import { isLooping, type Meditation } from "@bandi/domain";

import BackgroundSoundControl from "./BackgroundSoundControl";
import PlaybackProgress from "./PlaybackProgress";
import PlayButton from "./PlayButton";
import SessionStatus from "./SessionStatus";

const SKIP_SEC = 15;

export default function PlayerControls({ meditation }: { meditation: Meditation }): ReactNode {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const { title, category, credit } = useMeditationLabels(meditation);

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <SessionStatus details={joinDetails(category, credit)} />
      </View>
      <PlaybackProgress durationSec={meditation.durationSec} />
      <View style={styles.buttons}>
        <IconButton
          size={60}
          icon="rewind-15"
          label={t("player.skipBack")}
          onPress={() => controller.seekBy(-SKIP_SEC)}
        />
        <PlayButton isProminent />
        <IconButton
          size={60}
          icon="fast-forward-15"
          label={t("player.skipForward")}
          onPress={() => controller.seekBy(SKIP_SEC)}
        />
      </View>
      {!isLooping(meditation) && <BackgroundSoundControl />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-start", gap: 2 },
  buttons: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 24,
    marginTop: 8,
    marginBottom: 18,
  },
});
