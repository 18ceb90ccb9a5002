import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Accent, ColorMode, Language } from "@/constants/settingsOptions";

/** Belongs to the phone, so it also applies while nobody is signed in. */
export interface Settings {
  colorMode: ColorMode;
  accent: Accent;
  /** Null follows the phone's language. */
  language: Language | null;
  /** Null follows the phone's region. */
  helplineRegionCode: string | null;
  isAppLockEnabled: boolean;
  hasBreathingHaptics: boolean;
  areCaptionsVisible: boolean;
  backgroundSoundId: string | null;
  backgroundVolume: number;
}

export const DEFAULT_SETTINGS: Settings = {
  colorMode: "auto",
  accent: "green",
  language: null,
  helplineRegionCode: null,
  isAppLockEnabled: false,
  hasBreathingHaptics: true,
  areCaptionsVisible: true,
  backgroundSoundId: null,
  backgroundVolume: 0.35,
};

const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
export default settingsSlice.reducer;
