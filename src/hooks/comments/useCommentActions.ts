import { useQueryClient } from "@tanstack/react-query";

import { getTimeZone } from "@/lib/localDates";
import type { Comment } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import type { PagedData } from "../app/usePagedQuery";
import { useRewardToast } from "../app/useRewardToast";
import { useServices } from "../app/useServices";

interface CommentActions {
  addComment: (commentId: string, body: string) => Promise<void>;
  editComment: (comment: Comment, body: string) => Promise<void>;
  deleteComment: (commentId: string) => Promise<{ reversedWatts: number }>;
}

export function useCommentActions(entryId: string): CommentActions {
  const { callFunction, comments } = useServices();
  const queryClient = useQueryClient();
  const showReward = useRewardToast();

  /** The page does not matter, because `useComments` sorts the comments of all pages. */
  function replaceCachedComment(commentId: string, replacements: Comment[]): void {
    queryClient.setQueryData<PagedData<Comment>>(
      QUERY_KEYS.comments(entryId),
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({
            ...page,
            items: page.items
              .filter(({ id }) => id !== commentId)
              .concat(index === 0 ? replacements : []),
          })),
        },
    );
  }

  async function editComment(comment: Comment, body: string): Promise<void> {
    await comments.updateCommentBody(comment.id, body);
    replaceCachedComment(comment.id, [{ ...comment, body }]);
  }

  async function addComment(commentId: string, body: string): Promise<void> {
    const { comment, earnedWatts } = await callFunction("addComment", {
      commentId,
      entryId,
      body,
      timeZone: getTimeZone(),
    });
    replaceCachedComment(commentId, [comment]);
    // An earlier attempt was stored, its reply was lost, and the user has changed the text since.
    if (comment.body !== body) {
      await editComment(comment, body);
    }
    showReward("comment", earnedWatts);
  }

  async function deleteComment(commentId: string): Promise<{ reversedWatts: number }> {
    const response = await callFunction("deleteComment", { commentId, timeZone: getTimeZone() });
    replaceCachedComment(commentId, []);
    return response;
  }

  return { addComment, editComment, deleteComment };
}
