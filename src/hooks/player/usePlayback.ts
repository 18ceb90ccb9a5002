import { createContext } from "react";
import { useTranslation } from "react-i18next";

import { getLocalizedTitle } from "@/i18n/localizedContent";
import type { PlaybackState } from "@/lib/playback/playbackState";
import type { PlaybackController } from "@/services/playback/PlaybackController";
import { useAppSelector } from "@/store/store";
import { useRequiredContext } from "@/ui/useRequiredContext";

export const PlaybackControllerContext = createContext<PlaybackController | null>(null);

export function usePlaybackController(): PlaybackController {
  return useRequiredContext(PlaybackControllerContext, "PlaybackControllerContext");
}

/** Selects one field, so that a position update renders only what shows the position. */
export function usePlaybackState<Key extends keyof PlaybackState>(key: Key): PlaybackState[Key] {
  return useAppSelector((state) => state.player.playback[key]);
}

/** The action of a play button: pause, resume, retry or play again. */
export function useTogglePlayback(): () => void {
  const { i18n } = useTranslation();
  const controller = usePlaybackController();
  const meditation = usePlaybackState("meditation");
  const status = usePlaybackState("status");

  return () => {
    if (status === "paused") {
      controller.resumePlayback();
    } else if (status === "error") {
      void controller.loadCurrentTrack();
    } else if (status === "ended" && meditation) {
      void controller.startPlayback(meditation, getLocalizedTitle(meditation, i18n.language));
    } else {
      controller.pausePlayback();
    }
  };
}
