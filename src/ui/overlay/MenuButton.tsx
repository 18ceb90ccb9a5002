import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import IconButton from "../IconButton";
import { useOverlay } from "./OverlayProvider";

interface Props {
  label: string;
  menu: ReactNode;
}

export default function MenuButton({ label, menu }: Props): ReactNode {
  const { showOverlay } = useOverlay();

  return (
    <View style={styles.button}>
      <IconButton
        icon="dots-horizontal"
        color="onSurfaceVariant"
        label={label}
        onPress={() => showOverlay(menu)}
      />
    </View>
  );
}

// The margin aligns the icon, and not its touch target, with the edge of the content.
const styles = StyleSheet.create({ button: { marginRight: -10, marginVertical: -10 } });
