import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ACCENTS, COLOR_MODES } from "@/constants/settingsOptions";
import { useSetting } from "@/hooks/app/useSetting";
import Card from "@/ui/Card";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import SegmentedControl from "@/ui/SegmentedControl";
import Text from "@/ui/Text";
import { ACCENT_COLORS } from "@/ui/theme/colors";
import { useAppTheme } from "@/ui/theme/theme";
import Touchable from "@/ui/Touchable";

export default function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const [colorMode, setColorMode] = useSetting("colorMode");
  const [selectedAccent, setAccent] = useSetting("accent");

  return (
    <Card>
      <Text role="heading" variant="titleSmall">
        {t("settings.appearance")}
      </Text>
      <SegmentedControl
        values={COLOR_MODES}
        selectedValue={colorMode}
        getLabel={(value) => t(`settings.colorModes.${value}`)}
        onChange={setColorMode}
      />
      <View role="radiogroup" style={styles.accents}>
        {ACCENTS.map((accent) => {
          const isSelected = accent === selectedAccent;
          const { primary } = ACCENT_COLORS[accent][dark ? "dark" : "light"];
          return (
            <Touchable
              key={accent}
              role="radio"
              aria-label={t(`settings.accents.${accent}`)}
              aria-checked={isSelected}
              onPress={() => setAccent(accent)}
              style={[styles.ring, isSelected && { borderColor: primary }]}
            >
              <View style={[layoutStyles.centered, styles.swatch, { backgroundColor: primary }]}>
                {isSelected && <Icon name="check" size={20} color="onPrimary" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  accents: { flexDirection: "row", justifyContent: "space-between" },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: 24 },
  swatch: { width: 40, height: 40, borderRadius: 20 },
});
