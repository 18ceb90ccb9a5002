import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useReminderSetting } from "@/hooks/account/useReminder";
import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { getReminderTimestamp } from "@/lib/reminderTimes";
import { openSystemSettings } from "@/services/device/links";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import SwitchRow from "@/ui/SwitchRow";

import ReminderTimeSheet from "./ReminderTimeSheet";

const DEFAULT_REMINDER_TIME = "21:00";

export default function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const showError = useErrorToast();
  const { showOverlay } = useOverlay();
  const { activeTime, isPermissionMissing, setReminderTime } = useReminderSetting();

  function chooseTime(): void {
    showOverlay(
      <ReminderTimeSheet
        initialTime={activeTime ?? DEFAULT_REMINDER_TIME}
        onSave={setReminderTime}
      />,
    );
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="bell-outline"
        title={t("reminder.title")}
        description={t("reminder.description")}
        isOn={activeTime !== null}
        onChange={(isOn) => (isOn ? chooseTime() : setReminderTime(null))}
      />
      {activeTime && (
        <ListRow
          icon="clock-outline"
          title={t("reminder.time")}
          description={t("reminder.everyDayAt", {
            time: formatDate(getReminderTimestamp(activeTime), "time"),
          })}
          onPress={chooseTime}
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
  );
}
