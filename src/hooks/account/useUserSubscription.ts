import { useEffect } from "react";

import type { User } from "@bandi/domain";

import { useEraseLocalAccount } from "./useDeleteAccount";
import { QUERY_KEYS } from "../app/queryKeys";
import { useServices } from "../app/useServices";
import { useUserScope } from "../app/useUserScope";

export function useUserSubscription(): void {
  const { users } = useServices();
  const { userId, queryClient } = useUserScope();
  const eraseLocalAccount = useEraseLocalAccount();

  useEffect(() => {
    if (userId === null) {
      return;
    }
    return users.subscribeToUser(userId, (user) => {
      const previousUser = queryClient.getQueryData<User | null>(QUERY_KEYS.user);
      // Only `deleteAccount` removes the document, and it may have been called on another phone.
      if (previousUser && !user) {
        void eraseLocalAccount();
        return;
      }
      queryClient.setQueryData(QUERY_KEYS.user, user);
      if (user?.wattBalance !== previousUser?.wattBalance) {
        void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.transactions });
      }
    });
  }, [users, userId, queryClient, eraseLocalAccount]);
}
