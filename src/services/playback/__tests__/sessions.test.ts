import { BODY_SCAN, createPlayback, PLATFORMS, RAIN } from "./support/createPlayback";

describe.each(PLATFORMS)("sessions on %s, with timers frozen", (platform) => {
  it("does not complete before 90% of the duration", async () => {
    const { delegate, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(BODY_SCAN);

    await advanceTime(539.5);

    expect(delegate.onSessionCompleted).not.toHaveBeenCalled();
  });

  it("completes at 90% of the duration", async () => {
    const { delegate, getState, startTrack, advanceTime } = createPlayback(platform);
    const startedAt = Date.now();
    await startTrack(BODY_SCAN);

    await advanceTime(540);

    expect(delegate.onSessionCompleted).toHaveBeenCalledWith({
      id: getState().sessionId,
      meditationId: "body-scan",
      startedAt,
      listenedSec: 540,
    });
  });

  it("completes once however often the track loops", async () => {
    const { delegate, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(RAIN);

    await advanceTime(400);

    expect(getState()).toMatchObject({ status: "playing", positionSec: 40 });
    expect(delegate.onSessionCompleted).toHaveBeenCalledTimes(1);
  });

  it("does not count a seek to the end", async () => {
    const { controller, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(BODY_SCAN);

    controller.seekTo(590);
    await advanceTime(10);

    expect(getState()).toMatchObject({ status: "ended", sessionOutcome: "too-short" });
  });

  it("does not count a seek from the lock screen", async () => {
    const { players, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(BODY_SCAN);

    players.main.currentTime = 550;
    await advanceTime(5);

    expect(getState()).toMatchObject({ positionSec: 555, sessionOutcome: "too-short" });
  });

  it("does not count a seek that follows a long pause", async () => {
    const { controller, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(BODY_SCAN);
    controller.pausePlayback();
    await advanceTime(900);

    controller.seekTo(550);
    controller.resumePlayback();
    await advanceTime(5);

    expect(getState().sessionOutcome).toBe("too-short");
  });

  it.each([
    { listenedSec: 299, expectedOutcome: "too-short" },
    { listenedSec: 300, expectedOutcome: "completed" },
  ])(
    "is $expectedOutcome after $listenedSec of 600 seconds were played",
    async ({ listenedSec, expectedOutcome }) => {
      const { controller, getState, startTrack, advanceTime } = createPlayback(platform);
      await startTrack(BODY_SCAN);

      controller.seekTo(600 - listenedSec);
      await advanceTime(listenedSec);

      expect(getState()).toMatchObject({ status: "ended", sessionOutcome: expectedOutcome });
    },
  );

  it("counts the position of the track at a raised playback rate", async () => {
    const { players, getState, startTrack, advanceTime } = createPlayback(platform);
    players.main.playbackRate = 10;
    await startTrack(BODY_SCAN);

    await advanceTime(54);

    expect(getState().sessionOutcome).toBe("completed");
  });

  it("records a new session when a finished track is played again", async () => {
    const { delegate, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(BODY_SCAN);
    await advanceTime(600);

    await startTrack(BODY_SCAN);
    await advanceTime(600);

    const [[firstSession], [secondSession]] = delegate.onSessionCompleted.mock.calls;
    expect(secondSession.id).not.toBe(firstSession.id);
  });
});
