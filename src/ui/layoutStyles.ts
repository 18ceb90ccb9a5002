import { StyleSheet } from "react-native";

import { GAP } from "./theme/metrics";

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { gap: GAP },
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  compactRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  /** Two items at opposite ends, which stack when large text leaves no room. */
  splitRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  /** Fills the parent. An image needs explicit dimensions to override its own. */
  backdrop: { position: "absolute", width: "100%", height: "100%" },
  centered: { alignItems: "center", justifyContent: "center" },
  centeredText: { textAlign: "center" },
});
