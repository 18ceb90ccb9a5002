import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import ScrollContent from "@/ui/screen/ScrollContent";
import { applyOpacity, ARTWORK_COLORS } from "@/ui/theme/colors";

const PANEL_COLOR = applyOpacity(ARTWORK_COLORS.playerBackground, 0.72);
const FADE_COLORS = [applyOpacity(ARTWORK_COLORS.playerBackground, 0), PANEL_COLOR] as const;

/** Darkens the cover behind `children`, however far up a small screen or large text pushes them. */
export default function PlayerPanel({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollContent bounces={false} contentContainerStyle={styles.content}>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      <View style={styles.panel}>{children}</View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "flex-end", gap: 0, paddingHorizontal: 0 },
  fade: { flexGrow: 1, minHeight: 32, maxHeight: 120 },
  panel: { gap: 24, paddingHorizontal: 24, backgroundColor: PANEL_COLOR },
});
