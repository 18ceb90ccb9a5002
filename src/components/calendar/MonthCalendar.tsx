import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";

import { useToday } from "@/hooks/app/useClock";
import { useMonthRecords } from "@/hooks/entries/useMonthRecords";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { getMonth, getMonthRange, listDates, shiftMonth } from "@/lib/localDates";
import Card from "@/ui/Card";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { MAX_BAR_FONT_SCALE } from "@/ui/theme/metrics";
import type { LocalDate } from "@bandi/domain";

import CalendarDay, { CalendarContext } from "./CalendarDay";
import PeriodStepper from "./PeriodStepper";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

/** Any week from Sunday to Saturday gives the column labels. */
const SAMPLE_WEEK = listDates({ startDate: "2023-01-01", endDate: "2023-01-07" });

interface Props {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  headerAction?: ReactNode;
}

function WeekdayLabels(): ReactNode {
  const formatDate = useDateFormatter();

  return (
    <View aria-hidden style={styles.weekdays}>
      {SAMPLE_WEEK.map((date) => (
        <Text
          key={date}
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[layoutStyles.fill, layoutStyles.centeredText]}
        >
          {formatDate(date, "weekdayInitial")}
        </Text>
      ))}
    </View>
  );
}

/** Shows the month of `selectedDate`. */
export default function MonthCalendar({
  selectedDate,
  onSelectDate,
  headerAction,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const month = getMonth(selectedDate);
  const records = useMonthRecords(month);

  function changeMonth(offset: number): void {
    const nextMonth = shiftMonth(month, offset);
    onSelectDate(nextMonth === getMonth(today) ? today : getMonthRange(nextMonth).startDate);
  }

  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={formatDate(month, "monthWithYear")}
        previousLabel={t("calendar.previousMonth")}
        nextLabel={t("calendar.nextMonth")}
        hasNext={month < getMonth(today)}
        onStep={changeMonth}
      >
        {headerAction}
      </PeriodStepper>
      <CalendarContext value={{ records, today, selectedDate, onSelectDate }}>
        <Calendar
          key={month}
          current={selectedDate}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayLabels}
          dayComponent={CalendarDay}
        />
      </CalendarContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 4, paddingVertical: 8 },
  weekdays: { flexDirection: "row", paddingBottom: 4 },
});
