import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import Button from "@/ui/Button";
import Card from "@/ui/Card";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import { MOTION_DURATION_MS } from "@/ui/theme/metrics";
import { useAnnouncement } from "@/ui/useAnnouncement";

const STEPS = [
  { name: "see", icon: "eye-outline" },
  { name: "feel", icon: "hand-back-left-outline" },
  { name: "hear", icon: "ear-hearing" },
  { name: "smell", icon: "flower-outline" },
  { name: "taste", icon: "coffee-outline" },
] as const;

const FINAL_STEP = { name: "finished", icon: "heart-outline" } as const;

export default function GroundingSteps({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, icon } = STEPS[stepIndex] ?? FINAL_STEP;
  useAnnouncement(t(`breathe.${name}.title`));

  return (
    <>
      <Animated.View
        key={name}
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[layoutStyles.centered, styles.stage]}
      >
        <Card style={styles.iconFrame}>
          <Icon name={icon} size={72} color="tertiary" />
        </Card>
        <Text variant="displaySmall" style={layoutStyles.centeredText}>
          {t(`breathe.${name}.title`)}
        </Text>
        <Text color="onSurfaceVariant" style={layoutStyles.centeredText}>
          {t(`breathe.${name}.hint`)}
        </Text>
      </Animated.View>
      {stepIndex < STEPS.length ? (
        <Button label={t("common.next")} onPress={() => setStepIndex(stepIndex + 1)} />
      ) : (
        <>
          <Button label={t("breathe.again")} variant="outlined" onPress={onRestart} />
          <Button label={t("common.done")} onPress={() => navigation.goBack()} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: 8 },
  iconFrame: { marginBottom: 24, padding: 40, borderRadius: 80 },
});
