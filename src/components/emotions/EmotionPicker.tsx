import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { playHaptic } from "@/services/device/haptics";
import Text from "@/ui/Text";
import { useAppTheme } from "@/ui/theme/theme";
import Touchable from "@/ui/Touchable";
import { type Emotion, EMOTIONS } from "@bandi/domain";

import EmotionIcon from "./EmotionIcon";

interface Props {
  selectedEmotion: Emotion | null | undefined;
  onChange: (emotion: Emotion) => void;
}

export default function EmotionPicker({ selectedEmotion, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.surface };

  function selectEmotion(emotion: Emotion): void {
    playHaptic();
    onChange(emotion);
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {EMOTIONS.map((emotion) => {
        const isSelected = emotion === selectedEmotion;
        return (
          <Touchable
            key={emotion}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectEmotion(emotion)}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <EmotionIcon emotion={emotion} size={46} />
            <Text variant="bodySmall" color={isSelected ? "onSurface" : "onSurfaceVariant"}>
              {t(`emotions.${emotion}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  option: {
    flexGrow: 1,
    minWidth: "24%",
    alignItems: "center",
    gap: 4,
    paddingVertical: 8,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: 18,
  },
});
