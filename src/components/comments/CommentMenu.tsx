import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDeletionToast } from "@/hooks/app/useDeletionToast";
import { useUserId } from "@/hooks/app/useUserScope";
import { useCommentActions } from "@/hooks/comments/useCommentActions";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import ConfirmDialog from "@/ui/overlay/ConfirmDialog";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import type { Comment } from "@bandi/domain";

import EditCommentSheet from "./EditCommentSheet";
import SafetyMenu from "../safety/SafetyMenu";

export default function CommentMenu({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const showDeletion = useDeletionToast();
  const { deleteComment } = useCommentActions(comment.entryId);
  const userId = useUserId();

  function confirmDeletion(): void {
    showOverlay(
      <ConfirmDialog
        isDestructive
        title={t("comments.deleteTitle")}
        message={t("comments.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={() => deleteComment(comment.id).then(showDeletion)}
      />,
    );
  }

  if (comment.authorId !== userId) {
    return <SafetyMenu targetType="comment" content={comment} />;
  }
  return (
    <Sheet title={t("comments.ownMenuTitle")}>
      <ListGroup>
        {comment.status === "active" && (
          <ListRow
            icon="pencil-outline"
            title={t("common.edit")}
            trailing={null}
            onPress={() => showOverlay(<EditCommentSheet comment={comment} />)}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t("common.delete")}
          trailing={null}
          onPress={confirmDeletion}
        />
      </ListGroup>
    </Sheet>
  );
}
