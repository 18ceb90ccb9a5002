import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { useMeditationLabels } from "@/hooks/meditations/useMeditationLabels";
import { joinDetails } from "@/i18n/localizedContent";
import CoverImage from "@/ui/CoverImage";
import IconCircle from "@/ui/IconCircle";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { applyOpacity, ARTWORK_COLORS } from "@/ui/theme/colors";
import { CARD_RADIUS } from "@/ui/theme/metrics";
import { ARTWORK_THEME } from "@/ui/theme/theme";
import type { Meditation } from "@bandi/domain";

import MeditationTouchable from "./MeditationTouchable";

const SCRIM_COLORS = [
  applyOpacity(ARTWORK_COLORS.playerBackground, 0),
  applyOpacity(ARTWORK_COLORS.playerBackground, 0.62),
  applyOpacity(ARTWORK_COLORS.playerBackground, 0.8),
] as const;

interface Props {
  meditation: Meditation;
  caption: string;
}

export default function FeaturedMeditation({ meditation, caption }: Props): ReactNode {
  const { title, duration } = useMeditationLabels(meditation);

  return (
    <MeditationTouchable meditation={meditation} isUnlocked style={styles.card}>
      <CoverImage coverKey={meditation.coverKey} style={layoutStyles.backdrop} />
      <ThemeProvider theme={ARTWORK_THEME}>
        <LinearGradient colors={SCRIM_COLORS} style={[layoutStyles.row, styles.scrim]}>
          <View style={layoutStyles.fill}>
            <Text variant="bodySmall">{joinDetails(caption, duration)}</Text>
            <Text variant="titleLarge">{title}</Text>
          </View>
          <IconCircle isFilled name="play" size={48} />
        </LinearGradient>
      </ThemeProvider>
    </MeditationTouchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 176,
    justifyContent: "flex-end",
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
  },
  scrim: { padding: 16, paddingTop: 52 },
});
