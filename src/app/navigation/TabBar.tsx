import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import MeditationSuggestion from "@/components/meditations/MeditationSuggestion";
import MiniPlayer from "@/components/player/MiniPlayer";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { MAX_BAR_FONT_SCALE } from "@/ui/theme/metrics";
import { useAppTheme } from "@/ui/theme/theme";
import Touchable from "@/ui/Touchable";

import type { TabParamList } from "./types";

const TAB_ICONS = {
  Feed: "home-variant",
  Meditate: "spa",
  Sounds: "music-circle",
  Statistics: "chart-box",
  Profile: "account-circle",
} as const;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };

  function selectTab({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View>
      <MeditationSuggestion />
      <MiniPlayer />
      <View role="tablist" style={[styles.bar, barStyle]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "onSurfaceVariant";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View
                style={[
                  layoutStyles.centered,
                  styles.indicator,
                  isSelected && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  color={color}
                />
              </View>
              <Text
                variant="labelSmall"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 10 },
  indicator: { width: 56, height: 32, borderRadius: 16, overflow: "hidden" },
});
