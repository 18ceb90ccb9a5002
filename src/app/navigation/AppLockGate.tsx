import { type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppLock } from "@/hooks/account/useAppLock";
import { layoutStyles } from "@/ui/layoutStyles";

import NavigationRoot from "./NavigationRoot";
import { CRISIS_SCREENS, Stack, STACK_OPTIONS } from "./rootStack";
import AppLockScreen from "../screens/AppLockScreen";

/** Hides `children` while locked. They stay mounted, so the user returns to where they were. */
export default function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { isLocked, unlockApp } = useAppLock();

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[layoutStyles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <NavigationRoot>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
              <Stack.Screen name="AppLock">
                {() => <AppLockScreen onUnlock={unlockApp} />}
              </Stack.Screen>
              {CRISIS_SCREENS}
            </Stack.Navigator>
          </NavigationRoot>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: "none" } });
