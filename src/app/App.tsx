import { focusManager, notifyManager, onlineManager } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext } from "@/hooks/app/useServices";
import { initializeI18n } from "@/i18n/i18n";
import { subscribeToAppState, subscribeToConnectivity } from "@/services/device/deviceState";
import type { Services } from "@/services/Services";
import ToastProvider from "@/ui/toast/ToastProvider";

import AppLockGate from "./navigation/AppLockGate";
import AppNavigation from "./navigation/AppNavigation";
import AppearanceProvider from "./providers/AppearanceProvider";
import PlaybackProvider from "./providers/PlaybackProvider";
import UserScopeProvider from "./providers/UserScopeProvider";
import CrashScreen from "./screens/CrashScreen";

void preventAutoHideAsync();
initializeI18n();
onlineManager.setEventListener(subscribeToConnectivity);
focusManager.setEventListener((setFocused) =>
  subscribeToAppState((appState) => setFocused(appState === "active")),
);
// The default is a timer, which would delay an optimistic update by a frame.
notifyManager.setScheduler(queueMicrotask);

export default function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <UserScopeProvider>
                <AppearanceProvider>
                  <ToastProvider>
                    <PlaybackProvider>
                      <AppLockGate>
                        <AppNavigation />
                      </AppLockGate>
                    </PlaybackProvider>
                  </ToastProvider>
                </AppearanceProvider>
              </UserScopeProvider>
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
