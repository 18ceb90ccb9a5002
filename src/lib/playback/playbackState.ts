import type { Meditation } from "@bandi/domain";

import type { SessionOutcome } from "./SessionTracker";
import type { SleepTimer } from "./sleepTimer";

export type PlaybackStatus = "loading" | "playing" | "paused" | "ended" | "error";

export interface PlaybackState {
  /** Null while the player is closed. */
  meditation: Meditation | null;
  status: PlaybackStatus;
  positionSec: number;
  sessionId: string | null;
  sessionOutcome: SessionOutcome;
  sleepTimer: SleepTimer | null;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  meditation: null,
  status: "paused",
  positionSec: 0,
  sessionId: null,
  sessionOutcome: "in-progress",
  sleepTimer: null,
};
