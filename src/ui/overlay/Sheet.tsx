import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layoutStyles } from "../layoutStyles";
import Text from "../Text";
import { GAP, MOTION_DURATION_MS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { useAnnouncement } from "../useAnnouncement";
import { useOverlay } from "./OverlayProvider";

const DISMISS_DRAG_DISTANCE = 64;

interface Props extends PropsWithChildren {
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
}

export default function Sheet({ title, header, children }: Props): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { dismissOverlay } = useOverlay();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const surfaceStyle = {
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };
  useAnnouncement(title);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) {
        dismissOverlay();
      } else {
        dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      }
    });

  return (
    <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={layoutStyles.shrink}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, surfaceStyle, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={[layoutStyles.centered, styles.dragArea]}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          </View>
        </GestureDetector>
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
  dragArea: { height: 30 },
  handle: { width: 36, height: 4, borderRadius: 2 },
  content: { gap: GAP, paddingHorizontal: 20, paddingBottom: 24 },
});
