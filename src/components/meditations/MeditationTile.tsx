import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMeditationLabels } from "@/hooks/meditations/useMeditationLabels";
import Badge from "@/ui/Badge";
import CoverImage from "@/ui/CoverImage";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";

import MeditationTouchable, { type CatalogueItemProps } from "./MeditationTouchable";
import PriceBadge from "./PriceBadge";

export default function MeditationTile({ meditation, isUnlocked }: CatalogueItemProps): ReactNode {
  const { t } = useTranslation();
  const { title, duration } = useMeditationLabels(meditation);

  return (
    <MeditationTouchable meditation={meditation} isUnlocked={isUnlocked} style={styles.tile}>
      <CoverImage coverKey={meditation.coverKey} style={styles.cover} />
      <Text variant="titleSmall">{title}</Text>
      <View style={[layoutStyles.splitRow, styles.details]}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {duration}
        </Text>
        {isUnlocked ? (
          <View style={styles.unlockedMark}>
            <Icon name="check" size={15} color="primary" />
            <Text variant="bodySmall" color="primary">
              {t("meditation.unlocked")}
            </Text>
          </View>
        ) : (
          <PriceBadge priceWatts={meditation.priceWatts} />
        )}
      </View>
      <View style={styles.kindBadge}>
        <Badge variant="surface" label={t(`meditation.kinds.${meditation.kind}`)} />
      </View>
    </MeditationTouchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: 158 },
  cover: { width: "100%", height: 108, marginBottom: 8, borderRadius: 18 },
  details: { minHeight: 26, marginTop: "auto" },
  unlockedMark: { flexDirection: "row", alignItems: "center", gap: 3 },
  kindBadge: { position: "absolute", top: 8, left: 8 },
});
