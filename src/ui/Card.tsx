import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_PADDING, CARD_RADIUS, GAP } from "./theme/metrics";
import { type ColorRole, useAppTheme } from "./theme/theme";

interface Props extends ViewProps {
  color?: ColorRole;
  /** A translucent colour that is laid over `color`. */
  tintColor?: string;
}

export default function Card({
  color = "surface",
  tintColor,
  style,
  children,
  ...viewProps
}: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...viewProps}>
      {tintColor && <View style={[StyleSheet.absoluteFill, { backgroundColor: tintColor }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, padding: CARD_PADDING, borderRadius: CARD_RADIUS, overflow: "hidden" },
});
