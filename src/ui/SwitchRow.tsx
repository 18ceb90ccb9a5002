import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import ListRow, { type ListRowProps } from "./ListRow";
import { MOTION_DURATION_MS } from "./theme/metrics";
import { useAppTheme } from "./theme/theme";

const THUMB_OFFSET = 20;

interface Props extends Pick<ListRowProps, "title" | "description" | "icon" | "aria-label"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export default function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const trackColor = isOn ? colors.primary : colors.surfaceVariant;
  const thumbColor = isOn ? colors.onPrimary : colors.outline;

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: 15 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
