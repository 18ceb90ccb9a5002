import { useTranslation } from "react-i18next";

import { useDateFormatter } from "@/i18n/useDateFormatter";

import { useNow } from "./useClock";

/** Hermes has no Intl.RelativeTimeFormat. */
export function useRelativeTime(timestamp: number): string {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const minuteCount = Math.floor((useNow() - timestamp) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);

  if (dayCount >= 7) {
    return formatDate(timestamp, "dayWithYear");
  }
  if (dayCount >= 1) {
    return t("time.daysAgo", { count: dayCount });
  }
  if (hourCount >= 1) {
    return t("time.hoursAgo", { hourCount });
  }
  return minuteCount >= 1 ? t("time.minutesAgo", { minuteCount }) : t("time.justNow");
}
