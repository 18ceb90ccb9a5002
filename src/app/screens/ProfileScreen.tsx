import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import DayRecords from "@/components/calendar/DayRecords";
import MonthCalendar from "@/components/calendar/MonthCalendar";
import OfflineNotice from "@/components/common/OfflineNotice";
import EntryList from "@/components/entries/EntryList";
import WriteEmptyState from "@/components/entries/WriteEmptyState";
import InterestChips from "@/components/profile/InterestChips";
import BalanceButton from "@/components/watts/BalanceButton";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useToday } from "@/hooks/app/useClock";
import { useProfileEntries } from "@/hooks/entries/useDiary";
import IconButton from "@/ui/IconButton";
import Screen from "@/ui/screen/Screen";
import SegmentedControl from "@/ui/SegmentedControl";

import type { TabScreenProps } from "../navigation/types";

const TABS = ["shared", "private"] as const;

export default function ProfileScreen({ route, navigation }: TabScreenProps<"Profile">): ReactNode {
  const { t } = useTranslation();
  const { nickname } = useCurrentUser();
  const today = useToday();
  const [tab, setTab] = useState<(typeof TABS)[number]>("private");
  const query = useProfileEntries(tab === "private");
  const selectedDate = route.params?.selectedDate ?? today;

  function openYearOverview(): void {
    navigation.navigate("YearOverview", { year: parseISO(selectedDate).getFullYear() });
  }

  return (
    <Screen
      title={nickname}
      navigationButton="menu"
      headerAction={
        <>
          <BalanceButton />
          <IconButton
            icon="magnify"
            label={t("search.title")}
            onPress={() => navigation.navigate("DiarySearch")}
          />
        </>
      }
    >
      <EntryList
        query={query}
        header={
          <>
            <InterestChips />
            {query.items && <OfflineNotice query={query} />}
            <MonthCalendar
              selectedDate={selectedDate}
              onSelectDate={(date) => navigation.setParams({ selectedDate: date })}
              headerAction={
                <IconButton
                  icon="dots-grid"
                  color="onSurfaceVariant"
                  label={t("calendar.yearOverview")}
                  onPress={openYearOverview}
                />
              }
            />
            <DayRecords date={selectedDate} />
            <SegmentedControl
              values={TABS}
              selectedValue={tab}
              getLabel={(value) => t(`profile.tabs.${value}`)}
              onChange={setTab}
            />
          </>
        }
        emptyState={<WriteEmptyState title={t(`profile.empty.${tab}`)} />}
      />
    </Screen>
  );
}
