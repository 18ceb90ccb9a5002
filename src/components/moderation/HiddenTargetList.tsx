import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useHiddenTargets } from "@/hooks/moderation/useModeration";
import PagedList from "@/ui/list/PagedList";
import EmptyState from "@/ui/states/EmptyState";

import ModerationCard from "./ModerationCard";

export default function HiddenTargetList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();

  return (
    <PagedList
      query={useHiddenTargets()}
      header={header}
      skeletonShape="card"
      renderItem={({ item }) => <ModerationCard key={item.id} target={item} />}
      emptyState={<EmptyState coverKey="lake" title={t("moderation.noHiddenItems")} />}
    />
  );
}
