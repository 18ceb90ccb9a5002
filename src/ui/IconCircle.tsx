import type { ReactNode } from "react";
import { View } from "react-native";

import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import { useAppTheme } from "./theme/theme";

interface Props {
  name: IconName;
  size?: number;
  isFilled?: boolean;
}

/** Looks like a button, for a row or card that is itself the control. */
export default function IconCircle({ name, size = 40, isFilled = false }: Props): ReactNode {
  const { colors } = useAppTheme();
  const backgroundColor = isFilled ? colors.primary : colors.primaryContainer;

  return (
    <View
      style={[
        layoutStyles.centered,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={name} color={isFilled ? "onPrimary" : "primary"} />
    </View>
  );
}
