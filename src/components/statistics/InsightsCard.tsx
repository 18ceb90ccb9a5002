import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getHashtagInsights, getMeditationInsight } from "@/lib/insights";
import Card from "@/ui/Card";
import IconCircle from "@/ui/IconCircle";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import type { Entry, Session } from "@bandi/domain";

import EmotionIcon from "../emotions/EmotionIcon";

const ICON_SIZE = 36;

interface Props {
  entries: Entry[];
  sessions: Session[];
}

export default function InsightsCard({ entries, sessions }: Props): ReactNode {
  const { t } = useTranslation();
  const hashtagInsights = getHashtagInsights(entries);
  const meditationInsight = getMeditationInsight(entries, sessions);

  if (hashtagInsights.length === 0 && !meditationInsight) {
    return null;
  }
  return (
    <Card>
      <Text role="heading" variant="titleSmall">
        {t("insights.title")}
      </Text>
      {hashtagInsights.map((insight) => (
        <View key={insight.hashtag} style={layoutStyles.row}>
          <EmotionIcon emotion={insight.emotion} size={ICON_SIZE} />
          <Text style={layoutStyles.fill}>
            {t("insights.hashtag", { ...insight, emotion: t(`emotions.${insight.emotion}`) })}
          </Text>
        </View>
      ))}
      {meditationInsight && (
        <View style={layoutStyles.row}>
          <IconCircle name="spa-outline" size={ICON_SIZE} />
          <Text style={layoutStyles.fill}>
            {t("insights.withMeditation", { ...meditationInsight.withMeditation })}{" "}
            {t("insights.withoutMeditation", { ...meditationInsight.withoutMeditation })}
          </Text>
        </View>
      )}
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t("insights.disclaimer")}
      </Text>
    </Card>
  );
}
