import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import CoverImage from "@/ui/CoverImage";
import { layoutStyles } from "@/ui/layoutStyles";
import { applyOpacity, ARTWORK_COLORS } from "@/ui/theme/colors";
import type { CoverKey } from "@bandi/domain";

const { playerBackground } = ARTWORK_COLORS;

/** Darkens the top of the cover for the header, and fades its bottom into the background. */
const SCRIM_COLORS = [
  applyOpacity(playerBackground, 0.75),
  applyOpacity(playerBackground, 0),
  applyOpacity(playerBackground, 0),
  playerBackground,
] as const;
const SCRIM_LOCATIONS = [0, 0.4, 0.65, 0.98] as const;

export default function PlayerBackdrop({ coverKey }: { coverKey: CoverKey }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      <View style={styles.artwork}>
        <CoverImage coverKey={coverKey} style={layoutStyles.backdrop} />
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={SCRIM_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: playerBackground },
  artwork: { height: "62%" },
});
