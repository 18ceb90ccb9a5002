import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { type AppTheme, type ColorRole, useAppTheme } from "./theme/theme";

interface Props extends TextProps {
  variant?: `${keyof AppTheme["fonts"]}`;
  color?: ColorRole;
}

export default function Text({
  variant = "bodyMedium",
  color = "onSurface",
  style,
  ...textProps
}: Props): ReactNode {
  const { fonts, colors } = useAppTheme();
  return <NativeText style={[fonts[variant], { color: colors[color] }, style]} {...textProps} />;
}
