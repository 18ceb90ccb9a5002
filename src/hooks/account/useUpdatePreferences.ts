import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { type UserPreferences, userPreferencesSchema } from "@bandi/domain";

import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";

/** The user's document listener shows the change at once, and reverts it if the write is denied. */
export function useUpdatePreferences(): UseMutationResult<void, Error, Partial<UserPreferences>> {
  const { users } = useServices();
  const userId = useUserId();
  return useMutation({
    mutationFn: (preferences) =>
      users.updatePreferences(userId, userPreferencesSchema.partial().parse(preferences)),
  });
}
