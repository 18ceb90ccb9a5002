import type { ReactNode } from "react";
import { View } from "react-native";

import { useMeditationLabels } from "@/hooks/meditations/useMeditationLabels";
import { usePlaybackState } from "@/hooks/player/usePlayback";
import { joinDetails } from "@/i18n/localizedContent";
import CoverImage from "@/ui/CoverImage";
import IconCircle from "@/ui/IconCircle";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";

import MeditationTouchable, { type CatalogueItemProps } from "./MeditationTouchable";
import PriceBadge from "./PriceBadge";

export default function SoundRow({ meditation, isUnlocked }: CatalogueItemProps): ReactNode {
  const { title, category, duration, credit } = useMeditationLabels(meditation);
  const isCurrent = usePlaybackState("meditation")?.id === meditation.id;

  return (
    <MeditationTouchable meditation={meditation} isUnlocked={isUnlocked} style={layoutStyles.row}>
      <CoverImage coverKey={meditation.coverKey} size={60} />
      <View style={layoutStyles.fill}>
        <Text variant="titleSmall">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(category, duration, credit)}
        </Text>
      </View>
      {isUnlocked ? (
        <IconCircle name={isCurrent ? "equalizer" : "play"} isFilled={isCurrent} />
      ) : (
        <PriceBadge priceWatts={meditation.priceWatts} />
      )}
    </MeditationTouchable>
  );
}
