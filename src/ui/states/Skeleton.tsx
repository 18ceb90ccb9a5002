import times from "lodash/times";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import Card from "../Card";
import { layoutStyles } from "../layoutStyles";
import { CARD_RADIUS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

const PULSE_DURATION_MS = 900;

interface BlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

function Block({ width = "100%", height = 13, borderRadius = height / 2 }: BlockProps): ReactNode {
  const { colors } = useAppTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}

const ROW = (
  <View style={layoutStyles.row}>
    <Block width={42} height={42} />
    <View style={[layoutStyles.fill, layoutStyles.column]}>
      <Block width="45%" />
      <Block width="25%" />
    </View>
  </View>
);

const SHAPES = {
  row: <Card>{ROW}</Card>,
  card: (
    <Card>
      {ROW}
      <Block />
      <Block />
      <Block width="60%" />
    </Card>
  ),
  tiles: (
    <View style={layoutStyles.column}>
      <Block width="30%" height={20} />
      <View style={layoutStyles.row}>
        <Block width="48%" height={130} borderRadius={CARD_RADIUS} />
        <Block width="48%" height={130} borderRadius={CARD_RADIUS} />
      </View>
    </View>
  ),
  chart: (
    <Card style={layoutStyles.centered}>
      <Block width={196} height={196} />
      <Block />
      <Block />
      <Block />
    </Card>
  ),
};

export type SkeletonShape = keyof typeof SHAPES;

export default function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[layoutStyles.column, pulseStyle]}
    >
      {times(shape === "chart" ? 1 : 3, (index) => (
        <View key={index}>{SHAPES[shape]}</View>
      ))}
    </Animated.View>
  );
}
