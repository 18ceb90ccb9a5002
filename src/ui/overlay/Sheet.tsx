import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Text from "../Text";
import { GAP, MOTION_DURATION_MS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { useAnnouncement } from "../useAnnouncement";

interface Props extends PropsWithChildren {
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
}

export default function Sheet({ title, header, children }: Props): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[
        styles.sheet,
        {
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {header ?? (
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
        )}
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    overflow: "hidden",
  },
  content: { gap: GAP, paddingHorizontal: 20, paddingVertical: 24 },
});
