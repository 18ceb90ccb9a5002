import { CommonActions, DrawerActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import IconButton from "../IconButton";
import { layoutStyles } from "../layoutStyles";
import Text from "../Text";
import { MAX_BAR_FONT_SCALE } from "../theme/metrics";

const NAVIGATION_BUTTONS = {
  back: { icon: "arrow-left", action: CommonActions.goBack() },
  close: { icon: "close", action: CommonActions.goBack() },
  minimize: { icon: "chevron-down", action: CommonActions.goBack() },
  menu: { icon: "menu", action: DrawerActions.openDrawer() },
} as const;

export interface ScreenHeaderProps {
  title?: string;
  navigationButton?: keyof typeof NAVIGATION_BUTTONS | null;
  headerAction?: ReactNode;
}

export default function ScreenHeader({
  title,
  navigationButton = "back",
  headerAction,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[layoutStyles.compactRow, styles.header]}>
      {navigationButton && (
        <IconButton
          icon={NAVIGATION_BUTTONS[navigationButton].icon}
          label={t(`common.${navigationButton}`)}
          onPress={() => navigation.dispatch(NAVIGATION_BUTTONS[navigationButton].action)}
        />
      )}
      <View style={layoutStyles.fill}>
        {title && (
          <Text
            role="heading"
            variant={navigationButton === "menu" ? "headlineMedium" : "titleLarge"}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.6}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 64, paddingLeft: 8, paddingRight: 12 } });
