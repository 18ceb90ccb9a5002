import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import type { CallableName, RequestOf, ResponseOf } from "@bandi/domain";

import { useServices } from "./useServices";

/** On success, the queries under `staleQueryKey` are read again. */
export function useCallableMutation<Name extends CallableName>(
  name: Name,
  staleQueryKey?: QueryKey,
): UseMutationResult<ResponseOf<Name>, Error, RequestOf<Name>> {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (request) => callFunction(name, request),
    onSuccess: () => staleQueryKey && queryClient.invalidateQueries({ queryKey: staleQueryKey }),
  });
}
