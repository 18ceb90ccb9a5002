import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn } from "react-native-reanimated";

import Button from "@/ui/Button";
import Card from "@/ui/Card";
import Text from "@/ui/Text";
import { MOTION_DURATION_MS } from "@/ui/theme/metrics";
import { useAnnouncement } from "@/ui/useAnnouncement";

export default function CrisisHelpCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t("crisisHelp.cardBody"));

  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)}>
      <Card color="primaryContainer">
        <Text variant="titleMedium">{t("crisisHelp.cardTitle")}</Text>
        <Text>{t("crisisHelp.cardBody")}</Text>
        <Button
          variant="outlined"
          icon="lifebuoy"
          label={t("crisisHelp.cardAction")}
          onPress={() => navigation.navigate("CrisisHelp")}
        />
      </Card>
    </Animated.View>
  );
}
