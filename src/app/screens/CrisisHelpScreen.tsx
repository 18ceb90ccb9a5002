import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import HelplineList from "@/components/safety/HelplineList";
import { useHelplineRegion } from "@/hooks/safety/useHelplineRegion";
import Card from "@/ui/Card";
import CoverImage from "@/ui/CoverImage";
import ListRow from "@/ui/ListRow";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import Text from "@/ui/Text";
import { CARD_RADIUS } from "@/ui/theme/metrics";

import type { RootStackScreenProps } from "../navigation/types";

/** On a shorter screen, the picture would push the helplines out of view. */
const MIN_HEIGHT_FOR_PICTURE = 700;

export default function CrisisHelpScreen({
  navigation,
}: RootStackScreenProps<"CrisisHelp">): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { region } = useHelplineRegion();
  const emergencyNumber = region?.emergencyNumber ?? t("crisisHelp.localEmergencyNumber");

  return (
    <Screen navigationButton="close">
      <ScrollContent>
        {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && (
          <CoverImage coverKey="dawn" style={styles.picture} />
        )}
        <Text role="heading" variant="headlineMedium">
          {t("crisisHelp.title")}
        </Text>
        <Text color="onSurfaceVariant">{t("crisisHelp.description", { emergencyNumber })}</Text>
        <HelplineList />
        <Card color="primaryContainer" style={styles.breathingCard}>
          <ListRow
            icon="weather-windy"
            title={t("crisisHelp.breatheTitle")}
            description={t("crisisHelp.breatheDescription")}
            onPress={() => navigation.navigate("BreathingExercise", undefined, { pop: true })}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", height: 170, borderRadius: CARD_RADIUS },
  breathingCard: { padding: 0 },
});
