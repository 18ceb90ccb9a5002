import uniq from "lodash/uniq";
import { createContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EMOTION_STYLES } from "@/constants/emotionStyles";
import type { MonthRecords } from "@/hooks/entries/useMonthRecords";
import { joinDetails } from "@/i18n/localizedContent";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { MAX_BAR_FONT_SCALE } from "@/ui/theme/metrics";
import { useAppTheme } from "@/ui/theme/theme";
import Touchable from "@/ui/Touchable";
import { useRequiredContext } from "@/ui/useRequiredContext";
import type { LocalDate } from "@bandi/domain";

const MAX_EMOTION_DOT_COUNT = 3;

interface CalendarState {
  records: MonthRecords;
  today: LocalDate;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** react-native-calendars passes no custom props to its day component. */
export const CalendarContext = createContext<CalendarState | null>(null);

export default function CalendarDay({
  date: dateData,
}: {
  date?: { dateString: string; day: number };
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatDate = useDateFormatter();
  const { records, today, selectedDate, onSelectDate } = useRequiredContext(
    CalendarContext,
    "MonthCalendar",
  );

  const date = dateData?.dateString ?? today;
  const emotions = uniq(records.entriesByDate[date]?.map(({ emotion }) => emotion));
  const hasSession = date in records.sessionsByDate;
  const isSelected = date === selectedDate;
  const label = joinDetails(
    formatDate(date, "day"),
    ...emotions.map((emotion) => t(`emotions.${emotion}`)),
    hasSession && t("calendar.meditated"),
  );

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      // After a flight west, a later date than today can have records.
      disabled={date > today && emotions.length === 0 && !hasSession}
      onPress={() => onSelectDate(date)}
      style={styles.day}
    >
      <View
        style={[
          layoutStyles.centered,
          styles.number,
          date === today && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant="labelMedium"
          color={isSelected ? "onPrimary" : "onSurface"}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {dateData?.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {emotions.slice(0, MAX_EMOTION_DOT_COUNT).map((emotion) => (
          <View
            key={emotion}
            style={[styles.dot, { backgroundColor: EMOTION_STYLES[emotion].color }]}
          />
        ))}
        {hasSession && (
          <View
            testID="meditation-dot"
            style={[styles.dot, styles.sessionDot, { borderColor: colors.primary }]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: "stretch", minWidth: 0, alignItems: "center", gap: 2 },
  number: { width: 31, height: 31, borderWidth: 1, borderColor: "transparent", borderRadius: 16 },
  dots: { flexDirection: "row", gap: 2 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  sessionDot: { borderWidth: 1.5 },
});
