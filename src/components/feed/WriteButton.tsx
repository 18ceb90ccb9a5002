import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";

import Icon from "@/ui/Icon";
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN } from "@/ui/theme/metrics";
import { useAppTheme } from "@/ui/theme/theme";

function renderIcon(): ReactNode {
  return <Icon name="pencil" color="onPrimary" />;
}

export default function WriteButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();

  return (
    <FAB
      icon={renderIcon}
      label={t("feed.write")}
      labelMaxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      color={colors.onPrimary}
      style={[styles.button, { backgroundColor: colors.primary }]}
      onPress={() => navigation.navigate("Composer")}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-end", margin: SCREEN_MARGIN, borderRadius: 20 },
});
