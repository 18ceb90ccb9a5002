import type { ReactNode } from "react";
import { Image, type ImageStyle, type StyleProp } from "react-native";

import { COVER_IMAGES } from "@/constants/coverImages";
import type { CoverKey } from "@bandi/domain";

interface Props {
  coverKey: CoverKey;
  /** Makes a rounded square. Without it, `style` sets the dimensions. */
  size?: number;
  style?: StyleProp<ImageStyle>;
}

export default function CoverImage({ coverKey, size, style }: Props): ReactNode {
  const squareStyle = size !== undefined && { width: size, height: size, borderRadius: size / 4 };
  return <Image aria-hidden source={COVER_IMAGES[coverKey]} style={[squareStyle, style]} />;
}
