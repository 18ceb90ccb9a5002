import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { datePatterns } from "./en/common";

/** `time` is a timestamp, a `LocalDate` or a `Month`. */
type FormatDate = (time: number | string, pattern: keyof typeof datePatterns) => string;

export function useDateFormatter(): FormatDate {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === "ko" ? ko : enUS;

  return useCallback(
    (time, pattern) => {
      const date = typeof time === "string" ? parseISO(time) : new Date(time);
      const needsYear = pattern === "day" && date.getFullYear() !== new Date().getFullYear();
      return format(date, t(`datePatterns.${needsYear ? "dayWithYear" : pattern}`), { locale });
    },
    [t, locale],
  );
}
