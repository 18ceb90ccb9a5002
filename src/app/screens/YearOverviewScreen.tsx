import times from "lodash/times";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import MonthOverview from "@/components/calendar/MonthOverview";
import PeriodStepper from "@/components/calendar/PeriodStepper";
import OfflineNotice from "@/components/common/OfflineNotice";
import EmotionCountRow from "@/components/statistics/EmotionCountRow";
import { useToday } from "@/hooks/app/useClock";
import { useEntriesInRange } from "@/hooks/entries/useDiary";
import { shiftMonth } from "@/lib/localDates";
import { countEmotions, getEmotionByDate } from "@/lib/statistics";
import Card from "@/ui/Card";
import Notice from "@/ui/Notice";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import QueryFallback from "@/ui/states/QueryFallback";
import type { LocalDate } from "@bandi/domain";

import type { RootStackScreenProps } from "../navigation/types";

export default function YearOverviewScreen({
  route,
  navigation,
}: RootStackScreenProps<"YearOverview">): ReactNode {
  const { t } = useTranslation();
  const { year } = route.params;
  const today = useToday();
  const dateRange = { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  const query = useEntriesInRange(dateRange);
  const entries = query.items;
  const emotionByDate = getEmotionByDate(entries ?? []);
  const months = times(12, (index) => shiftMonth(`${year}-01`, index));

  function openDate(date: LocalDate): void {
    const selectedDate = date < today ? date : today;
    navigation.popTo("Main", {
      screen: "Tabs",
      params: { screen: "Profile", params: { selectedDate } },
    });
  }

  return (
    <Screen title={t("calendar.yearOverview")}>
      <ScrollContent>
        <PeriodStepper
          title={String(year)}
          previousLabel={t("calendar.previousYear")}
          nextLabel={t("calendar.nextYear")}
          hasNext={dateRange.endDate < today}
          onStep={(offset) => navigation.setParams({ year: year + offset })}
        />
        {entries ? (
          <OfflineNotice query={query} />
        ) : (
          <QueryFallback query={query} skeletonShape="tiles" />
        )}
        {entries?.length === 0 && (
          <Notice icon="pencil-outline" message={t("calendar.emptyYear")} />
        )}
        {entries && (
          <Card style={styles.months}>
            {months.map((month) => (
              <MonthOverview
                key={month}
                month={month}
                emotionByDate={emotionByDate}
                onOpenDate={openDate}
              />
            ))}
          </Card>
        )}
        {entries && entries.length > 0 && (
          <Card>
            {countEmotions(entries).map((emotionCount) => (
              <EmotionCountRow key={emotionCount.emotion} {...emotionCount} />
            ))}
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: 0,
    paddingTop: 0,
  },
});
