import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { type MD3TypescaleKey, Text as PaperText } from "react-native-paper";

import { type ColorRole, useAppTheme } from "./theme/theme";

/** Beyond this size a single word no longer fits the width of a phone. */
const MAX_FONT_SIZE = 48;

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
  const { colors, fonts } = useAppTheme();

  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={Math.max(1, MAX_FONT_SIZE / fonts[variant].fontSize)}
      lineBreakStrategyIOS="hangul-word"
      style={[{ color: colors[color] }, style]}
      {...textProps}
    >
      {children}
    </PaperText>
  );
}
