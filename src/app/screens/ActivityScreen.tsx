import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ActivityCard from "@/components/comments/ActivityCard";
import WriteEmptyState from "@/components/entries/WriteEmptyState";
import { useActivity } from "@/hooks/comments/useActivity";
import PagedList from "@/ui/list/PagedList";
import Screen from "@/ui/screen/Screen";
import Text from "@/ui/Text";

export default function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, previousReadAt } = useActivity();

  return (
    <Screen title={t("activity.title")}>
      <PagedList
        query={query}
        header={
          Boolean(query.items?.length) && (
            <Text color="onSurfaceVariant">{t("activity.description")}</Text>
          )
        }
        skeletonShape="row"
        renderItem={({ item }) => (
          <ActivityCard comment={item} isUnread={item.createdAt > previousReadAt} />
        )}
        emptyState={<WriteEmptyState title={t("activity.empty")} />}
      />
    </Screen>
  );
}
