import type { FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useComments } from "@/hooks/comments/useComments";
import { layoutStyles } from "@/ui/layoutStyles";
import PagedList from "@/ui/list/PagedList";
import MenuButton from "@/ui/overlay/MenuButton";
import SectionHeading from "@/ui/SectionHeading";
import { type Comment, type Entry, isEntryPublic } from "@bandi/domain";

import CommentContent from "./CommentContent";
import CommentMenu from "./CommentMenu";
import EntryDetailCard from "../entries/EntryDetailCard";
import HiddenNotice from "../safety/HiddenNotice";

interface Props {
  entry: Entry;
  ref: Ref<FlashListRef<Comment>>;
}

function CommentRow({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();

  return (
    <View testID="comment" style={layoutStyles.column}>
      <CommentContent
        comment={comment}
        trailing={
          <MenuButton label={t("comments.options")} menu={<CommentMenu comment={comment} />} />
        }
      />
      {comment.status === "hidden" && <HiddenNotice />}
    </View>
  );
}

function renderComment({ item }: { item: Comment }): ReactElement {
  return <CommentRow comment={item} />;
}

/** The entry in full, followed by its comments. */
export default function CommentList({ entry, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useComments(entry);
  const isPublic = isEntryPublic(entry);

  return (
    <PagedList
      ref={ref}
      query={query}
      skeletonShape="row"
      renderItem={renderComment}
      header={
        <>
          <EntryDetailCard entry={entry} />
          {entry.commentCount > 0 && (
            <SectionHeading
              title={t("comments.count", { count: entry.commentCount })}
              description={isPublic ? undefined : t("comments.onlyYou")}
            />
          )}
        </>
      }
      emptyState={
        <>
          {isPublic && (
            <SectionHeading
              title={t("comments.emptyTitle")}
              description={t("comments.emptyDescription")}
            />
          )}
        </>
      }
    />
  );
}
