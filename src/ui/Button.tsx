import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import Icon, { type IconName } from "./Icon";
import Spinner from "./Spinner";
import Text from "./Text";
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, PILL_RADIUS } from "./theme/metrics";
import { type ColorRole, useAppTheme } from "./theme/theme";
import Touchable from "./Touchable";

type Variant = "filled" | "destructive" | "outlined" | "text";

const VARIANT_COLORS: Record<Variant, { label: ColorRole; fill?: ColorRole; border?: ColorRole }> =
  {
    filled: { label: "onPrimary", fill: "primary" },
    destructive: { label: "onError", fill: "error" },
    outlined: { label: "onSurface", border: "outline" },
    text: { label: "primary" },
  };

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  /** The size for a header. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Replaces Paper's Button, whose single-line label is cut off at large text sizes. */
export default function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isPending = false,
  isDisabled = false,
  isCompact = false,
  style,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const { label: labelColor, fill, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isPending && <Spinner size={18} color={labelColor} />}
      {!isPending && icon && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant="labelLarge"
        color={labelColor}
        maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 18 },
  label: { flexShrink: 1, textAlign: "center" },
});
