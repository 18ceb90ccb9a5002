import type { VideoMetadata, VideoPlayer, VideoPlayerStatus } from "expo-video";

import type { PlaybackStatus } from "@/lib/playback/playbackState";

import type { Unsubscribe } from "../Services";

const LOAD_TIMEOUT_MS = 20_000;

interface Track {
  resolveUrl: () => Promise<string>;
  isLooping: boolean;
  metadata?: VideoMetadata;
}

/** Wraps one player: it loads tracks safely, and reduces the player's events to one status. */
export class AudioChannel {
  /** Overrides what the player reports: before the source is set, at its end, and after a failure. */
  private phase: "empty" | "loading" | "loaded" | "ended" | "error" = "empty";
  private playerStatus: VideoPlayerStatus = "idle";
  private isPlaying = false;
  private currentTrack: Track | null = null;
  /** False while the player still holds an earlier track, whose errors no longer matter. */
  private hasCurrentSource = false;
  private loadTimerId: ReturnType<typeof setTimeout> | undefined;
  private statusListener: ((status: PlaybackStatus) => void) | undefined;

  constructor(readonly player: VideoPlayer) {}

  subscribeToStatus(listener: (status: PlaybackStatus) => void): Unsubscribe {
    this.statusListener = listener;
    const subscriptions = [
      this.player.addListener("playingChange", ({ isPlaying }) => {
        this.isPlaying = isPlaying;
        // The lock screen can restart a track that has ended.
        this.setPhase(isPlaying && this.phase === "ended" ? "loaded" : this.phase);
      }),
      this.player.addListener("statusChange", ({ status }) => {
        this.playerStatus = status;
        this.setPhase(status === "error" && this.hasCurrentSource ? "error" : this.phase);
      }),
      this.player.addListener("playToEnd", () => {
        if (this.phase === "loaded" && !this.player.loop) {
          this.setPhase("ended");
        }
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  /** Resolves with false if the load failed, or if another track has replaced it meanwhile. */
  async loadTrack(track: Track): Promise<boolean> {
    this.currentTrack = track;
    this.hasCurrentSource = false;
    this.setPhase("loading");
    this.player.pause();
    try {
      const uri = await track.resolveUrl();
      if (this.currentTrack === track) {
        this.hasCurrentSource = true;
        this.player.loop = track.isLooping;
        await this.player.replaceAsync({ uri, metadata: track.metadata });
      }
      return this.finishLoad(track, "loaded");
    } catch {
      return this.finishLoad(track, "error");
    }
  }

  unloadTrack(): void {
    if (this.currentTrack) {
      this.currentTrack = null;
      this.hasCurrentSource = false;
      this.setPhase("empty");
      this.player.pause();
      void this.player.replaceAsync(null);
    }
  }

  setPlaying(shouldPlay: boolean): void {
    if (shouldPlay && this.phase === "loaded") {
      this.player.play();
    } else {
      this.player.pause();
    }
  }

  private finishLoad(track: Track, phase: "loaded" | "error"): boolean {
    if (this.currentTrack !== track || this.phase !== "loading") {
      return false;
    }
    this.setPhase(phase);
    return phase === "loaded";
  }

  private getStatus(): PlaybackStatus {
    if (this.phase !== "loaded") {
      return this.phase === "empty" ? "paused" : this.phase;
    }
    if (this.playerStatus === "loading") {
      return "loading";
    }
    return this.isPlaying ? "playing" : "paused";
  }

  private setPhase(phase: AudioChannel["phase"]): void {
    this.phase = phase;
    const status = this.getStatus();
    clearTimeout(this.loadTimerId);
    if (status === "loading") {
      this.loadTimerId = setTimeout(() => {
        this.setPhase("error");
        this.player.pause();
      }, LOAD_TIMEOUT_MS);
    }
    this.statusListener?.(status);
  }
}
