import { useIsFocused } from "@react-navigation/native";
import noop from "lodash/noop";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { useToastMessage } from "./ToastProvider";

export default function Toast(): ReactNode {
  const message = useToastMessage();
  const isFocused = useIsFocused();

  if (!message || !isFocused) {
    return null;
  }
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={noop}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: "relative", paddingBottom: 0 },
  snackbar: { borderRadius: 14 },
});
