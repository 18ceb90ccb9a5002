import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import { type ColorRole, useAppTheme } from "./theme/theme";

interface Props {
  size?: number;
  color?: ColorRole;
}

export default function Spinner({ size = 24, color = "primary" }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label={t("common.loading")} size={size} color={colors[color]} />;
}
