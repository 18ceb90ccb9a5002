import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useBlockActions, useBlocksQuery } from "@/hooks/safety/useBlocks";
import { createSinglePageQuery } from "@/lib/queryStatus";
import Button from "@/ui/Button";
import Card from "@/ui/Card";
import { layoutStyles } from "@/ui/layoutStyles";
import PagedList from "@/ui/list/PagedList";
import Screen from "@/ui/screen/Screen";
import EmptyState from "@/ui/states/EmptyState";
import Text from "@/ui/Text";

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
          <Card style={layoutStyles.row}>
            <View style={layoutStyles.fill}>
              <Text variant="titleSmall">{item.blockedNickname}</Text>
            </View>
            <Button
              isCompact
              variant="outlined"
              label={t("safety.unblock")}
              isPending={unblocking.isPending && unblocking.variables === item}
              onPress={() => unblocking.mutate(item)}
            />
          </Card>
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
