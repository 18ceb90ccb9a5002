import clamp from "lodash/clamp";

import {
  INITIAL_PLAYBACK_STATE,
  type PlaybackState,
  type PlaybackStatus,
} from "@/lib/playback/playbackState";
import { SessionTracker } from "@/lib/playback/SessionTracker";
import { createSleepTimer, getFadeGain } from "@/lib/playback/sleepTimer";
import { isLooping, type Meditation, type Session } from "@bandi/domain";

import { createId } from "../device/ids";
import type { AudioPlayers, Unsubscribe } from "../Services";
import { AudioChannel } from "./AudioChannel";

const TIME_UPDATE_INTERVAL_SEC = 0.5;

/** iOS reports a short pause at each loop, which must not count as the user resuming playback. */
const MAX_LOOP_GAP_MS = 2000;

export type CompletedSession = Pick<Session, "id" | "meditationId" | "startedAt" | "listenedSec">;

interface PlaybackDelegate {
  resolveUrl: (meditationId: string) => Promise<string>;
  onStateChange: (state: PlaybackState) => void;
  onSessionCompleted: (session: CompletedSession) => void;
  onBackgroundSoundError: () => void;
}

/**
 * Plays a track over an optional background sound. Android suspends JavaScript timers in the
 * background, so session completion and the sleep timer are driven by player events alone.
 */
export class PlaybackController {
  private readonly main: AudioChannel;
  private readonly background: AudioChannel;
  private state = INITIAL_PLAYBACK_STATE;
  private sessionTracker: SessionTracker | null = null;
  private lockScreenTitle = "";
  private backgroundVolume = 1;
  private pausedAt = 0;

  constructor(
    players: AudioPlayers,
    private readonly delegate: PlaybackDelegate,
  ) {
    this.main = new AudioChannel(players.main);
    this.background = new AudioChannel(players.background);
  }

  /** The returned function also stops playback. */
  subscribeToPlayers(): Unsubscribe {
    const timeSubscription = this.main.player.addListener("timeUpdate", ({ currentTime }) =>
      this.handleTimeUpdate(currentTime),
    );
    const unsubscribeFromMain = this.main.subscribeToStatus((status) => this.handleStatus(status));
    const unsubscribeFromBackground = this.background.subscribeToStatus((status) => {
      if (status === "error") {
        this.background.unloadTrack();
        this.delegate.onBackgroundSoundError();
      }
    });
    return () => {
      this.stopPlayback();
      timeSubscription.remove();
      unsubscribeFromMain();
      unsubscribeFromBackground();
    };
  }

  startPlayback(meditation: Meditation, lockScreenTitle: string): Promise<void> {
    const { sleepTimer, status } = this.state;
    // A timer that was set while nothing played counts from now.
    const restartedTimer = sleepTimer && createSleepTimer(sleepTimer.durationMin, Date.now());

    this.lockScreenTitle = lockScreenTitle;
    this.sessionTracker = new SessionTracker(meditation.durationSec, Date.now());
    this.updateState({
      ...INITIAL_PLAYBACK_STATE,
      meditation,
      status: "loading",
      sessionId: createId(),
      sleepTimer: status === "playing" ? sleepTimer : restartedTimer,
    });
    this.main.player.showNowPlayingNotification = true;
    this.main.player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    return this.loadCurrentTrack();
  }

  /** Also retries after an error, from the same position and in the same session. */
  async loadCurrentTrack(): Promise<void> {
    const { meditation, positionSec } = this.state;
    if (!meditation) {
      return;
    }
    const isLoaded = await this.main.loadTrack({
      resolveUrl: () => this.delegate.resolveUrl(meditation.id),
      isLooping: isLooping(meditation),
      metadata: { title: this.lockScreenTitle, artist: meditation.composerName ?? undefined },
    });
    if (isLoaded) {
      this.seekTo(positionSec);
      this.resumePlayback();
    }
  }

  resumePlayback(): void {
    this.clearExpiredSleepTimer();
    this.applyVolumes();
    this.main.setPlaying(true);
  }

