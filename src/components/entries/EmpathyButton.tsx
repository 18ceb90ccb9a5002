import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useEmpathy } from "@/hooks/entries/useEmpathy";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { MOTION_DURATION_MS, PILL_RADIUS } from "@/ui/theme/metrics";
import { useAppTheme } from "@/ui/theme/theme";
import Touchable from "@/ui/Touchable";
import type { Entry } from "@bandi/domain";

const PULSE_TIMING = { duration: MOTION_DURATION_MS / 2 };

interface Props {
  entry: Entry;
  isProminent?: boolean;
}

export default function EmpathyButton({
  entry: { id, empathyCount },
  isProminent = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { hasEmpathy, toggleEmpathy } = useEmpathy(id);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const label = t("entry.empathy", { empathyCount });
  const color = hasEmpathy ? "empathy" : "onSurfaceVariant";

  function handlePress(): void {
    scale.set(withSequence(withTiming(1.3, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    void toggleEmpathy();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={hasEmpathy}
      onPress={handlePress}
      style={[
        layoutStyles.compactRow,
        isProminent && [styles.pill, { backgroundColor: colors.surface }],
      ]}
    >
      <Animated.View style={pulseStyle}>
        <Icon name={hasEmpathy ? "heart" : "heart-outline"} size={22} color={color} />
      </Animated.View>
      <Text
        variant={isProminent ? "labelLarge" : "bodyMedium"}
        color={color}
        style={layoutStyles.shrink}
      >
        {isProminent ? label : empathyCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 18,
    borderRadius: PILL_RADIUS,
  },
});
