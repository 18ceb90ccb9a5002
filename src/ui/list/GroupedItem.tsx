import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { CARD_PADDING, CARD_RADIUS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

interface Props extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** Makes the items of a virtual list look like one `ListGroup`. */
export default function GroupedItem({ isFirst, isLast, children }: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider bold style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  divider: { marginHorizontal: CARD_PADDING },
});
