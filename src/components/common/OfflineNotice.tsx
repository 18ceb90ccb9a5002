import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/hooks/app/useIsOnline";
import { isQueryOffline, type QueryStatus } from "@/lib/queryStatus";
import Notice from "@/ui/Notice";

/** Marks stored data that cannot be refreshed at the moment. */
export default function OfflineNotice({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline || isQueryOffline(query)) {
    return <Notice icon="cloud-off-outline" message={t("states.offlineNotice")} />;
  }
  return query.error && <Notice message={t("states.refreshFailedNotice")} />;
}
