import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";

import CommentInput from "@/components/comments/CommentInput";
import CommentList from "@/components/comments/CommentList";
import EntryDetailCard from "@/components/entries/EntryDetailCard";
import CrisisHelpLink from "@/components/safety/CrisisHelpLink";
import { useEntry } from "@/hooks/entries/useEntry";
import Button from "@/ui/Button";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import EmptyState from "@/ui/states/EmptyState";
import QueryFallback from "@/ui/states/QueryFallback";
import { type Comment, isEntryPublic } from "@bandi/domain";

import type { RootStackScreenProps } from "../navigation/types";

export default function PostDetailScreen({
  route,
  navigation,
}: RootStackScreenProps<"PostDetail">): ReactNode {
  const { t } = useTranslation();
  const { entry, isQueued, query } = useEntry(route.params.entryId);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const canComment = entry && !isQueued && isEntryPublic(entry);
  const hasThread = entry && (canComment || entry.commentCount > 0);

  return (
    <Screen
      title={entry?.isLocked ? t("entry.diaryTitle") : t("entry.postTitle")}
      footer={
        <>
          <CrisisHelpLink />
          {canComment && (
            <CommentInput entryId={entry.id} onSent={() => listRef.current?.scrollToEnd()} />
          )}
        </>
      }
    >
      {hasThread ? (
        <CommentList ref={listRef} entry={entry} />
      ) : (
        <ScrollContent>
          {entry && <EntryDetailCard entry={entry} />}
          {entry === undefined && <QueryFallback query={query} skeletonShape="card" />}
          {entry === null && (
            <EmptyState
              coverKey="lake"
              title={t("entry.unavailable")}
              description={t("entry.unavailableDescription")}
            >
              <Button
                variant="outlined"
                label={t("common.goBack")}
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
