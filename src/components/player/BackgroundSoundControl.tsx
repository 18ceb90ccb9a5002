import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSetting } from "@/hooks/app/useSetting";
import { useCatalogue } from "@/hooks/meditations/useCatalogue";
import { getLocalizedTitle } from "@/i18n/localizedContent";
import Card from "@/ui/Card";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import OptionSheet from "@/ui/overlay/OptionSheet";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Slider from "@/ui/Slider";
import Text from "@/ui/Text";
import Touchable from "@/ui/Touchable";
import { isLooping, type Meditation } from "@bandi/domain";

export default function BackgroundSoundControl(): ReactNode {
  const { t, i18n } = useTranslation();
  const { showOverlay } = useOverlay();
  const { meditations = [], isUnlocked } = useCatalogue();
  const [soundId, setSoundId] = useSetting("backgroundSoundId");
  const [volume, setVolume] = useSetting("backgroundVolume");
  const sounds = meditations.filter(isLooping).filter(isUnlocked);
  const sound = sounds.find(({ id }) => id === soundId) ?? null;

  function getSoundLabel(value: Meditation | null): string {
    return value ? getLocalizedTitle(value, i18n.language) : t("common.none");
  }

  const soundSheet = (
    <OptionSheet
      title={t("player.backgroundSound")}
      values={[null, ...sounds]}
      selectedValue={sound}
      getLabel={getSoundLabel}
      onChange={(value) => setSoundId(value?.id ?? null)}
    />
  );

  return (
    <Card style={[layoutStyles.wrappingRow, styles.card]}>
      <Touchable
        aria-label={`${t("player.backgroundSound")}: ${getSoundLabel(sound)}`}
        onPress={() => showOverlay(soundSheet)}
        style={[layoutStyles.compactRow, layoutStyles.shrink]}
      >
        <Icon name="weather-pouring" size={20} color="onSurface" />
        <Text variant="labelMedium" style={layoutStyles.shrink}>
          {sound ? getSoundLabel(sound) : t("player.addSound")}
        </Text>
        <Icon name="menu-down" size={20} color="onSurface" />
      </Touchable>
      <View style={[layoutStyles.compactRow, styles.volume]}>
        <Slider
          label={t("player.backgroundVolume")}
          value={volume}
          valueText={`${Math.round(volume * 100)}%`}
          maximumValue={1}
          onValueChange={setVolume}
        />
        <Icon name={sound ? "volume-high" : "volume-off"} size={20} color="onSurface" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { rowGap: 0, paddingVertical: 4, borderRadius: 18 },
  volume: { flexGrow: 1, flexBasis: 110 },
});
