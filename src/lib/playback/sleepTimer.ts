import clamp from "lodash/clamp";

export const SLEEP_TIMER_MINUTES = [15, 30, 60] as const;
const FADE_DURATION_MS = 30_000;

export interface SleepTimer {
  durationMin: number;
  endsAt: number;
}

export function createSleepTimer(durationMin: number, now: number): SleepTimer {
  return { durationMin, endsAt: now + durationMin * 60_000 };
}

/** The factor for every volume: 1 until the fade starts, and 0 when the timer ends. */
export function getFadeGain(sleepTimer: SleepTimer | null, now: number): number {
  return sleepTimer ? clamp((sleepTimer.endsAt - now) / FADE_DURATION_MS, 0, 1) : 1;
}
