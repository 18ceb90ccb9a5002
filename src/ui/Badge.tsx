import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import Text from "./Text";
import { PILL_RADIUS } from "./theme/metrics";
import { type ColorRole, useAppTheme } from "./theme/theme";

const VARIANT_COLORS = {
  neutral: { text: "onSurface", fill: "surfaceVariant" },
  surface: { text: "onSurface", fill: "surface" },
  tertiary: { text: "tertiary", fill: "tertiaryContainer" },
  error: { text: "error", fill: "errorContainer" },
} satisfies Record<string, { text: ColorRole; fill: ColorRole }>;

interface Props {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
}

export default function Badge({ label, icon, variant = "neutral" }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { text, fill } = VARIANT_COLORS[variant];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="labelSmall" color={text} style={layoutStyles.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
});
