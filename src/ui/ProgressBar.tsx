import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "./theme/theme";

interface Props {
  /** Between 0 and 1. */
  progress: number;
  color?: string;
}

/** Hidden from screen readers: the text beside it states the value. */
export default function ProgressBar({ progress, color }: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[
          styles.bar,
          { width: `${progress * 100}%`, backgroundColor: color ?? colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 7, borderRadius: 4, overflow: "hidden" } });
