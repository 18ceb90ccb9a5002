import {
  type QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import noop from "lodash/noop";

import type { Services } from "@/services/Services";
import type { MeditationAudio } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import { useServices } from "../app/useServices";

function createAudioQuery(
  { meditations }: Services,
  meditationId: string,
): Pick<UseQueryOptions<MeditationAudio>, "queryKey" | "queryFn" | "networkMode" | "meta"> {
  return {
    queryKey: QUERY_KEYS.meditationAudio(meditationId),
    queryFn: () => meditations.fetchAudio(meditationId),
    // Offline, a track that was never played fails at once and does not wait for a connection.
    networkMode: "always",
    meta: { offlinePriority: "essential" },
  };
}

export function useMeditationAudio(meditationId: string): UseQueryResult<MeditationAudio> {
  return useQuery({ ...createAudioQuery(useServices(), meditationId), refetchOnMount: "always" });
}

/** Also starts the download for offline use, without waiting for it. */
export async function resolveAudioUrl(
  services: Services,
  queryClient: QueryClient,
  meditationId: string,
): Promise<string> {
  const { audioKey } = await queryClient.query({
    ...createAudioQuery(services, meditationId),
    staleTime: "static",
  });
  // A failed download is repeated the next time that the track plays.
  services.mediaStore.download(audioKey).catch(noop);
  return services.mediaStore.getUrl(audioKey);
}
