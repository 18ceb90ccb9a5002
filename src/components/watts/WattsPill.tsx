import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { MAX_BAR_FONT_SCALE, PILL_RADIUS } from "@/ui/theme/metrics";
import { useAppTheme } from "@/ui/theme/theme";

export default function WattsPill({ amount }: { amount: number }): ReactNode {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.pill, { backgroundColor: colors.tertiaryContainer }]}>
      <Icon name="lightning-bolt" size={16} color="tertiary" />
      <Text variant="labelLarge" color="tertiary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingLeft: 9,
    paddingRight: 12,
    paddingVertical: 5,
    borderRadius: PILL_RADIUS,
  },
});
