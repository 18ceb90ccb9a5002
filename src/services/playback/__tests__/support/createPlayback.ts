import { setImmediate as flushEvents } from "node:timers/promises";

import { advancePlayers, createFakePlayers } from "@/__tests__/support/FakeVideoPlayer";

import { buildMeditation } from "../../../../../dev/documentBuilders";
import { PlaybackController } from "../../PlaybackController";

export { flushEvents };

export const PLATFORMS = ["android", "ios"];
export const BODY_SCAN = buildMeditation({ id: "body-scan", title: "Body scan", durationSec: 600 });
export const RAIN = buildMeditation({
  id: "rain",
  title: "Rain",
  kind: "nature",
  genre: "nature",
  durationSec: 90,
});

/** A call on `players.main` itself is what a lock screen control does. */
export function createPlayback(platform) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const players = createFakePlayers(platform);
  const delegate = {
    resolveUrl: jest.fn(async (meditationId) => `file:///${meditationId}.m4a`),
    onStateChange: jest.fn(),
    onSessionCompleted: jest.fn(),
    onBackgroundSoundError: jest.fn(),
  };
  const controller = new PlaybackController(players, delegate);

  return {
    controller,
    delegate,
    players,
    unsubscribe: controller.subscribeToPlayers(),
    getState: () => delegate.onStateChange.mock.lastCall[0],
    async startTrack(meditation) {
      players.main.durationSec = meditation.durationSec;
      void controller.startPlayback(meditation, meditation.title);
      await flushEvents();
    },
    async advanceTime(durationSec) {
      await flushEvents();
      await advancePlayers(players, durationSec);
      await flushEvents();
    },
  };
}
