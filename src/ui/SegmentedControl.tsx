import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles } from "./layoutStyles";
import Text from "./Text";
import { PILL_RADIUS } from "./theme/metrics";
import { useAppTheme } from "./theme/theme";
import Touchable from "./Touchable";

interface Props<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useAppTheme();
  const selectedStyle = [styles.selected, { backgroundColor: colors.selectedSurface }];

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={[styles.target, { minWidth: `${Math.floor(96 / values.length)}%` }]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="labelMedium"
                color={isSelected ? "onSurface" : "onSurfaceVariant"}
                style={layoutStyles.centeredText}
              >
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: PILL_RADIUS },
  target: { flexGrow: 1, padding: 4 },
  segment: { paddingHorizontal: 4, paddingVertical: 8, borderRadius: PILL_RADIUS },
  selected: { boxShadow: "0 1px 3px #00000022" },
});
