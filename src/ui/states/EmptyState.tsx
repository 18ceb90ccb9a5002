import clamp from "lodash/clamp";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { CoverKey } from "@bandi/domain";

import CoverImage from "../CoverImage";
import { layoutStyles } from "../layoutStyles";
import Text from "../Text";
import { GAP } from "../theme/metrics";

const MAX_IMAGE_HEIGHT = 180;

/** The height that a screen's bars and the state's own text need. */
const RESERVED_HEIGHT = 480;

interface Props extends PropsWithChildren {
  coverKey: CoverKey;
  title: string;
  description?: string;
}

/** `children` is the state's action. */
export default function EmptyState({ coverKey, title, description, children }: Props): ReactNode {
  const imageHeight = clamp(useWindowDimensions().height - RESERVED_HEIGHT, 0, MAX_IMAGE_HEIGHT);

  return (
    <View style={[layoutStyles.centered, styles.container]}>
      <View style={styles.imageFrame}>
        <CoverImage coverKey={coverKey} style={{ width: imageHeight * 0.9, height: imageHeight }} />
      </View>
      <Text variant="titleLarge" style={[layoutStyles.centeredText, styles.title]}>
        {title}
      </Text>
      {description && (
        <Text color="onSurfaceVariant" style={layoutStyles.centeredText}>
          {description}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: GAP, paddingHorizontal: 24, paddingVertical: 24 },
  imageFrame: {
    marginBottom: 6,
    borderRadius: 24,
    borderTopLeftRadius: 80,
    borderTopRightRadius: 80,
    overflow: "hidden",
  },
  title: { maxWidth: 240 },
});
