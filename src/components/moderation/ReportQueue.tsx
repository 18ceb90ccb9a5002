import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useReportQueue } from "@/hooks/moderation/useModeration";
import { createSinglePageQuery } from "@/lib/queryStatus";
import PagedList from "@/ui/list/PagedList";
import EmptyState from "@/ui/states/EmptyState";

import ModerationCard from "./ModerationCard";

export default function ReportQueue({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useReportQueue();

  return (
    <PagedList
      query={createSinglePageQuery(query, query.data)}
      header={header}
      skeletonShape="card"
      renderItem={({ item }) => (
        <ModerationCard key={item.id} target={item} reasonCounts={item.reasonCounts} />
      )}
      emptyState={<EmptyState coverKey="lake" title={t("moderation.noReports")} />}
    />
  );
}
