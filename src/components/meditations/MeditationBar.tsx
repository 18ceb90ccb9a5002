import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useMeditationLabels } from "@/hooks/meditations/useMeditationLabels";
import CoverImage from "@/ui/CoverImage";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { MAX_BAR_FONT_SCALE, MOTION_DURATION_MS } from "@/ui/theme/metrics";
import Touchable from "@/ui/Touchable";
import type { Meditation } from "@bandi/domain";

interface Props extends PropsWithChildren {
  meditation: Meditation;
  description: ReactNode;
  backgroundColor: string;
  onPress: () => void;
}

/** A bar above the tab bar. `children` are its buttons. */
export default function MeditationBar({
  meditation,
  description,
  backgroundColor,
  onPress,
  children,
}: Props): ReactNode {
  const { title } = useMeditationLabels(meditation);

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.bar, { backgroundColor }]}
    >
      <Touchable onPress={onPress} style={[layoutStyles.row, layoutStyles.fill]}>
        <CoverImage coverKey={meditation.coverKey} size={44} />
        <View style={layoutStyles.fill}>
          <Text variant="titleSmall" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {description}
          </Text>
        </View>
      </Touchable>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    margin: 8,
    marginTop: 4,
    padding: 8,
    borderRadius: 18,
  },
});
