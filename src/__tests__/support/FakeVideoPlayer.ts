import { EventEmitter } from "node:events";

/**
 * Follows `VideoPlayer.kt` and `VideoPlayerObserver.swift` of expo-video. As on a phone, an event
 * is emitted only for a change, and it arrives after the call that caused it has returned.
 */
export class FakeVideoPlayer {
  loop = false;
  playbackRate = 1;
  playing = false;
  showNowPlayingNotification = false;
  status = "idle";
  timeUpdateEventInterval = 0;
  volume = 1;

  source = null;
  durationSec = 600;
  /** While true, a new source stays in `loading` until `finishBuffering` or `failPlayback`. */
  isNetworkStalled = false;

  private readonly emitter = new EventEmitter();
  private positionSec = 0;
  private shouldPlay = false;
  private resolveAssetLoad;

  constructor(private readonly platform) {}

  get currentTime() {
    return this.positionSec;
  }

  set currentTime(positionSec) {
    this.positionSec = positionSec;
    if (this.platform === "ios") {
      this.emitTimeUpdate();
    } else if (this.source && (this.status === "readyToPlay" || this.status === "idle")) {
      // ExoPlayer buffers after every seek.
      this.setStatus("loading");
      this.setStatus("readyToPlay");
    }
  }

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  /** Android resolves at once. iOS resolves when the asset has loaded, failed or been replaced. */
  async replaceAsync(source) {
    this.resolveAssetLoad?.();
    this.source = source;
    this.positionSec = 0;
    this.setStatus(source ? "loading" : "idle");
    if (!source) {
      if (this.platform === "android") {
        this.emitEvent("playToEnd");
      }
    } else if (!this.isNetworkStalled) {
      this.finishBuffering();
    } else if (this.platform === "ios") {
      await new Promise((resolve) => (this.resolveAssetLoad = resolve));
    }
  }

  play() {
    this.shouldPlay = true;
    this.updatePlaying();
  }

  pause() {
    this.shouldPlay = false;
    this.updatePlaying();
  }

  startBuffering() {
    this.setStatus("loading");
  }

  finishBuffering() {
    this.resolveAssetLoad?.();
    this.setStatus("readyToPlay");
  }

  failPlayback() {
    this.resolveAssetLoad?.();
    this.setStatus("error");
  }

  /** Android's clock also emits `timeUpdate` while the player is paused. */
  advanceClock(elapsedSec) {
    if (this.playing) {
      this.positionSec = Math.min(
        this.positionSec + elapsedSec * this.playbackRate,
        this.durationSec,
      );
    }
    if (this.playing || this.platform === "android") {
      this.emitTimeUpdate();
    }
    if (this.playing && this.positionSec === this.durationSec) {
      this.handleEnd();
    }
  }

  private handleEnd() {
    this.emitEvent("playToEnd");
    if (this.platform === "ios") {
      // AVPlayer stops at the end, also when expo-video then restarts it for a loop.
      this.pause();
    }
    if (this.loop) {
      this.positionSec = 0;
      this.play();
    } else if (this.platform === "android") {
      this.setStatus("idle");
    }
  }

  private setStatus(status) {
    if (status !== this.status) {
      this.status = status;
      this.emitEvent("statusChange", { status });
      this.updatePlaying();
    }
  }

  private updatePlaying() {
    const isPlaying = this.shouldPlay && this.status === "readyToPlay";
    if (isPlaying !== this.playing) {
      this.playing = isPlaying;
      this.emitEvent("playingChange", { isPlaying });
    }
  }

  private emitTimeUpdate() {
    if (this.timeUpdateEventInterval > 0) {
      this.emitEvent("timeUpdate", { currentTime: this.positionSec });
    }
  }

  private emitEvent(eventName, payload = undefined) {
    void Promise.resolve().then(() => this.emitter.emit(eventName, payload));
  }
}

const TICK_SEC = 0.5;

export function createFakePlayers(platform) {
  return { main: new FakeVideoPlayer(platform), background: new FakeVideoPlayer(platform) };
}

/** Moves the wall clock and the players, but fires no timer, as in the background on Android. */
export async function advancePlayers(players, durationSec) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += TICK_SEC) {
    jest.setSystemTime(Date.now() + TICK_SEC * 1000);
    players.main.advanceClock(TICK_SEC);
    players.background.advanceClock(TICK_SEC);
    await Promise.resolve();
  }
}
