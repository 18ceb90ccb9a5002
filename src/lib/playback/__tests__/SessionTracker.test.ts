import * as fc from "fast-check";
import sumBy from "lodash/sumBy";

import { SessionTracker } from "../SessionTracker";

/** A ten-minute track that sends its tracker a sample after each action. */
function createPlayer(playbackRate = 1) {
  const tracker = new SessionTracker(600, 0);
  const sample = { positionSec: 0, timestamp: 0, playbackRate };
  return {
    tracker,
    playFor(durationSec) {
      sample.positionSec += durationSec;
      sample.timestamp += (durationSec * 1000) / playbackRate;
      tracker.addSample({ ...sample });
    },
    seekTo(positionSec) {
      sample.positionSec = positionSec;
      tracker.addSample({ ...sample });
    },
    pauseFor(durationSec) {
      sample.timestamp += durationSec * 1000;
      tracker.resumeFrom({ ...sample });
    },
  };
}

it.each([
  [539, "in-progress"],
  [540, "completed"],
])("after %i of 600 seconds the session is %s", (playedSec, outcome) => {
  const player = createPlayer();

  player.playFor(playedSec);

  expect(player.tracker).toMatchObject({ listenedSec: playedSec, outcome });
});

it.each([
  [299, "too-short"],
  [300, "completed"],
])("after %i seconds and a seek to the end the session is %s", (playedSec, outcome) => {
  const player = createPlayer();

  player.playFor(playedSec);
  player.seekTo(600);

  expect(player.tracker).toMatchObject({ listenedSec: playedSec, outcome });
});

it("completes a too-short session once the user goes back and listens", () => {
  const player = createPlayer();
  player.seekTo(590);

  player.seekTo(200);
  player.playFor(340);

  expect(player.tracker.outcome).toBe("completed");
});

it("stays completed when the track loops", () => {
  const player = createPlayer();
  player.playFor(600);

  player.seekTo(0);

  expect(player.tracker.outcome).toBe("completed");
});

it("does not count a seek after a long pause", () => {
  const player = createPlayer();
  player.playFor(10);

  player.pauseFor(3600);
  player.seekTo(550);

  expect(player.tracker).toMatchObject({ listenedSec: 10, outcome: "too-short" });
});

it("counts the track's seconds at a raised playback rate", () => {
  const player = createPlayer(16);

  player.playFor(540);

  expect(player.tracker).toMatchObject({ listenedSec: 540, outcome: "completed" });
});

it("counts a sample that follows a delayed one closely", () => {
  const tracker = new SessionTracker(600, 0);

  tracker.addSample({ positionSec: 1, timestamp: 1900, playbackRate: 1 });
  tracker.addSample({ positionSec: 2, timestamp: 2000, playbackRate: 1 });

  expect(tracker.listenedSec).toBe(2);
});

it("counts exactly the played seconds of any sequence of actions", () => {
  // In steps of 5 seconds, because a seek within 1 second cannot be told from a delayed event.
  const seconds = fc.nat({ max: 120 }).map((stepCount) => stepCount * 5);
  const action = fc.tuple(fc.constantFrom("playFor", "seekTo", "pauseFor"), seconds);

  fc.assert(
    fc.property(fc.array(action), (actions) => {
      const player = createPlayer();

      actions.forEach(([name, valueSec]) => player[name](valueSec));

      const playActions = actions.filter(([name]) => name === "playFor");
      expect(player.tracker.listenedSec).toBe(sumBy(playActions, ([, valueSec]) => valueSec));
    }),
    { seed: 1 },
  );
});
