import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { layoutStyles } from "../layoutStyles";
import Screen from "./Screen";
import { ARTWORK_THEME } from "../theme/theme";

interface Props extends ComponentProps<typeof Screen> {
  backdrop: ReactNode;
}

/** A screen that is dark in both themes, over a backdrop that fills it. */
export default function ArtworkScreen({ backdrop, ...screenProps }: Props): ReactNode {
  return (
    <ThemeProvider theme={ARTWORK_THEME}>
      <View style={layoutStyles.fill}>
        {backdrop}
        <Screen {...screenProps} />
      </View>
    </ThemeProvider>
  );
}
