import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Fraunces_500Medium } from "@expo-google-fonts/fraunces/500Medium";
import { configureFonts } from "react-native-paper";

export const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Fraunces_500Medium,
  ...MaterialCommunityIcons.font,
};

// The weights also apply to Hangul, which falls back to the system font.
const HEADING = { fontFamily: "Fraunces_500Medium", fontWeight: "500", letterSpacing: 0 } as const;
const REGULAR = { fontFamily: "Figtree_400Regular", fontWeight: "400", letterSpacing: 0 } as const;
const SEMIBOLD = {
  fontFamily: "Figtree_600SemiBold",
  fontWeight: "600",
  letterSpacing: 0,
} as const;

export const FONTS = configureFonts({
  config: {
    default: { ...REGULAR, fontSize: 16, lineHeight: 24 },
    displayLarge: { ...HEADING, fontSize: 54, lineHeight: 64 },
    displayMedium: { ...HEADING, fontSize: 44, lineHeight: 52 },
    displaySmall: { ...HEADING, fontSize: 32, lineHeight: 39 },
    headlineMedium: { ...HEADING, fontSize: 27, lineHeight: 35 },
    headlineSmall: { ...HEADING, fontSize: 24, lineHeight: 34 },
    titleLarge: { ...HEADING, fontSize: 21, lineHeight: 29 },
    titleMedium: { ...HEADING, fontSize: 19, lineHeight: 26 },
    titleSmall: { ...SEMIBOLD, fontSize: 16, lineHeight: 22 },
    bodyLarge: { ...REGULAR, fontSize: 18, lineHeight: 28 },
    bodyMedium: { ...REGULAR, fontSize: 16, lineHeight: 24 },
    bodySmall: { ...REGULAR, fontSize: 13, lineHeight: 18 },
    labelLarge: { ...SEMIBOLD, fontSize: 16, lineHeight: 22 },
    labelMedium: { ...SEMIBOLD, fontSize: 14, lineHeight: 20 },
    labelSmall: { ...SEMIBOLD, fontSize: 12, lineHeight: 16 },
  },
});
