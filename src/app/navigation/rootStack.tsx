import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import { SCREEN_LOADERS } from "./screenLoaders";
import type { RootStackParamList } from "./types";

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Not a native modal, which on iOS would cover the app's overlays and its lock screen. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 300,
};

/** Reachable in every state: signed out, offline and locked. */
export const CRISIS_SCREENS = (
  <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
    <Stack.Screen name="CrisisHelp" getComponent={SCREEN_LOADERS.CrisisHelp} />
    <Stack.Screen name="BreathingExercise" getComponent={SCREEN_LOADERS.BreathingExercise} />
  </Stack.Group>
);
