import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { skipToken } from "@tanstack/react-query";
import { createContext } from "react";

import { useRequiredContext } from "@/ui/useRequiredContext";
import type { User } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import { useServices } from "../app/useServices";
import { useUserScope } from "../app/useUserScope";

export const CurrentUserContext = createContext<User | null>(null);

/** For screens that show only after Onboarding. */
export function useCurrentUser(): User {
  return useRequiredContext(CurrentUserContext, "CurrentUserContext");
}

/** `data` is null for an account that has not finished Onboarding. */
export function useUserQuery(): UseQueryResult<User | null> {
  const { users } = useServices();
  const { userId } = useUserScope();

  return useQuery({
    queryKey: QUERY_KEYS.user,
    queryFn: userId === null ? skipToken : () => users.fetchUser(userId),
    // `useUserSubscription` keeps it current.
    staleTime: Infinity,
    meta: { offlinePriority: "essential" },
  });
}
