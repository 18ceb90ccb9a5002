import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useMemo } from "react";

import OverlayProvider from "@/ui/overlay/OverlayProvider";
import { useAppTheme } from "@/ui/theme/theme";

export default function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { dark, colors } = useAppTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}
