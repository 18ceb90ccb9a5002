import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, SCREEN_MARGIN } from "../theme/metrics";

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

export default function VirtualList<Item extends { id: string }>({
  header,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last item scroll clear of a floating button or a toast.
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 88 },
  header: { gap: GAP, paddingBottom: GAP },
  separator: { height: GAP },
});
