import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { EMOTION_STYLES } from "@/constants/emotionStyles";
import { layoutStyles } from "@/ui/layoutStyles";
import { ARTWORK_COLORS } from "@/ui/theme/colors";
import type { Emotion } from "@bandi/domain";

const GLYPH_SCALE = 0.48;

interface Props {
  emotion: Emotion;
  size?: number;
}

export default memo(function EmotionIcon({ emotion, size = 42 }: Props): ReactNode {
  const { color, icon, path } = EMOTION_STYLES[emotion];

  return (
    <View aria-hidden style={[layoutStyles.centered, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={path} fill={color} />
      </Svg>
      <MaterialCommunityIcons
        name={icon}
        size={size * GLYPH_SCALE}
        color={ARTWORK_COLORS.onEmotion}
      />
    </View>
  );
});
