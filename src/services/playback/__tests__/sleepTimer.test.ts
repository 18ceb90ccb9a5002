import { BODY_SCAN, createPlayback, PLATFORMS, RAIN } from "./support/createPlayback";

const LONG_MEDITATION = { ...BODY_SCAN, durationSec: 3600 };

describe.each(PLATFORMS)("the sleep timer on %s, with timers frozen", (platform) => {
  async function startWithTimer(meditation) {
    const playback = createPlayback(platform);
    playback.controller.setBackgroundVolume(0.4);
    await playback.startTrack(meditation);
    await playback.controller.setBackgroundSound("rain");
    playback.controller.setSleepTimer(15);
    return playback;
  }

  function getVolumes({ main, background }) {
    return [main.volume, background.volume];
  }

  it("keeps the full volumes until the last 30 seconds", async () => {
    const { players, advanceTime } = await startWithTimer(LONG_MEDITATION);

    await advanceTime(870);

    expect(getVolumes(players)).toEqual([1, 0.4]);
  });

  it("fades both players in proportion", async () => {
    const { players, advanceTime } = await startWithTimer(LONG_MEDITATION);

    await advanceTime(885);

    expect(getVolumes(players)).toEqual([0.5, 0.2]);
  });

  it("stops both players on time", async () => {
    const { players, getState, advanceTime } = await startWithTimer(LONG_MEDITATION);

    await advanceTime(960);

    expect(getState()).toMatchObject({ status: "paused", positionSec: 900, sleepTimer: null });
    expect([players.main.playing, players.background.playing]).toEqual([false, false]);
  });

  it("stops a looping track whose loop ends together with the timer", async () => {
    const { players, advanceTime } = await startWithTimer(RAIN);

    await advanceTime(901);

    expect(players.main.playing).toBe(false);
  });

  it("restores the volumes when playback resumes after a fade-out", async () => {
    const { controller, players, advanceTime } = await startWithTimer(LONG_MEDITATION);
    await advanceTime(900);

    controller.resumePlayback();

    expect(players.main.playing).toBe(true);
    expect(getVolumes(players)).toEqual([1, 0.4]);
  });

  it("restores the volumes when the lock screen resumes after a fade-out", async () => {
    const { players, advanceTime } = await startWithTimer(LONG_MEDITATION);
    await advanceTime(900);

    players.main.play();
    await advanceTime(1);

    expect(getVolumes(players)).toEqual([1, 0.4]);
  });

  it("restores the volumes when the timer is turned off during the fade", async () => {
    const { controller, players, advanceTime } = await startWithTimer(LONG_MEDITATION);
    await advanceTime(890);

    controller.setSleepTimer(null);

    expect(getVolumes(players)).toEqual([1, 0.4]);
  });

  it("resumes after the timer expired during a pause", async () => {
    const { controller, players, advanceTime } = await startWithTimer(LONG_MEDITATION);
    controller.pausePlayback();
    await advanceTime(1000);

    controller.resumePlayback();
    await advanceTime(5);

    expect(players.main).toMatchObject({ playing: true, volume: 1 });
  });

  it("resumes from the lock screen after the timer expired during a pause", async () => {
    const { players, advanceTime } = await startWithTimer(LONG_MEDITATION);
    players.main.pause();
    await advanceTime(1000);

    players.main.play();
    await advanceTime(5);

    expect(players.main).toMatchObject({ playing: true, volume: 1 });
  });

  it("counts from the start of playback when it was set earlier", async () => {
    const { controller, getState, startTrack, advanceTime } = createPlayback(platform);
    controller.setSleepTimer(15);
    await advanceTime(300);

    await startTrack(RAIN);

    expect(getState().sleepTimer.endsAt).toBe(Date.now() + 900_000);
  });

  it("keeps its end when another track replaces the playing one", async () => {
    const { getState, startTrack, advanceTime } = await startWithTimer(LONG_MEDITATION);
    await advanceTime(300);

    await startTrack(RAIN);

    expect(getState().sleepTimer.endsAt).toBe(Date.now() + 600_000);
  });
});
