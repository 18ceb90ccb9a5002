import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type PropsWithChildren, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layoutStyles } from "../layoutStyles";
import FocusedStatusBar from "./FocusedStatusBar";
import ScreenHeader, { type ScreenHeaderProps } from "./ScreenHeader";
import { SCREEN_MARGIN } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import Toast from "../toast/Toast";

interface Props extends PropsWithChildren<ScreenHeaderProps> {
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
}

/** The frame of every screen: safe areas, the header, toasts and the status bar. */
export default function Screen({
  footer,
  floatingAction,
  children,
  ...headerProps
}: Props): ReactNode {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[layoutStyles.fill, frameStyle]}>
      <FocusedStatusBar isLight={dark} />
      <KeyboardAvoidingView behavior="padding" enabled={Boolean(footer)} style={layoutStyles.fill}>
        <ScreenHeader {...headerProps} />
        <View style={layoutStyles.fill}>
          {children}
          <View style={styles.floatingLayer}>
            {floatingAction}
            <Toast />
          </View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  floatingLayer: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
});
