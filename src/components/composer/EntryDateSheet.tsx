import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "@/hooks/app/useClock";
import Button from "@/ui/Button";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import type { LocalDate } from "@bandi/domain";

import MonthCalendar from "../calendar/MonthCalendar";

interface Props {
  /** Null is today. */
  earlierDate: LocalDate | null;
  onChange: (earlierDate: LocalDate | null) => void;
}

export default function EntryDateSheet({ earlierDate, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { dismissOverlay } = useOverlay();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(earlierDate ?? today);

  function confirmDate(): void {
    onChange(selectedDate < today ? selectedDate : null);
    dismissOverlay();
  }

  return (
    <Sheet title={t("composer.chooseDay")}>
      <MonthCalendar selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      <Button label={t("calendar.writeForDay")} onPress={confirmDate} />
    </Sheet>
  );
}
