import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { PagedQuery } from "@/lib/queryStatus";
import { groupReports, type ReportGroup } from "@/lib/reportGroups";
import {
  type AccountFlags,
  type Comment,
  type Entry,
  getTargetKey,
  type HiddenTarget,
  type ModerationTarget,
  type RequestOf,
} from "@bandi/domain";

import { useCurrentUser } from "../account/useCurrentUser";
import { QUERY_KEYS } from "../app/queryKeys";
import { useCallableMutation } from "../app/useCallableMutation";
import { usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";

/** Nothing is kept: a text that its author has since locked must not stay on a moderator's phone. */
const UNCACHED = { staleTime: 0, gcTime: 0 };

type ModerationCallable = "resolveReports" | "setUserSuspension" | "clearRefundFlag";

export interface TargetDetails {
  /** Null where the entry has been locked or deleted. */
  content: Entry | Comment | null;
  author: AccountFlags | null;
}

export function useReportQueue(): UseQueryResult<ReportGroup[]> {
  const { moderation } = useServices();
  const { role } = useCurrentUser();
  return useQuery({
    queryKey: [...QUERY_KEYS.moderation, "reports"],
    queryFn: () => moderation.fetchOpenReports(),
    select: groupReports,
    enabled: role === "moderator",
    ...UNCACHED,
  });
}

export function useHiddenTargets(): PagedQuery<HiddenTarget> {
  const { moderation } = useServices();
  return usePagedQuery({
    queryKey: [...QUERY_KEYS.moderation, "hiddenTargets"],
    fetchPage: (cursor) => moderation.fetchHiddenTargetPage(cursor),
    ...UNCACHED,
  });
}

export function useFlaggedAccounts(): UseQueryResult<AccountFlags[]> {
  const { moderation } = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.moderation, "accounts"],
    queryFn: () => moderation.fetchFlaggedAccounts(),
    ...UNCACHED,
  });
}

export function useTargetDetails(target: ModerationTarget): UseQueryResult<TargetDetails> {
  const { comments, entries, moderation } = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.moderation, getTargetKey(target)],
    queryFn: async () => {
      const [content, author] = await Promise.all([
        target.targetType === "entry"
          ? entries.fetchEntry(target.targetId)
          : comments.fetchComment(target.targetId),
        moderation.fetchAccountFlags(target.targetAuthorId),
      ]);
      return { content, author };
    },
    ...UNCACHED,
  });
}

export function useModerationMutation<Name extends ModerationCallable>(
  name: Name,
): UseMutationResult<unknown, Error, RequestOf<Name>> {
  return useCallableMutation(name, QUERY_KEYS.moderation);
}
