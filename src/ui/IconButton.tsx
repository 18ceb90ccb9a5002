import type { ReactNode } from "react";

import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import Spinner from "./Spinner";
import { MIN_TOUCH_SIZE } from "./theme/metrics";
import { type ColorRole, useAppTheme } from "./theme/theme";
import Touchable from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color = "onSurface",
  size = MIN_TOUCH_SIZE,
  isFilled = false,
  isPending = false,
  isDisabled = false,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const iconColor = isFilled ? "onPrimary" : color;
  const iconSize = Math.round(size * 0.55);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        layoutStyles.centered,
        { width: size, height: size, borderRadius: size / 2 },
        isFilled && { backgroundColor: colors.primary },
      ]}
    >
      {isPending ? (
        <Spinner size={iconSize} color={iconColor} />
      ) : (
        <Icon name={icon} size={iconSize} color={iconColor} />
      )}
    </Touchable>
  );
}
