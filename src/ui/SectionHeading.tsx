import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import Text from "./Text";

interface Props {
  title: string;
  description?: string;
}

export default function SectionHeading({ title, description }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {description && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 4 } });
