import type { ReactNode } from "react";

import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import Text from "./Text";
import Touchable from "./Touchable";

interface Props {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export default function TextLink({ label, icon, onPress }: Props): ReactNode {
  return (
    <Touchable onPress={onPress} style={[layoutStyles.compactRow, layoutStyles.shrink]}>
      {icon && <Icon name={icon} size={18} color="primary" />}
      <Text variant="labelMedium" color="primary" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}
