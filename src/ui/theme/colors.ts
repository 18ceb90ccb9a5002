import type { Accent } from "@/constants/settingsOptions";

export const LIGHT_COLORS = {
  background: "#FAF6EF",
  surface: "#FFFFFF",
  surfaceVariant: "#EFE9DD",
  selectedSurface: "#FFFFFF",
  onSurface: "#23282A",
  onSurfaceVariant: "#59615E",
  outline: "#8A918D",
  outlineVariant: "#EAE3D7",
  tertiary: "#6B4700",
  tertiaryContainer: "#FFE7AE",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorContainer: "#FBE4E1",
  empathy: "#B93358",
  miniPlayer: "#23282A",
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: "#12171A",
  surface: "#1D2428",
  surfaceVariant: "#272F34",
  selectedSurface: "#3B464C",
  onSurface: "#ECE9E2",
  onSurfaceVariant: "#A9B2AF",
  outline: "#75807D",
  outlineVariant: "#2E373C",
  tertiary: "#F7D27F",
  tertiaryContainer: "#3D3112",
  error: "#FFB4AB",
  onError: "#4A211E",
  errorContainer: "#4A211E",
  empathy: "#FF9DB5",
  miniPlayer: "#33424A",
};

interface AccentColors {
  primary: string;
  onPrimary: string;
  primaryContainer: string;
}

export const ACCENT_COLORS: Record<Accent, { light: AccentColors; dark: AccentColors }> = {
  green: {
    light: { primary: "#2F5D50", onPrimary: "#FFFFFF", primaryContainer: "#DFEDE4" },
    dark: { primary: "#9FD3BF", onPrimary: "#0E2C23", primaryContainer: "#213B34" },
  },
  blue: {
    light: { primary: "#3A5F93", onPrimary: "#FFFFFF", primaryContainer: "#E0E9F7" },
    dark: { primary: "#A9C7F5", onPrimary: "#10284A", primaryContainer: "#22344D" },
  },
  violet: {
    light: { primary: "#6B5399", onPrimary: "#FFFFFF", primaryContainer: "#EBE3F7" },
    dark: { primary: "#CDBAF2", onPrimary: "#2A1B4A", primaryContainer: "#342B4A" },
  },
  pink: {
    light: { primary: "#9A4560", onPrimary: "#FFFFFF", primaryContainer: "#F9E2E8" },
    dark: { primary: "#F5B1C4", onPrimary: "#451426", primaryContainer: "#462833" },
  },
  brown: {
    light: { primary: "#96522B", onPrimary: "#FFFFFF", primaryContainer: "#F8E5D6" },
    dark: { primary: "#F3B993", onPrimary: "#421F08", primaryContainer: "#452F20" },
  },
};

/** The colours of artwork, and of text on it, are the same in both themes. */
export const ARTWORK_COLORS = {
  onCover: "#FFFFFF",
  onEmotion: "#23282A",
  playerBackground: "#1D1936",
  glow: "#FFD877",
  onWatts: "#3A2A00",
  breathingGradient: ["#11222A", "#1F4339"],
  wattsGradient: ["#FFE29A", "#FFC757"],
} as const;

/** `hexColor` is `#RRGGBB`, and `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
