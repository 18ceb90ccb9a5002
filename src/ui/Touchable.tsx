import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { MIN_TOUCH_SIZE } from "./theme/metrics";

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the minimum touch size, and the pressed and disabled states. */
export default function Touchable({ role = "button", style, ...pressableProps }: Props): ReactNode {
  // React Native has no iOS trait for a tab, so VoiceOver would read one as plain text.
  const platformRole = role === "tab" && Platform.OS === "ios" ? "button" : role;
  return (
    <Pressable
      role={platformRole}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
