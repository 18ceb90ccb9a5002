import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TimePickerModal } from "react-native-paper-dates";

import { useReminderSetting } from "@/hooks/account/useReminder";
import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { parseReminderTime, serializeReminderTime } from "@/lib/reminderTimes";
import { openSystemSettings } from "@/services/device/links";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import SwitchRow from "@/ui/SwitchRow";

const DEFAULT_REMINDER_TIME = "21:00";

export default function ReminderSettings(): ReactNode {
  const { t, i18n } = useTranslation();
  const formatDate = useDateFormatter();
  const showError = useErrorToast();
  const { activeTime, isPermissionMissing, setReminderTime } = useReminderSetting();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { hour, minute } = parseReminderTime(activeTime ?? DEFAULT_REMINDER_TIME);

  function confirmTime({ hours, minutes }: { hours: number; minutes: number }): void {
    setIsPickerVisible(false);
    setReminderTime(serializeReminderTime({ hour: hours, minute: minutes }));
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          title={t("reminder.title")}
          description={t("reminder.description")}
          isOn={activeTime !== null}
          onChange={(isOn) => (isOn ? setIsPickerVisible(true) : setReminderTime(null))}
        />
        {activeTime && (
          <ListRow
            icon="clock-outline"
            title={t("reminder.time")}
            description={t("reminder.everyDayAt", {
              time: formatDate(`2000-01-01T${activeTime}`, "time"),
            })}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
        {isPermissionMissing && (
          <ListRow
            isDestructive
            icon="bell-off-outline"
            title={t("reminder.permissionTitle")}
            description={t("reminder.permissionDescription")}
            onPress={() => openSystemSettings().catch(showError)}
          />
        )}
      </ListGroup>
      {isPickerVisible && (
        <TimePickerModal
          visible
          locale={i18n.language}
          label={t("reminder.time")}
          hours={hour}
          minutes={minute}
          cancelLabel={t("common.cancel")}
          confirmLabel={t("common.save")}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
