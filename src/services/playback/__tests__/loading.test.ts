import { createDeferred } from "@/__tests__/support/createDeferred";

import { BODY_SCAN, createPlayback, flushEvents, PLATFORMS, RAIN } from "./support/createPlayback";

describe.each(PLATFORMS)("load errors on %s", (platform) => {
  it("reports an error when the URL cannot be resolved", async () => {
    const { delegate, getState, startTrack } = createPlayback(platform);
    delegate.resolveUrl.mockRejectedValue(new Error("offline"));

    await startTrack(BODY_SCAN);

    expect(getState().status).toBe("error");
  });

  it("reports an error when the source fails to load", async () => {
    const { players, getState, startTrack } = createPlayback(platform);
    players.main.isNetworkStalled = true;
    await startTrack(BODY_SCAN);

    players.main.failPlayback();
    await flushEvents();

    expect(getState().status).toBe("error");
  });

  it("plays a source that loads within the timeout", async () => {
    const { players, getState, startTrack } = createPlayback(platform);
    players.main.isNetworkStalled = true;
    await startTrack(BODY_SCAN);
    jest.advanceTimersByTime(19_000);

    players.main.finishBuffering();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getState().status).toBe("playing");
  });

  it("does not play a source that loads after the timeout", async () => {
    const { players, getState, startTrack } = createPlayback(platform);
    players.main.isNetworkStalled = true;
    await startTrack(BODY_SCAN);
    jest.advanceTimersByTime(20_000);

    players.main.finishBuffering();
    await flushEvents();

    expect(getState().status).toBe("error");
    expect(players.main.playing).toBe(false);
  });

  it("reports an error when the stream stalls during playback", async () => {
    const { players, getState, startTrack } = createPlayback(platform);
    await startTrack(BODY_SCAN);

    players.main.startBuffering();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getState().status).toBe("error");
  });

  it("retries from the same position in the same session", async () => {
    const { controller, players, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(BODY_SCAN);
    await advanceTime(400);
    const { sessionId } = getState();
    players.main.failPlayback();
    await flushEvents();

    await controller.loadCurrentTrack();
    await advanceTime(140);

    expect(getState()).toMatchObject({ sessionId, positionSec: 540, sessionOutcome: "completed" });
  });
});

describe.each(PLATFORMS)("load races on %s", (platform) => {
  function deferNextUrl(delegate) {
    const deferredUrl = createDeferred();
    delegate.resolveUrl.mockReturnValueOnce(deferredUrl.promise);
    return deferredUrl;
  }

  it("ignores the late URL of a replaced track", async () => {
    const { delegate, players, startTrack } = createPlayback(platform);
    const rainUrl = deferNextUrl(delegate);
    await startTrack(RAIN);
    await startTrack(BODY_SCAN);

    rainUrl.resolve("file:///rain.m4a");
    await flushEvents();

    expect(players.main).toMatchObject({ loop: false, source: { uri: "file:///body-scan.m4a" } });
  });

  it("ignores the late URL failure of a replaced track", async () => {
    const { delegate, getState, startTrack } = createPlayback(platform);
    const rainUrl = deferNextUrl(delegate);
    await startTrack(RAIN);
    await startTrack(BODY_SCAN);

    rainUrl.reject(new Error("offline"));
    await flushEvents();

    expect(getState().status).toBe("playing");
  });

  it("ignores a failure of the previous source while the next URL resolves", async () => {
    const { delegate, players, getState, startTrack } = createPlayback(platform);
    await startTrack(RAIN);
    const bodyScanUrl = deferNextUrl(delegate);
    await startTrack(BODY_SCAN);

    players.main.failPlayback();
    await flushEvents();
    bodyScanUrl.resolve("file:///body-scan.m4a");
    await flushEvents();

    expect(getState().status).toBe("playing");
  });

  it("silences the previous track while the next URL resolves", async () => {
    const { delegate, players, getState, startTrack, advanceTime } = createPlayback(platform);
    await startTrack(RAIN);
    await advanceTime(30);
    deferNextUrl(delegate);

    await startTrack(BODY_SCAN);
    await advanceTime(1);

    expect(players.main.playing).toBe(false);
    expect(getState()).toMatchObject({ status: "loading", positionSec: 0 });
  });

  it("plays a track that replaces a stalled one", async () => {
    const { players, getState, startTrack } = createPlayback(platform);
    players.main.isNetworkStalled = true;
    await startTrack(RAIN);
    players.main.isNetworkStalled = false;

    await startTrack(BODY_SCAN);

    expect(getState()).toMatchObject({ meditation: BODY_SCAN, status: "playing" });
  });

  it("times out a stalled track that replaces a stalled one", async () => {
    const { players, getState, startTrack } = createPlayback(platform);
    players.main.isNetworkStalled = true;
    await startTrack(RAIN);

    await startTrack(BODY_SCAN);
    jest.advanceTimersByTime(20_000);

    expect(getState().status).toBe("error");
  });

  it("does not play a track that was stopped while its URL resolved", async () => {
    const { controller, delegate, players, startTrack } = createPlayback(platform);
    const rainUrl = deferNextUrl(delegate);
    await startTrack(RAIN);

    controller.stopPlayback();
    rainUrl.resolve("file:///rain.m4a");
    await flushEvents();

    expect(players.main).toMatchObject({ playing: false, source: null });
  });
});
