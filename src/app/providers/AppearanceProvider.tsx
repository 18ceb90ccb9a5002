import { useLocales } from "expo-localization";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactNode, useEffect, useLayoutEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useSetting } from "@/hooks/app/useSetting";
import { applyLanguage, selectLanguage } from "@/i18n/i18n";
import { createTheme } from "@/ui/theme/theme";

/** Applies the theme and the language, from the user's settings or else from the phone's. */
export default function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const phoneColorScheme = useColorScheme();
  const phoneLanguage = selectLanguage(useLocales());
  const [colorMode] = useSetting("colorMode");
  const [accent] = useSetting("accent");
  const [language] = useSetting("language");

  const isDark = (colorMode === "auto" ? phoneColorScheme : colorMode) === "dark";
  const theme = useMemo(() => createTheme(isDark, accent), [isDark, accent]);

  useLayoutEffect(() => applyLanguage(language ?? phoneLanguage), [language, phoneLanguage]);
  // The window's own colour shows behind screen transitions and the keyboard.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
