import type { ReactNode } from "react";

import { isQueryOffline, type QueryStatus } from "@/lib/queryStatus";

import ErrorState from "./ErrorState";
import Skeleton, { type SkeletonShape } from "./Skeleton";

interface Props {
  query: QueryStatus;
  skeletonShape: SkeletonShape;
}

/** What shows while `query` has no data: a skeleton, the offline state or the error state. */
export default function QueryFallback({ query, skeletonShape }: Props): ReactNode {
  if (query.isFetching || (!query.isPaused && !query.error)) {
    return <Skeleton shape={skeletonShape} />;
  }
  return <ErrorState isOffline={isQueryOffline(query)} onRetry={() => query.refetch()} />;
}
