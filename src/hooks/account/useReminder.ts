import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { parseReminderTime } from "@/lib/reminderTimes";

import { useCurrentUser } from "./useCurrentUser";
import { useUpdatePreferences } from "./useUpdatePreferences";
import { useErrorToast } from "../app/useErrorToast";
import { useServices } from "../app/useServices";

interface ReminderSetting {
  /** Null while no reminder is scheduled on this phone. */
  activeTime: string | null;
  /** True where the user asked for a reminder, and the permission prevents it. */
  isPermissionMissing: boolean;
  setReminderTime: (reminderTime: string | null) => void;
}

function usePermissionQuery(): UseQueryResult<boolean> {
  const { reminderScheduler } = useServices();
  return useQuery({
    queryKey: ["hasNotificationPermission"],
    queryFn: () => reminderScheduler.hasPermission(),
    networkMode: "always",
    // Reads it again whenever the user returns, as from the system's settings.
    staleTime: 0,
  });
}

export function useReminderSetting(): ReminderSetting {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { reminderTime } = useCurrentUser();
  const { data: hasPermission, refetch: refetchPermission } = usePermissionQuery();
  const preferencesUpdate = useUpdatePreferences();

  const { mutate: setReminderTime, data: result } = useMutation({
    mutationFn: async (requestedTime: string | null) => {
      const isRefused =
        requestedTime !== null && !(await reminderScheduler.requestPermission(t("reminder.title")));
      await refetchPermission();
      await preferencesUpdate.mutateAsync({ reminderTime: isRefused ? null : requestedTime });
      return { isRefused };
    },
    onError: useErrorToast(),
  });

  return {
    activeTime: hasPermission ? reminderTime : null,
    isPermissionMissing:
      hasPermission === false && (reminderTime !== null || result?.isRefused === true),
    setReminderTime,
  };
}

/** Makes the system's schedule match the user's setting, also where the system has lost it. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { reminderTime } = useCurrentUser();
  const { data: hasPermission } = usePermissionQuery();
  const showError = useErrorToast();

  useEffect(() => {
    if (reminderTime === null) {
      reminderScheduler.cancelReminder().catch(showError);
    } else if (hasPermission) {
      reminderScheduler
        .scheduleReminder({
          ...parseReminderTime(reminderTime),
          title: t("reminder.notificationTitle"),
          body: t("reminder.notificationBody"),
          channelName: t("reminder.title"),
        })
        .catch(showError);
    }
  }, [reminderScheduler, reminderTime, hasPermission, showError, t]);
}