  pausePlayback(): void {
    this.main.setPlaying(false);
    this.background.setPlaying(false);
  }

  stopPlayback(): void {
    this.sessionTracker = null;
    this.main.unloadTrack();
    this.background.unloadTrack();
    this.main.player.showNowPlayingNotification = false;
    this.main.player.timeUpdateEventInterval = 0;
    this.updateState(INITIAL_PLAYBACK_STATE);
  }

  seekTo(positionSec: number): void {
    const clampedSec = clamp(positionSec, 0, this.state.meditation?.durationSec ?? 0);
    this.main.player.currentTime = clampedSec;
    this.updateState({ positionSec: clampedSec });
  }

  seekBy(offsetSec: number): void {
    this.seekTo(this.state.positionSec + offsetSec);
  }

  setSleepTimer(durationMin: number | null): void {
    this.updateState({
      sleepTimer: durationMin === null ? null : createSleepTimer(durationMin, Date.now()),
    });
    this.applyVolumes();
  }

  async setBackgroundSound(meditationId: string | null): Promise<void> {
    if (meditationId === null) {
      this.background.unloadTrack();
      return;
    }
    await this.background.loadTrack({
      resolveUrl: () => this.delegate.resolveUrl(meditationId),
      isLooping: true,
    });
    this.background.setPlaying(this.state.status === "playing");
  }

  setBackgroundVolume(volume: number): void {
    this.backgroundVolume = volume;
    this.applyVolumes();
  }

  private handleStatus(status: PlaybackStatus): void {
    const { meditation, status: previousStatus } = this.state;
    if (!meditation || status === previousStatus) {
      return;
    }
    if (status === "paused") {
      this.pausedAt = Date.now();
    }
    if (status === "playing") {
      if (previousStatus === "paused" && Date.now() - this.pausedAt > MAX_LOOP_GAP_MS) {
        this.clearExpiredSleepTimer();
      }
      const { currentTime: positionSec, playbackRate } = this.main.player;
      this.sessionTracker?.resumeFrom({ positionSec, playbackRate, timestamp: Date.now() });
      this.applyVolumes();
    }
    if (status === "ended") {
      this.recordPosition(meditation.durationSec);
    }
    // The lock screen controls reach only the main player.
    this.background.setPlaying(status === "playing");
    this.updateState({ status });
  }

  private handleTimeUpdate(positionSec: number): void {
    // The lock screen can seek during a pause.
    if (
      this.state.meditation &&
      this.state.status === "paused" &&
      positionSec !== this.state.positionSec
    ) {
      this.updateState({ positionSec });
    }
    if (this.state.status !== "playing") {
      return;
    }
    this.recordPosition(positionSec);
    this.applyVolumes();
    if (getFadeGain(this.state.sleepTimer, Date.now()) === 0) {
      this.pausePlayback();
      this.updateState({ sleepTimer: null });
    }
  }

  private recordPosition(positionSec: number): void {
    const { meditation, sessionId, sessionOutcome: previousOutcome } = this.state;
    if (!meditation || !sessionId || !this.sessionTracker) {
      return;
    }
    this.sessionTracker.addSample({
      positionSec,
      playbackRate: this.main.player.playbackRate,
      timestamp: Date.now(),
    });
    const { outcome, startedAt, listenedSec } = this.sessionTracker;
    this.updateState({ positionSec, sessionOutcome: outcome });

    if (outcome === "completed" && previousOutcome !== "completed") {
      this.delegate.onSessionCompleted({
        id: sessionId,
        meditationId: meditation.id,
        startedAt,
        listenedSec: Math.ceil(listenedSec),
      });
    }
  }

  private clearExpiredSleepTimer(): void {
    if (getFadeGain(this.state.sleepTimer, Date.now()) === 0) {
      this.updateState({ sleepTimer: null });
    }
  }

  private applyVolumes(): void {
    const fadeGain = getFadeGain(this.state.sleepTimer, Date.now());
    this.main.player.volume = fadeGain;
    this.background.player.volume = this.backgroundVolume * fadeGain;
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.delegate.onStateChange(this.state);
  }
}
