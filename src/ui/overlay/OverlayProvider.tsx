import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layoutStyles } from "../layoutStyles";
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { useRequiredContext } from "../useRequiredContext";

interface OverlayControls {
  /** Shows a `Sheet` or a `ConfirmDialog`, replacing the current one. */
  showOverlay: (overlay: ReactNode) => void;
  dismissOverlay: () => void;
}

const OverlayContext = createContext<OverlayControls | null>(null);

/** Holds the overlay above the navigator, because a list recycles the row that opened it. */
export default function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlay, setOverlay] = useState<ReactNode>(null);
  const controls = useMemo<OverlayControls>(
    () => ({
      showOverlay: (nextOverlay) => {
        Keyboard.dismiss();
        setOverlay(nextOverlay);
      },
      dismissOverlay: () => setOverlay(null),
    }),
    [],
  );

  return (
    <OverlayContext value={controls}>
      <View aria-hidden={overlay !== null} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {overlay && <Backdrop onDismiss={controls.dismissOverlay}>{overlay}</Backdrop>}
    </OverlayContext>
  );
}

export function useOverlay(): OverlayControls {
  return useRequiredContext(OverlayContext, "OverlayProvider");
}

function Backdrop({
  onDismiss,
  children,
}: PropsWithChildren<{ onDismiss: () => void }>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        role="button"
        aria-label={t("common.close")}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { marginTop: insets.top + MIN_TOUCH_SIZE }]}
        pointerEvents="box-none"
      >
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
});
