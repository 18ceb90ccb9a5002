import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import GroundingSteps from "@/components/breathing/GroundingSteps";
import PacedBreathing from "@/components/breathing/PacedBreathing";
import CrisisHelpLink from "@/components/safety/CrisisHelpLink";
import { useSetting } from "@/hooks/app/useSetting";
import IconButton from "@/ui/IconButton";
import ArtworkScreen from "@/ui/screen/ArtworkScreen";
import ScrollContent from "@/ui/screen/ScrollContent";
import { ARTWORK_COLORS } from "@/ui/theme/colors";

export default function BreathingExerciseScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [hasHaptics, setHasHaptics] = useSetting("hasBreathingHaptics");
  const [stage, setStage] = useState<"breathing" | "grounding">("breathing");
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ArtworkScreen
      backdrop={
        <LinearGradient colors={ARTWORK_COLORS.breathingGradient} style={StyleSheet.absoluteFill} />
      }
      title={t("breathe.title")}
      navigationButton="close"
      headerAction={
        <IconButton
          icon={hasHaptics ? "vibrate" : "vibrate-off"}
          label={hasHaptics ? t("breathe.disableHaptics") : t("breathe.enableHaptics")}
          onPress={() => setHasHaptics(!hasHaptics)}
        />
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        {stage === "breathing" && isFocused && (
          <PacedBreathing onFinish={() => setStage("grounding")} />
        )}
        {stage === "grounding" && <GroundingSteps onRestart={() => setStage("breathing")} />}
        <CrisisHelpLink />
      </ScrollContent>
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 24 } });
