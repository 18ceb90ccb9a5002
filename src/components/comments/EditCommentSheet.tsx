import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCommentDraft } from "@/hooks/comments/useCommentDraft";
import { getErrorMessage } from "@/i18n/errorMessages";
import Button from "@/ui/Button";
import CharacterCounter from "@/ui/CharacterCounter";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import TextField from "@/ui/TextField";
import { type Comment, MAX_COMMENT_LENGTH } from "@bandi/domain";

export default function EditCommentSheet({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const { dismissOverlay } = useOverlay();
  const { body, setBody, sendComment, isSending, error } = useCommentDraft(
    comment.entryId,
    comment,
  );

  return (
    <Sheet title={t("comments.editTitle")}>
      <TextField
        autoFocus
        multiline
        label={t("comments.ownMenuTitle")}
        value={body}
        editable={!isSending}
        onChangeText={setBody}
        errorMessage={getErrorMessage(error, t)}
        counter={<CharacterCounter text={body} maxLength={MAX_COMMENT_LENGTH} />}
      />
      <Button
        label={t("common.save")}
        isPending={isSending}
        onPress={() => sendComment(dismissOverlay)}
      />
    </Sheet>
  );
}
