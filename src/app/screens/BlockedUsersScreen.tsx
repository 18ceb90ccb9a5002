import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useBlockActions, useBlocksQuery } from "@/hooks/safety/useBlocks";
import { createSinglePageQuery } from "@/lib/queryStatus";
import Button from "@/ui/Button";
import PagedList from "@/ui/list/PagedList";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import Screen from "@/ui/screen/Screen";
import EmptyState from "@/ui/states/EmptyState";

export default function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlocksQuery();
  const unblocking = useMutation({
    mutationFn: useBlockActions().unblockUser,
    onError: useErrorToast(),
  });

  return (
    <Screen title={t("safety.blockedTitle")}>
      <PagedList
        query={createSinglePageQuery(query, query.data)}
        skeletonShape="row"
        renderItem={({ item }) => (
          <ListGroup>
            <ListRow
              icon="account-cancel-outline"
              title={item.blockedNickname}
              trailing={
                <Button
                  isCompact
                  variant="outlined"
                  label={t("safety.unblock")}
                  isPending={unblocking.isPending && unblocking.variables === item}
                  onPress={() => unblocking.mutate(item)}
                />
              }
            />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            coverKey="lake"
            title={t("safety.noBlocks")}
            description={t("safety.noBlocksDescription")}
          />
        }
      />
    </Screen>
  );
}
