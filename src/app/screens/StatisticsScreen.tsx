import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import OfflineNotice from "@/components/common/OfflineNotice";
import WriteEmptyState from "@/components/entries/WriteEmptyState";
import DayByDayCard from "@/components/statistics/DayByDayCard";
import EmotionChart from "@/components/statistics/EmotionChart";
import EmotionCountRow from "@/components/statistics/EmotionCountRow";
import InsightsCard from "@/components/statistics/InsightsCard";
import BalanceButton from "@/components/watts/BalanceButton";
import { useStatistics } from "@/hooks/entries/useStatistics";
import { countEmotions } from "@/lib/statistics";
import Card from "@/ui/Card";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import SegmentedControl from "@/ui/SegmentedControl";
import QueryFallback from "@/ui/states/QueryFallback";

const DAY_COUNTS = [3, 7, 30];

export default function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(7);
  const { query, rangeEntries, insightEntries, insightSessions } = useStatistics(dayCount);
  const emotionCounts = countEmotions(rangeEntries ?? []);

  return (
    <Screen title={t("tabs.Statistics")} navigationButton="menu" headerAction={<BalanceButton />}>
      <ScrollContent>
        <SegmentedControl
          values={DAY_COUNTS}
          selectedValue={dayCount}
          getLabel={(value) => t("statistics.range", { dayCount: value })}
          onChange={setDayCount}
        />
        {rangeEntries ? (
          <OfflineNotice query={query} />
        ) : (
          <QueryFallback query={query} skeletonShape="chart" />
        )}
        {rangeEntries?.length === 0 && <WriteEmptyState title={t("statistics.empty")} />}
        {rangeEntries && rangeEntries.length > 0 && (
          <>
            <Card>
              <EmotionChart emotionCounts={emotionCounts} />
              {emotionCounts.map((emotionCount) => (
                <EmotionCountRow key={emotionCount.emotion} {...emotionCount} />
              ))}
            </Card>
            <DayByDayCard entries={rangeEntries} dayCount={dayCount} />
          </>
        )}
        <InsightsCard entries={insightEntries} sessions={insightSessions} />
      </ScrollContent>
    </Screen>
  );
}
