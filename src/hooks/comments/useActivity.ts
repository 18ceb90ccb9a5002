import { useEffect, useState } from "react";

import type { PagedQuery } from "@/lib/queryStatus";
import type { Comment } from "@bandi/domain";

import { useCurrentUser } from "../account/useCurrentUser";
import { useUpdatePreferences } from "../account/useUpdatePreferences";
import { usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";
import { useContentFilter, useFilteredQuery } from "../safety/useContentFilter";

interface Activity {
  query: PagedQuery<Comment>;
  /** `activityReadAt` from before this visit, so that new comments stay marked during it. */
  previousReadAt: number;
}

/** Others' comments on the user's entries. Loading them marks them as read. */
export function useActivity(): Activity {
  const { comments } = useServices();
  const { id: userId, activityReadAt } = useCurrentUser();
  const { mutate: updatePreferences } = useUpdatePreferences();
  const [previousReadAt] = useState(activityReadAt);

  const query = usePagedQuery({
    queryKey: ["activity"],
    fetchPage: (cursor) => comments.fetchActivityPage(userId, cursor),
    gcTime: 0,
  });
  // A comment's time comes from the server, and the phone's clock may differ from it.
  const newestCreatedAt = query.items?.[0]?.createdAt ?? 0;

  useEffect(() => {
    if (newestCreatedAt > previousReadAt) {
      updatePreferences({ activityReadAt: newestCreatedAt });
    }
  }, [newestCreatedAt, previousReadAt, updatePreferences]);

  return { query: useFilteredQuery(query), previousReadAt };
}

export function useHasUnreadActivity(): boolean {
  const { comments } = useServices();
  const { id: userId, activityReadAt } = useCurrentUser();
  const isVisible = useContentFilter();
  const [latestComments, setLatestComments] = useState<Comment[]>([]);

  useEffect(
    () => comments.subscribeToLatestActivity(userId, setLatestComments),
    [comments, userId],
  );

  return latestComments.some(
    (comment) => comment.createdAt > activityReadAt && isVisible?.(comment),
  );
}
