import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EMOTION_STYLES } from "@/constants/emotionStyles";
import type { EmotionCount } from "@/lib/statistics";
import { layoutStyles } from "@/ui/layoutStyles";
import ProgressBar from "@/ui/ProgressBar";
import Text from "@/ui/Text";

import EmotionIcon from "../emotions/EmotionIcon";

export default function EmotionCountRow({ emotion, count, percentage }: EmotionCount): ReactNode {
  const { t } = useTranslation();
  const name = t(`emotions.${emotion}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t("statistics.emotionCount", { name, count, percentage })}
      style={layoutStyles.row}
    >
      <EmotionIcon emotion={emotion} size={28} />
      <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
        <Text variant="titleSmall" style={styles.name}>
          {name}
        </Text>
        <View style={styles.bar}>
          <ProgressBar progress={percentage / 100} color={EMOTION_STYLES[emotion].color} />
        </View>
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.count}>
        {count}
      </Text>
      <Text variant="titleSmall" style={styles.percentage}>
        {percentage}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 76 },
  bar: { flexGrow: 1, flexBasis: "35%" },
  count: { minWidth: 16, textAlign: "right" },
  percentage: { minWidth: 46, textAlign: "right" },
});
