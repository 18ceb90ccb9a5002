import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { nicknameSchema } from "@bandi/domain";

import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";
import { mapCachedEntries } from "../entries/entryCache";

const DEBOUNCE_DELAY_MS = 400;

/** Undefined while `input` is invalid or its availability is not yet known. */
export function useIsNicknameFree(input: string): boolean | undefined {
  const { users } = useServices();
  const userId = useUserId();
  const [debouncedInput, setDebouncedInput] = useState(input);
  const nickname = input === debouncedInput ? nicknameSchema.safeParse(input).data : undefined;

  useEffect(() => {
    const timerId = setTimeout(() => setDebouncedInput(input), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [input]);

  return useQuery({
    queryKey: ["nicknameReservation", nickname],
    queryFn: nickname ? () => users.fetchNicknameReservation(nickname) : skipToken,
    select: (reservation) => reservation === null || reservation.userId === userId,
    gcTime: 0,
  }).data;
}

export function useUpdateNickname(): UseMutationResult<void, Error, string> {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();

  return useMutation({
    mutationFn: (nickname) => callFunction("updateNickname", { nickname }),
    onSuccess: (_response, authorNickname) =>
      mapCachedEntries(queryClient, (entry) =>
        entry.authorId === userId ? { ...entry, authorNickname } : entry,
      ),
  });
}
