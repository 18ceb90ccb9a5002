import { hasMinimumListeningTime, hasReachedCompletionPosition } from "@bandi/domain";

/** Allows for the delay between the player's clock and the delivery of its event. */
const EVENT_DELAY_TOLERANCE_SEC = 1;

export type SessionOutcome = "in-progress" | "too-short" | "completed";

interface PositionSample {
  positionSec: number;
  timestamp: number;
  playbackRate: number;
}

/** Measures how much of a track was played, from its position samples alone. */
export class SessionTracker {
  listenedSec = 0;
  outcome: SessionOutcome = "in-progress";
  private lastSample: PositionSample;

  constructor(
    private readonly durationSec: number,
    readonly startedAt: number,
  ) {
    this.lastSample = { positionSec: 0, timestamp: startedAt, playbackRate: 1 };
  }

  /** Continues from `sample` without counting the distance to it, as after a pause. */
  resumeFrom(sample: PositionSample): void {
    this.lastSample = sample;
  }

  /** A position that moved faster than playback can is a seek, also one from the lock screen. */
  addSample(sample: PositionSample): void {
    const advanceSec = sample.positionSec - this.lastSample.positionSec;
    const elapsedSec = (sample.timestamp - this.lastSample.timestamp) / 1000;
    if (
      advanceSec > 0 &&
      advanceSec <= (elapsedSec + EVENT_DELAY_TOLERANCE_SEC) * sample.playbackRate
    ) {
      this.listenedSec += advanceSec;
    }
    this.lastSample = sample;

    if (this.outcome !== "completed") {
      this.outcome = this.getOutcomeAt(sample.positionSec);
    }
  }

  private getOutcomeAt(positionSec: number): SessionOutcome {
    if (!hasReachedCompletionPosition(positionSec, this.durationSec)) {
      return "in-progress";
    }
    return hasMinimumListeningTime(this.listenedSec, this.durationSec) ? "completed" : "too-short";
  }
}
