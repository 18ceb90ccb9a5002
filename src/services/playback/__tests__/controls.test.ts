import { INITIAL_PLAYBACK_STATE } from "@/lib/playback/playbackState";

import { BODY_SCAN, createPlayback, flushEvents, PLATFORMS, RAIN } from "./support/createPlayback";

describe.each(PLATFORMS)("playback controls on %s", (platform) => {
  it("shows the title and the composer on the lock screen", async () => {
    const { players, startTrack } = createPlayback(platform);

    await startTrack({ ...BODY_SCAN, composerName: "Bandi" });

    expect(players.main).toMatchObject({
      showNowPlayingNotification: true,
      source: { metadata: { title: "Body scan", artist: "Bandi" } },
    });
  });

  it("ends a meditation that follows a looping track", async () => {
    const { players, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(RAIN);
    await advanceTime(100);

    await startTrack(BODY_SCAN);
    await advanceTime(610);

    expect(getState()).toMatchObject({ status: "ended", positionSec: 600 });
    expect(players.main.playing).toBe(false);
  });

  it.each([
    { startSec: 100, offsetSec: 15, expectedSec: 115 },
    { startSec: 5, offsetSec: -15, expectedSec: 0 },
    { startSec: 595, offsetSec: 15, expectedSec: 600 },
  ])(
    "skips by $offsetSec from $startSec to $expectedSec",
    async ({ startSec, offsetSec, expectedSec }) => {
      const { controller, players, startTrack } = createPlayback(platform);
      await startTrack(BODY_SCAN);
      controller.seekTo(startSec);

      controller.seekBy(offsetSec);

      expect(players.main.currentTime).toBe(expectedSec);
    },
  );

  it("follows a seek from the lock screen during a pause", async () => {
    const { players, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(BODY_SCAN);
    players.main.pause();

    players.main.currentTime = 200;
    await advanceTime(1);

    expect(getState()).toMatchObject({ status: "paused", positionSec: 200 });
  });

  it("follows a restart of a finished track from the lock screen", async () => {
    const { players, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(BODY_SCAN);
    await advanceTime(600);

    players.main.currentTime = 0;
    players.main.play();
    await advanceTime(5);

    expect(getState()).toMatchObject({ status: "playing", positionSec: 5 });
  });

  it("releases the source and the lock screen when stopped", async () => {
    const { controller, players, getState, startTrack } = createPlayback(platform);
    await startTrack(BODY_SCAN);

    controller.stopPlayback();
    await flushEvents();

    expect(getState()).toEqual(INITIAL_PLAYBACK_STATE);
    expect(players.main).toMatchObject({
      source: null,
      showNowPlayingNotification: false,
      timeUpdateEventInterval: 0,
    });
  });

  it("plays a track that is started immediately after a stop", async () => {
    const { controller, getState, startTrack } = createPlayback(platform);
    await startTrack(RAIN);

    controller.stopPlayback();
    await startTrack(BODY_SCAN);

    expect(getState()).toMatchObject({ meditation: BODY_SCAN, status: "playing" });
  });

  it("stops both players when it is unsubscribed", async () => {
    const { controller, players, startTrack, unsubscribe } = createPlayback(platform);
    await startTrack(BODY_SCAN);
    await controller.setBackgroundSound("rain");

    unsubscribe();

    expect([players.main.playing, players.background.playing]).toEqual([false, false]);
  });
});
