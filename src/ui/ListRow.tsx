import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import Text from "./Text";
import { CARD_PADDING } from "./theme/metrics";

export interface ListRowProps extends Pick<
  AccessibilityProps,
  "role" | "aria-checked" | "aria-label"
> {
  title: string;
  titleLineCount?: number;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron where the row has `onPress`. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export default function ListRow({
  title,
  titleLineCount,
  description,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  isDestructive = false,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <View style={[layoutStyles.row, styles.row]}>
      {icon && <Icon name={icon} color={isDestructive ? "error" : "onSurfaceVariant"} />}
      {leading}
      <View accessible={!onPress} style={layoutStyles.fill}>
        <Text
          variant="titleSmall"
          color={isDestructive ? "error" : "onSurface"}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple role="button" onPress={onPress} {...accessibilityProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
});
