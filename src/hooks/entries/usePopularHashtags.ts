import { useQuery } from "@tanstack/react-query";

import { useServices } from "../app/useServices";

const STALE_TIME_MS = 60 * 60_000;

export function usePopularHashtags(): string[] {
  const { entries } = useServices();
  const { data = [] } = useQuery({
    queryKey: ["popularHashtags"],
    queryFn: () => entries.fetchPopularHashtags(),
    staleTime: STALE_TIME_MS,
    meta: { offlinePriority: "feed" },
  });
  return data;
}
