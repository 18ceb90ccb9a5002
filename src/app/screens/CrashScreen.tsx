import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { DEFAULT_SETTINGS } from "@/store/slices/settingsSlice";
import Button from "@/ui/Button";
import EmptyState from "@/ui/states/EmptyState";
import { createTheme } from "@/ui/theme/theme";

/** Also shows when storage cannot be read at launch, so it depends on no stored setting. */
export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const theme = createTheme(useColorScheme() === "dark", DEFAULT_SETTINGS.accent);

  useEffect(() => void hideSplashScreen(), []);

  return (
    <ThemeProvider theme={theme}>
      <ScrollView
        style={{ backgroundColor: theme.colors.background }}
        contentContainerStyle={styles.content}
      >
        <EmptyState
          coverKey="rain"
          title={t("states.crash.title")}
          description={t("states.crash.description")}
        >
          <Button icon="refresh" label={t("common.retry")} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
