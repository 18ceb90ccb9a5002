import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { EMOTION_STYLES } from "@/constants/emotionStyles";
import { joinDetails } from "@/i18n/localizedContent";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { getMonthRange, listDates, type Month } from "@/lib/localDates";
import Text from "@/ui/Text";
import { MAX_BAR_FONT_SCALE } from "@/ui/theme/metrics";
import { useAppTheme } from "@/ui/theme/theme";
import Touchable from "@/ui/Touchable";
import type { Emotion, LocalDate } from "@bandi/domain";

const CELL_WIDTH_PERCENT = 14.2;

interface Props {
  month: Month;
  emotionByDate: Record<LocalDate, Emotion | undefined>;
  onOpenDate: (date: LocalDate) => void;
}

/** A cell is a shortcut. The month's name is the full-size control that leads to the same days. */
export default function MonthOverview({ month, emotionByDate, onOpenDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatDate = useDateFormatter();
  const dateRange = getMonthRange(month);
  const leadingCellCount = parseISO(month).getDay();

  function renderCell(date: LocalDate): ReactNode {
    const emotion = emotionByDate[date];
    const cellStyle = [
      styles.cell,
      {
        borderColor: colors.surface,
        backgroundColor: emotion ? EMOTION_STYLES[emotion].color : colors.surfaceVariant,
      },
    ];
    if (!emotion) {
      return <View key={date} style={cellStyle} />;
    }
    return (
      <Pressable
        key={date}
        role="link"
        aria-label={joinDetails(formatDate(date, "day"), t(`emotions.${emotion}`))}
        onPress={() => onOpenDate(date)}
        style={cellStyle}
      />
    );
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onOpenDate(dateRange.startDate)}
      style={styles.month}
    >
      <Touchable onPress={() => onOpenDate(dateRange.startDate)} style={styles.title}>
        <Text variant="labelMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatDate(month, "month")}
        </Text>
      </Touchable>
      <View style={styles.grid}>
        <View style={{ width: `${leadingCellCount * CELL_WIDTH_PERCENT}%` }} />
        {listDates(dateRange).map(renderCell)}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  month: { width: "31%" },
  title: { justifyContent: "flex-end", paddingBottom: 4 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: `${CELL_WIDTH_PERCENT}%`, height: 14, borderWidth: 1, borderRadius: 5 },
});
