import { useMutation } from "@tanstack/react-query";

import { isRefusal } from "@/lib/errors";
import { createId } from "@/services/device/ids";
import { clearCommentDraft, saveCommentDraft } from "@/store/slices/draftsSlice";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { type Comment, commentBodySchema } from "@bandi/domain";

import { useCommentActions } from "./useCommentActions";

interface CommentDraftControls {
  body: string;
  setBody: (body: string) => void;
  sendComment: (onSent: () => void) => void;
  isSending: boolean;
  error: Error | null;
}

/** The text is stored with every keystroke, and cleared only once the server has it. */
export function useCommentDraft(entryId: string, editedComment?: Comment): CommentDraftControls {
  const dispatch = useAppDispatch();
  const { addComment, editComment } = useCommentActions(entryId);
  const draftKey = editedComment?.id ?? entryId;
  const draft = useAppSelector((state) => state.drafts.comments[draftKey]);
  const body = draft?.body ?? editedComment?.body ?? "";

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async () => {
      const validBody = commentBodySchema.parse(body);
      await (editedComment
        ? editComment(editedComment, validBody)
        : addComment(draft?.commentId ?? createId(), validBody));
      dispatch(clearCommentDraft(draftKey));
    },
    onError: (sendError) => {
      // The id may belong to an earlier attempt that was stored and then deleted.
      if (isRefusal(sendError, "not-found")) {
        dispatch(saveCommentDraft({ draftKey, draft: { commentId: createId(), body } }));
      }
    },
  });

  function setBody(nextBody: string): void {
    reset();
    dispatch(
      saveCommentDraft({
        draftKey,
        draft: { commentId: draft?.commentId ?? createId(), body: nextBody },
      }),
    );
  }

  return {
    body,
    setBody,
    sendComment: (onSent) => mutate(undefined, { onSuccess: onSent }),
    isSending: isPending,
    error,
  };
}
