import type { ReactNode } from "react";

import { useRelativeTime } from "@/hooks/app/useRelativeTime";

/** Goes inside a `Text`. As its own component, it is all that renders when the clock advances. */
export default function RelativeTime({ timestamp }: { timestamp: number }): ReactNode {
  return useRelativeTime(timestamp);
}
