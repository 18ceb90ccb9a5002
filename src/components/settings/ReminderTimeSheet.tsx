import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { en, ko, registerTranslation, TimePicker } from "react-native-paper-dates";

import { useDateFormatter } from "@/i18n/useDateFormatter";
import {
  getReminderTimestamp,
  parseReminderTime,
  serializeReminderTime,
} from "@/lib/reminderTimes";
import Button from "@/ui/Button";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import Text from "@/ui/Text";

interface Props {
  initialTime: string;
  onSave: (reminderTime: string) => void;
}

registerTranslation("en", en);
registerTranslation("ko", ko);

/** Uses the picker's number fields, because a screen reader cannot operate its clock dial. */
export default function ReminderTimeSheet({ initialTime, onSave }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const formatDate = useDateFormatter();
  const { dismissOverlay } = useOverlay();
  const [time, setTime] = useState(parseReminderTime(initialTime));
  const [focusedField, setFocusedField] = useState<"hours" | "minutes">("hours");
  const reminderTime = serializeReminderTime(time);

  function saveTime(): void {
    dismissOverlay();
    onSave(reminderTime);
  }

  return (
    <Sheet title={t("reminder.time")}>
      <Text color="onSurfaceVariant">
        {t("reminder.everyDayAt", { time: formatDate(getReminderTimestamp(reminderTime), "time") })}
      </Text>
      <TimePicker
        use24HourClock
        inputType="keyboard"
        inputFontSize={44}
        locale={i18n.language}
        hours={time.hour}
        minutes={time.minute}
        focused={focusedField}
        onFocusInput={setFocusedField}
        // The picker accepts 24 for midnight.
        onChange={({ hours, minutes }) => setTime({ hour: hours % 24, minute: minutes })}
      />
      <Button label={t("common.save")} onPress={saveTime} />
    </Sheet>
  );
}
