import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import Card from "@/ui/Card";
import Text from "@/ui/Text";
import TextLink from "@/ui/TextLink";
import { MAX_BAR_FONT_SCALE, MOTION_DURATION_MS, SCREEN_MARGIN } from "@/ui/theme/metrics";
import { useAnnouncement } from "@/ui/useAnnouncement";

/** Goes directly under the header, where the keyboard cannot cover it. */
export default function CrisisHelpCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t("crisisHelp.cardBody"));

  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)}>
      <Card color="primaryContainer" style={styles.card}>
        <Text variant="titleSmall" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t("crisisHelp.cardTitle")}
        </Text>
        <Text variant="bodySmall" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t("crisisHelp.cardBody")}
        </Text>
        <TextLink
          icon="lifebuoy"
          label={t("crisisHelp.cardAction")}
          onPress={() => navigation.navigate("CrisisHelp")}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 4,
    paddingTop: 12,
    paddingBottom: 0,
  },
});
