import { configureStore } from "@reduxjs/toolkit";

import { INITIAL_PLAYBACK_STATE } from "@/lib/playback/playbackState";

import playerReducer, {
  selectSessionReward,
  setPlaybackState,
  setSessionReward,
} from "../slices/playerSlice";

describe("selectSessionReward", () => {
  it.each([
    ["the watts of a recorded session", "rewarded", 5],
    ["0 for a session above the daily cap", "capped", 0],
    ["undefined until the session is recorded", "unrecorded", undefined],
    ["undefined while the player is closed", null, undefined],
  ])("returns %s", (_description, sessionId, expectedReward) => {
    const store = configureStore({ reducer: { player: playerReducer } });
    store.dispatch(setSessionReward({ sessionId: "rewarded", earnedWatts: 5 }));
    store.dispatch(setSessionReward({ sessionId: "capped", earnedWatts: 0 }));

    store.dispatch(setPlaybackState({ ...INITIAL_PLAYBACK_STATE, sessionId }));

    expect(selectSessionReward(store.getState())).toBe(expectedReward);
  });
});
