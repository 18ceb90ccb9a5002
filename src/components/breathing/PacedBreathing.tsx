import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSetting } from "@/hooks/app/useSetting";
import { playHaptic } from "@/services/device/haptics";
import { layoutStyles } from "@/ui/layoutStyles";
import ProgressBar from "@/ui/ProgressBar";
import Text from "@/ui/Text";
import TextLink from "@/ui/TextLink";
import { useAnnouncement } from "@/ui/useAnnouncement";

import BreathingCircle from "./BreathingCircle";

const PHASE_DURATIONS_MS = { inhale: 4000, exhale: 6000 };

/** Six breaths, which take one minute. */
const PHASE_COUNT = 12;

export default function PacedBreathing({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const [hasHaptics] = useSetting("hasBreathingHaptics");
  const [phaseIndex, setPhaseIndex] = useState(0);
  const phase = phaseIndex % 2 === 0 ? "inhale" : "exhale";
  const durationMs = PHASE_DURATIONS_MS[phase];
  useAnnouncement(t(`breathe.${phase}.title`));

  const advancePhase = useEffectEvent(() => {
    if (hasHaptics) {
      playHaptic();
    }
    if (phaseIndex === PHASE_COUNT - 1) {
      onFinish();
    } else {
      setPhaseIndex(phaseIndex + 1);
    }
  });

  useEffect(() => {
    const timerId = setTimeout(advancePhase, durationMs);
    return () => clearTimeout(timerId);
  }, [phaseIndex, durationMs]);

  return (
    <>
      <View style={[layoutStyles.centered, styles.stage]}>
        <BreathingCircle isExpanded={phase === "inhale"} durationMs={durationMs} />
        <Text variant="displaySmall" style={layoutStyles.centeredText}>
          {t(`breathe.${phase}.title`)}
        </Text>
        <Text color="onSurfaceVariant" style={layoutStyles.centeredText}>
          {t(`breathe.${phase}.hint`)}
        </Text>
      </View>
      <View style={layoutStyles.centered}>
        <TextLink label={t("breathe.skip")} onPress={onFinish} />
      </View>
      <ProgressBar progress={(phaseIndex + 1) / PHASE_COUNT} />
    </>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, gap: 8 } });
