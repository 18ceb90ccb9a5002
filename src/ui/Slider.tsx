import NativeSlider, { type SliderProps } from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "./theme/metrics";
import { useAppTheme } from "./theme/theme";

interface Props extends Pick<
  SliderProps,
  "onValueChange" | "onSlidingStart" | "onSlidingComplete"
> {
  label: string;
  value: number;
  maximumValue: number;
  /** The value as a screen reader speaks it. */
  valueText: string;
}

export default function Slider({ label, valueText, ...sliderProps }: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <NativeSlider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexShrink: 1, height: MIN_TOUCH_SIZE },
});
