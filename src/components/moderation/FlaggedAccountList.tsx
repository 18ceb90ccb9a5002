import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFlaggedAccounts } from "@/hooks/moderation/useModeration";
import { joinDetails } from "@/i18n/localizedContent";
import { createSinglePageQuery } from "@/lib/queryStatus";
import PagedList from "@/ui/list/PagedList";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import EmptyState from "@/ui/states/EmptyState";

import AccountSheet from "./AccountSheet";

export default function FlaggedAccountList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const query = useFlaggedAccounts();

  return (
    <PagedList
      query={createSinglePageQuery(query, query.data)}
      header={header}
      skeletonShape="row"
      renderItem={({ item }) => (
        <ListGroup>
          <ListRow
            icon="account-alert-outline"
            title={item.nickname}
            description={joinDetails(
              item.isSuspended && t("moderation.suspended"),
              item.hasRefundFlag && t("moderation.refundFlag"),
            )}
            onPress={() => showOverlay(<AccountSheet account={item} />)}
          />
        </ListGroup>
      )}
      emptyState={<EmptyState coverKey="lake" title={t("moderation.noFlaggedAccounts")} />}
    />
  );
}
