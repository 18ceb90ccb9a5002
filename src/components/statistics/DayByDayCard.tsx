import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useToday } from "@/hooks/app/useClock";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { listDates, shiftDate } from "@/lib/localDates";
import { getEmotionByDate } from "@/lib/statistics";
import Card from "@/ui/Card";
import Text from "@/ui/Text";
import { MAX_BAR_FONT_SCALE } from "@/ui/theme/metrics";
import { useAppTheme } from "@/ui/theme/theme";
import type { Entry } from "@bandi/domain";

import EmotionIcon from "../emotions/EmotionIcon";

const ICON_SIZE = 34;

interface Props {
  entries: Entry[];
  dayCount: number;
}

export default function DayByDayCard({ entries, dayCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatDate = useDateFormatter();
  const today = useToday();
  const dates = listDates({ startDate: shiftDate(today, 1 - dayCount), endDate: today });
  const emotionByDate = getEmotionByDate(entries);

  return (
    <Card>
      <Text role="heading" variant="titleSmall">
        {t("statistics.dayByDay")}
      </Text>
      <View style={styles.grid}>
        {dates.map((date) => {
          const emotion = emotionByDate[date];
          const description = emotion ? t(`emotions.${emotion}`) : t("calendar.noEntry");
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${formatDate(date, "day")}: ${description}`}
              style={styles.day}
            >
              {emotion ? (
                <EmotionIcon emotion={emotion} size={ICON_SIZE} />
              ) : (
                <View style={[styles.emptyDay, { borderColor: colors.outline }]} />
              )}
              <Text
                variant="bodySmall"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatDate(date, dayCount > 7 ? "dayOfMonth" : "weekday")}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 10 },
  day: { width: "14.28%", alignItems: "center", gap: 2 },
  emptyDay: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: ICON_SIZE / 2,
  },
});
