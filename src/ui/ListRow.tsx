import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet } from "react-native";
import { List } from "react-native-paper";

import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import { CARD_PADDING } from "./theme/metrics";
import { useAppTheme } from "./theme/theme";

const UNLIMITED_LINE_COUNT = 0;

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
  titleLineCount = UNLIMITED_LINE_COUNT,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  isDestructive = false,
  ...itemProps
}: ListRowProps): ReactNode {
  const { colors, fonts } = useAppTheme();

  return (
    <List.Item
      role={onPress && "button"}
      // Paper marks a row without `onPress` as disabled, so its texts are read on their own.
      accessible={onPress !== undefined}
      onPress={onPress}
      left={() =>
        icon ? <Icon name={icon} color={isDestructive ? "error" : "onSurfaceVariant"} /> : leading
      }
      right={() => trailing}
      titleNumberOfLines={titleLineCount}
      descriptionNumberOfLines={UNLIMITED_LINE_COUNT}
      titleStyle={[fonts.titleSmall, isDestructive && { color: colors.error }]}
      descriptionStyle={fonts.bodySmall}
      style={styles.item}
      containerStyle={[layoutStyles.row, styles.row]}
      contentStyle={styles.content}
      {...itemProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingLeft: CARD_PADDING, paddingRight: CARD_PADDING, paddingVertical: 10 },
  row: { minHeight: 36, marginVertical: 0 },
  content: { flex: 1, paddingLeft: 0 },
});
