import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { ConnectionError } from "@/lib/errors";
import type { PagedQuery } from "@/lib/queryStatus";
import { assertOnline } from "@/services/firebase/sendRequest";
import type { Billing } from "@/services/Services";
import {
  advanceDailyCounts,
  type DailyCounts,
  type PurchaseStatus,
  type RewardReason,
  WATT_PACK,
  type WattTransaction,
} from "@bandi/domain";

import { useCurrentUser } from "../account/useCurrentUser";
import { QUERY_KEYS } from "../app/queryKeys";
import { useToday } from "../app/useClock";
import { usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";

export function useTodaysRewards(): DailyCounts<RewardReason> {
  return advanceDailyCounts(useCurrentUser().dailyRewards, useToday());
}

export function useTransactions(): PagedQuery<WattTransaction> {
  const { users } = useServices();
  const { id: userId } = useCurrentUser();
  return usePagedQuery({
    queryKey: QUERY_KEYS.transactions,
    fetchPage: (cursor) => users.fetchTransactionPage(userId, cursor),
    meta: { offlinePriority: "records" },
  });
}

export function usePurchase(billing: Billing): UseMutationResult<PurchaseStatus, Error, void> {
  const { callFunction } = useServices();

  return useMutation({
    mutationFn: async () => {
      assertOnline();
      const receipt = await billing.buy(WATT_PACK);
      try {
        const { status } = await callFunction("verifyPurchase", { receipt });
        return status;
      } catch (error) {
        // The store's notification credits the payment, so the user must not be led to pay again.
        if (error instanceof ConnectionError) {
          return "pending";
        }
        throw error;
      }
    },
  });
}
