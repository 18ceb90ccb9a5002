import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { CoverKey } from "@bandi/domain";

import CoverImage from "../CoverImage";
import { layoutStyles } from "../layoutStyles";
import Text from "../Text";
import { GAP } from "../theme/metrics";

interface Props extends PropsWithChildren {
  coverKey: CoverKey;
  title: string;
  description?: string;
}

/** `children` is the state's action. */
export default function EmptyState({ coverKey, title, description, children }: Props): ReactNode {
  return (
    <View style={[layoutStyles.centered, styles.container]}>
      <View style={styles.imageFrame}>
        <CoverImage coverKey={coverKey} style={styles.image} />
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
  container: { flexGrow: 1, gap: GAP, paddingHorizontal: 24, paddingVertical: 40 },
  imageFrame: {
    marginBottom: 6,
    borderRadius: 24,
    borderTopLeftRadius: 80,
    borderTopRightRadius: 80,
    overflow: "hidden",
  },
  image: { width: 160, height: 180 },
  title: { maxWidth: 240 },
});
