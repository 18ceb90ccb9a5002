import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PieChart } from "react-native-gifted-charts";

import { EMOTION_STYLES } from "@/constants/emotionStyles";
import { type EmotionCount, getMostFrequentEmotions } from "@/lib/statistics";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { useAppTheme } from "@/ui/theme/theme";

import EmotionIcon from "../emotions/EmotionIcon";

const OUTER_RADIUS = 100;
const INNER_RADIUS = 72;

export default function EmotionChart({
  emotionCounts,
}: {
  emotionCounts: EmotionCount[];
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const topEmotions = getMostFrequentEmotions(emotionCounts);
  const names = topEmotions.map((emotion) => t(`emotions.${emotion}`)).join(", ");
  const isTie = topEmotions.length > 1;
  const summary = isTie
    ? t("statistics.tieSummary", { names })
    : t("statistics.summary", { names });

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[layoutStyles.centered, layoutStyles.column]}
    >
      <View style={layoutStyles.centered}>
        <PieChart
          donut
          data={emotionCounts.map(({ emotion, count }) => ({
            value: count,
            color: EMOTION_STYLES[emotion].color,
          }))}
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={4}
        />
        <View style={[layoutStyles.centered, styles.center]}>
          <View style={styles.icons}>
            {topEmotions.map((emotion) => (
              <EmotionIcon
                key={emotion}
                emotion={emotion}
                size={topEmotions.length > 2 ? 24 : 42}
              />
            ))}
          </View>
          {/* The ring has a fixed size. The rows below it give the same facts in scalable text. */}
          <Text variant="titleLarge" allowFontScaling={false}>
            {isTie ? t("statistics.tie") : names}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" allowFontScaling={false}>
            {t("statistics.mostOften")}
          </Text>
        </View>
      </View>
      {isTie && (
        <Text color="onSurfaceVariant" style={layoutStyles.centeredText}>
          {summary}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute" },
  icons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 2,
    maxWidth: 104,
  },
});
