import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TargetDetails } from "@/hooks/moderation/useModeration";
import { layoutStyles } from "@/ui/layoutStyles";
import Notice from "@/ui/Notice";
import MenuButton from "@/ui/overlay/MenuButton";
import Spinner from "@/ui/Spinner";
import Text from "@/ui/Text";
import TextLink from "@/ui/TextLink";

import AccountSheet from "./AccountSheet";
import CommentContent from "../comments/CommentContent";
import EntryHeader from "../entries/EntryHeader";

export default function TargetContent({
  detailsQuery,
}: {
  detailsQuery: UseQueryResult<TargetDetails>;
}): ReactNode {
  const { t } = useTranslation();

  if (!detailsQuery.data) {
    return detailsQuery.isFetching ? (
      <Spinner />
    ) : (
      <TextLink icon="refresh" label={t("common.retry")} onPress={() => detailsQuery.refetch()} />
    );
  }

  const { content, author } = detailsQuery.data;
  const menuButton = author && (
    <MenuButton label={t("moderation.accountOptions")} menu={<AccountSheet account={author} />} />
  );
  if (!content) {
    return (
      <>
        <View style={layoutStyles.row}>
          <Text variant="titleSmall" style={layoutStyles.fill}>
            {author?.nickname}
          </Text>
          {menuButton}
        </View>
        <Notice icon="lock-outline" message={t("moderation.lockedSince")} />
      </>
    );
  }
  if ("emotion" in content) {
    return (
      <>
        <EntryHeader entry={content} trailing={menuButton} />
        <Text>{[content.body, ...content.hashtags].join(" #")}</Text>
      </>
    );
  }
  return <CommentContent comment={content} trailing={menuButton} />;
}
