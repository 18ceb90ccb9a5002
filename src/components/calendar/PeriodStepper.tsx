import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import IconButton from "@/ui/IconButton";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";

interface Props extends PropsWithChildren {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

export default function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  hasNext,
  onStep,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="titleMedium" style={layoutStyles.fill}>
        {title}
      </Text>
      {children}
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 12 },
});
