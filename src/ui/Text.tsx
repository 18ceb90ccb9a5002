import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { type MD3TypescaleKey, Text as PaperText } from "react-native-paper";

import { type ColorRole, useAppTheme } from "./theme/theme";

interface Props extends TextProps {
  variant?: keyof typeof MD3TypescaleKey;
  color?: ColorRole;
}

export default function Text({
  variant = "bodyMedium",
  color = "onSurface",
  style,
  children,
  ...textProps
}: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <PaperText
      variant={variant}
      lineBreakStrategyIOS="hangul-word"
      style={[{ color: colors[color] }, style]}
      {...textProps}
    >
      {children}
    </PaperText>
  );
}
