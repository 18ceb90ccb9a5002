import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useFeed } from "@/hooks/entries/useFeed";
import Button from "@/ui/Button";
import { MOTION_DURATION_MS } from "@/ui/theme/metrics";
import type { Entry } from "@bandi/domain";

import OfflineNotice from "../common/OfflineNotice";
import EntryList from "../entries/EntryList";
import WriteEmptyState from "../entries/WriteEmptyState";

const TOP_OFFSET_TOLERANCE = 24;

interface Props {
  /** Must be memoized. Null shows all shared entries. */
  hashtags: string[] | null;
  header?: ReactNode;
}

export default function FeedList({ hashtags, header }: Props): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Entry>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const { query, hasNewEntries } = useFeed(hashtags, isAtTop);
  useScrollToTop(listRef);

  return (
    <>
      <EntryList
        ref={listRef}
        query={query}
        header={
          <>
            {header}
            {query.items && <OfflineNotice query={query} />}
          </>
        }
        emptyState={<WriteEmptyState title={t("feed.empty")} />}
        // Keeps the text in view still when a card above it leaves.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        onScroll={({ nativeEvent }) =>
          setIsAtTop(nativeEvent.contentOffset.y <= TOP_OFFSET_TOLERANCE)
        }
      />
      {hasNewEntries && (
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={styles.newEntriesButton}
        >
          <Button
            isCompact
            icon="arrow-up"
            label={t("feed.newPosts")}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: true })}
          />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  newEntriesButton: { position: "absolute", top: 4, alignSelf: "center" },
});
