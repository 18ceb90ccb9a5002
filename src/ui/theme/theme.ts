import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from "react-native-paper";

import type { Accent } from "@/constants/settingsOptions";

import { ACCENT_COLORS, applyOpacity, ARTWORK_COLORS, DARK_COLORS, LIGHT_COLORS } from "./colors";
import { FONTS } from "./fonts";

export type AppTheme = MD3Theme & { colors: typeof LIGHT_COLORS };
export type ColorRole = Exclude<keyof AppTheme["colors"], "elevation">;

/** Sets every Material role, so that Paper's components show none of their default colours. */
export function createTheme(isDark: boolean, accent: Accent): AppTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const neutral = isDark ? DARK_COLORS : LIGHT_COLORS;
  const { primary, onPrimary, primaryContainer } = ACCENT_COLORS[accent][isDark ? "dark" : "light"];
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: {
      ...baseTheme.colors,
      ...neutral,
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer: neutral.onSurface,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: neutral.onSurface,
      onTertiary: neutral.tertiaryContainer,
      onTertiaryContainer: neutral.tertiary,
      onErrorContainer: neutral.error,
      onBackground: neutral.onSurface,
      inverseSurface: neutral.onSurface,
      inverseOnSurface: neutral.background,
      inversePrimary: ACCENT_COLORS[accent][isDark ? "light" : "dark"].primary,
      surfaceDisabled: applyOpacity(neutral.onSurface, 0.12),
      onSurfaceDisabled: applyOpacity(neutral.onSurface, 0.38),
      backdrop: applyOpacity("#030506", isDark ? 0.78 : 0.55),
      elevation: {
        level0: "transparent",
        level1: neutral.surface,
        level2: neutral.surface,
        level3: neutral.surface,
        level4: neutral.surface,
        level5: neutral.surface,
      },
    },
  };
}

const darkTheme = createTheme(true, "green");

/** White text and controls, for content that lies on dark artwork. */
export const ARTWORK_THEME: AppTheme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    background: "transparent",
    surface: applyOpacity(ARTWORK_COLORS.onCover, 0.1),
    surfaceVariant: applyOpacity(ARTWORK_COLORS.onCover, 0.22),
    onSurface: ARTWORK_COLORS.onCover,
    onSurfaceVariant: applyOpacity(ARTWORK_COLORS.onCover, 0.8),
    primary: ARTWORK_COLORS.onCover,
    onPrimary: ARTWORK_COLORS.playerBackground,
  },
};

/** Dark text and controls, for content that lies on the gold balance card. */
export const WATTS_THEME: AppTheme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    onSurface: ARTWORK_COLORS.onWatts,
    primary: ARTWORK_COLORS.onWatts,
    onPrimary: ARTWORK_COLORS.onCover,
  },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
