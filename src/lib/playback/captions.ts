import findLast from "lodash/findLast";

import type { Caption } from "@bandi/domain";

export function getCaptionAt(captions: Caption[], positionSec: number): Caption | undefined {
  return findLast(captions, ({ startSec }) => startSec <= positionSec);
}

/** Formats as `m:ss`. */
export function formatPlaybackTime(timeSec: number): string {
  const wholeSec = Math.max(0, Math.floor(timeSec));
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, "0")}`;
}
