import { BODY_SCAN, createPlayback, flushEvents, PLATFORMS } from "./support/createPlayback";

describe.each(PLATFORMS)("the background sound on %s", (platform) => {
  async function startWithRain() {
    const playback = createPlayback(platform);
    playback.players.background.durationSec = 90;
    await playback.startTrack(BODY_SCAN);
    await playback.controller.setBackgroundSound("rain");
    return playback;
  }

  it("loops under the track", async () => {
    const { players, advanceTime } = await startWithRain();

    await advanceTime(200);

    expect(players.background).toMatchObject({
      playing: true,
      source: { uri: "file:///rain.m4a" },
    });
  });

  it("stays silent when None was chosen during a pause", async () => {
    const { controller, players, advanceTime } = await startWithRain();
    controller.pausePlayback();
    await controller.setBackgroundSound(null);

    controller.resumePlayback();
    await advanceTime(1);

    expect(players.main.playing).toBe(true);
    expect(players.background).toMatchObject({ playing: false, source: null });
  });

  it("does not start while the track is paused", async () => {
    const { controller, players, advanceTime } = await startWithRain();
    controller.pausePlayback();
    await advanceTime(1);

    await controller.setBackgroundSound("waves");

    expect(players.background.playing).toBe(false);
  });

  it("pauses with the lock screen's pause control", async () => {
    const { players } = await startWithRain();

    players.main.pause();
    await flushEvents();

    expect(players.background.playing).toBe(false);
  });

  it("resumes with the lock screen's play control", async () => {
    const { controller, players } = await startWithRain();
    controller.pausePlayback();
    await flushEvents();

    players.main.play();
    await flushEvents();

    expect(players.background.playing).toBe(true);
  });

  it("stops when the track ends", async () => {
    const { players, advanceTime } = await startWithRain();

    await advanceTime(600);

    expect(players.background.playing).toBe(false);
  });

  it("stays silent when None is chosen before the sound has loaded", async () => {
    const { controller, players } = await startWithRain();

    await Promise.all([
      controller.setBackgroundSound("waves"),
      controller.setBackgroundSound(null),
    ]);

    expect(players.background).toMatchObject({ playing: false, source: null });
  });

  it("reports its failure once and leaves the track playing", async () => {
    const { delegate, players, getState } = await startWithRain();

    players.background.failPlayback();
    await flushEvents();

    expect(delegate.onBackgroundSoundError).toHaveBeenCalledTimes(1);
    expect(getState().status).toBe("playing");
  });
});
