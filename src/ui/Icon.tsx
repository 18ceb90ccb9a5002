import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import { type ColorRole, useAppTheme } from "./theme/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Hidden from screen readers: the text or control around it carries the label. */
export default function Icon({ name, size = 24, color = "onSurfaceVariant" }: Props): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
