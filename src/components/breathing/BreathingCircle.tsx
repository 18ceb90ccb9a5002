import { type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { ARTWORK_COLORS } from "@/ui/theme/colors";

const CONTRACTED_SCALE = 0.55;

const RINGS = [
  { radius: 50, opacity: 0.06 },
  { radius: 41, opacity: 0.1 },
  { radius: 32, opacity: 0.2 },
  { radius: 22, opacity: 1 },
];

interface Props {
  isExpanded: boolean;
  durationMs: number;
}

export default function BreathingCircle({ isExpanded, durationMs }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.84, height * 0.4);
  const scale = useSharedValue(CONTRACTED_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withTiming(isExpanded ? 1 : CONTRACTED_SCALE, {
        duration: durationMs,
        easing: Easing.inOut(Easing.sin),
      }),
    );
  }, [scale, isExpanded, durationMs]);

  return (
    <Animated.View aria-hidden style={[styles.circle, animatedStyle]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {RINGS.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={ARTWORK_COLORS.glow}
            opacity={opacity}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ circle: { marginBottom: 24 } });
