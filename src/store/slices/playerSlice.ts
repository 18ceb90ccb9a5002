import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { INITIAL_PLAYBACK_STATE, type PlaybackState } from "@/lib/playback/playbackState";
import type { Emotion } from "@bandi/domain";

interface PlayerState {
  playback: PlaybackState;
  earnedWattsBySessionId: Record<string, number>;
  /** The emotion of the entry that was just written, until its suggestion is dismissed. */
  suggestionEmotion: Emotion | null;
}

const initialState: PlayerState = {
  playback: INITIAL_PLAYBACK_STATE,
  earnedWattsBySessionId: {},
  suggestionEmotion: null,
};

const playerSlice = createSlice({
  name: "player",
  initialState,
  reducers: {
    setPlaybackState: (state, action: PayloadAction<PlaybackState>) => {
      state.playback = action.payload;
    },
    setSessionReward: (
      state,
      action: PayloadAction<{ sessionId: string; earnedWatts: number }>,
    ) => {
      state.earnedWattsBySessionId[action.payload.sessionId] = action.payload.earnedWatts;
    },
    setSuggestionEmotion: (state, action: PayloadAction<Emotion | null>) => {
      state.suggestionEmotion = action.payload;
    },
  },
  selectors: {
    /** Undefined until the server has recorded the current session. */
    selectSessionReward: ({ playback, earnedWattsBySessionId }) =>
      playback.sessionId === null ? undefined : earnedWattsBySessionId[playback.sessionId],
  },
});

export const { setPlaybackState, setSessionReward, setSuggestionEmotion } = playerSlice.actions;
export const { selectSessionReward } = playerSlice.selectors;
export default playerSlice.reducer;
