import { t } from "i18next";
import { useEffect, useState } from "react";

import { getLocalDate, getTimeZone } from "@/lib/localDates";
import { type CompletedSession, PlaybackController } from "@/services/playback/PlaybackController";
import { enqueueOutboxItem } from "@/store/enqueueOutboxItem";
import { setPlaybackState } from "@/store/slices/playerSlice";
import { updateSettings } from "@/store/slices/settingsSlice";
import { useShowToast } from "@/ui/toast/ToastProvider";
import { isLooping } from "@bandi/domain";

import { usePlaybackState } from "./usePlayback";
import { useErrorToast } from "../app/useErrorToast";
import { useServices } from "../app/useServices";
import { useSetting } from "../app/useSetting";
import { useUserId, useUserScope } from "../app/useUserScope";
import { resolveAudioUrl } from "../meditations/useMeditationAudio";

function useBackgroundSoundSync(controller: PlaybackController): void {
  const meditation = usePlaybackState("meditation");
  const [backgroundSoundId] = useSetting("backgroundSoundId");
  const [backgroundVolume] = useSetting("backgroundVolume");
  // A looping track is itself a background sound.
  const activeSoundId = meditation && !isLooping(meditation) ? backgroundSoundId : null;

  useEffect(() => controller.setBackgroundVolume(backgroundVolume), [controller, backgroundVolume]);
  useEffect(() => void controller.setBackgroundSound(activeSoundId), [controller, activeSoundId]);
}

/** Connects a controller to the user's store, outbox and settings. */
export function useCreatePlaybackController(): PlaybackController {
  const services = useServices();
  const scope = useUserScope();
  const userId = useUserId();
  const showToast = useShowToast();
  const showError = useErrorToast();

  function enqueueSession({ id, ...session }: CompletedSession): void {
    const dates = { localDate: getLocalDate(session.startedAt), timeZone: getTimeZone() };
    const request = { ...session, ...dates, sessionId: id, userId };
    enqueueOutboxItem(scope, { id, type: "completeSession", request }).catch(showError);
  }

  function handleBackgroundSoundError(): void {
    scope.store.dispatch(updateSettings({ backgroundSoundId: null }));
    showToast(t("player.backgroundSoundError"));
  }

  const [controller] = useState(
    () =>
      new PlaybackController(services.audioPlayers, {
        resolveUrl: (meditationId) => resolveAudioUrl(services, scope.queryClient, meditationId),
        onStateChange: (state) => scope.store.dispatch(setPlaybackState(state)),
        onSessionCompleted: enqueueSession,
        onBackgroundSoundError: handleBackgroundSoundError,
      }),
  );

  useEffect(() => controller.subscribeToPlayers(), [controller]);
  useBackgroundSoundSync(controller);

  return controller;
}
