import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

/** Screens stay mounted in the stack, so only the focused one may style the status bar. */
export default function FocusedStatusBar({ isLight }: { isLight: boolean }): ReactNode {
  return useIsFocused() && <StatusBar style={isLight ? "light" : "dark"} />;
}
