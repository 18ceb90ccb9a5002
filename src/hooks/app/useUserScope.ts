import { createContext } from "react";

import type { UserScope } from "@/store/userScope";
import { useRequiredContext } from "@/ui/useRequiredContext";

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, "UserScopeContext");
}

/** Unlike `useCurrentUser`, does not render again when the user's document changes. */
export function useUserId(): string {
  const { userId } = useUserScope();
  if (userId === null) {
    throw new Error("useUserId requires a signed-in user, but userId is null");
  }
  return userId;
}
