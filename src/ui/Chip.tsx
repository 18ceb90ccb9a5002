import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import Text from "./Text";
import { PILL_RADIUS } from "./theme/metrics";
import { useAppTheme } from "./theme/theme";
import Touchable from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export default function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = "button",
  isSelected = false,
  leadingIcon,
  trailingIcon,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const isChecked = role === "button" ? undefined : isSelected;
  const icon = isChecked ? "check" : leadingIcon;
  const color = isSelected ? "onPrimary" : "onSurface";
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[layoutStyles.compactRow, styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="labelMedium" color={color} style={layoutStyles.shrink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: 4 },
  chip: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: PILL_RADIUS },
});
