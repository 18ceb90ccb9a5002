import type { ReactNode } from "react";
import { type ScrollViewProps, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { GAP, SCREEN_MARGIN } from "../theme/metrics";

/** The space between the caret and the keyboard, which fits a field's error and a footer. */
const CARET_OFFSET = 96;

/** The scrolling body of a screen. It keeps the caret above the keyboard. */
export default function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
  },
});
