import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useSetting } from "@/hooks/app/useSetting";
import { useMeditationAudio } from "@/hooks/meditations/useMeditationAudio";
import { usePlaybackState } from "@/hooks/player/usePlayback";
import { getLocalizedCaption } from "@/i18n/localizedContent";
import { getCaptionAt } from "@/lib/playback/captions";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { MOTION_DURATION_MS } from "@/ui/theme/metrics";

/** The one large sentence of the Player: the current caption, the end, or an error. */
export default function PlayerMessage({ meditationId }: { meditationId: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const [areCaptionsVisible] = useSetting("areCaptionsVisible");
  const status = usePlaybackState("status");
  const positionSec = usePlaybackState("positionSec");
  const { data: audio } = useMeditationAudio(meditationId);

  const caption =
    audio && areCaptionsVisible ? getCaptionAt(audio.captions, positionSec) : undefined;
  const captionText = caption && getLocalizedCaption(caption, i18n.language);
  const message = status === "error" || status === "ended" ? t(`player.${status}`) : captionText;

  return (
    <Animated.View
      key={message}
      style={captionText !== undefined && styles.caption}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
    >
      <Text testID="player-message" variant="headlineSmall" style={layoutStyles.centeredText}>
        {message}
      </Text>
    </Animated.View>
  );
}

// Three lines, so that the panel does not change its height with each caption.
const styles = StyleSheet.create({ caption: { minHeight: 102, justifyContent: "center" } });
