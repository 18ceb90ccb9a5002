import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { useQueuedEntryItem } from "@/hooks/outbox/useQueuedEntryItem";
import Card from "@/ui/Card";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import MenuButton from "@/ui/overlay/MenuButton";
import Text from "@/ui/Text";
import { useAppTheme } from "@/ui/theme/theme";
import Touchable from "@/ui/Touchable";
import { type Entry, isEntryPublic } from "@bandi/domain";

import EmpathyButton from "./EmpathyButton";
import EntryHashtags from "./EntryHashtags";
import EntryHeader from "./EntryHeader";
import EntryMenu from "./EntryMenu";
import SyncStatus from "./SyncStatus";
import HiddenNotice from "../safety/HiddenNotice";

const PREVIEW_LINE_COUNT = 5;

interface Props {
  entry: Entry;
  hasReactions?: boolean;
}

export default memo(function EntryCard({ entry, hasReactions = true }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const queuedItem = useQueuedEntryItem(entry.id);

  function openEntry(): void {
    navigation.navigate("PostDetail", { entryId: entry.id });
  }

  // The card is not itself accessible, because that would hide its controls from screen readers.
  return (
    <Pressable
      testID="entry-card"
      accessible={false}
      tabIndex={-1}
      onPress={openEntry}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card style={queuedItem && [styles.queued, { borderColor: colors.outline }]}>
        <EntryHeader
          entry={entry}
          trailing={<MenuButton label={t("entry.options")} menu={<EntryMenu entry={entry} />} />}
        />
        <Text
          role="link"
          suppressHighlighting
          numberOfLines={PREVIEW_LINE_COUNT}
          onPress={openEntry}
        >
          {entry.body}
        </Text>
        <EntryHashtags hashtags={entry.hashtags} />
        {entry.status === "hidden" && <HiddenNotice />}
        {queuedItem && <SyncStatus item={queuedItem} />}
        {hasReactions && !queuedItem && isEntryPublic(entry) && (
          <View style={styles.actions}>
            <EmpathyButton entry={entry} />
            <Touchable
              aria-label={t("comments.count", { count: entry.commentCount })}
              onPress={openEntry}
              style={layoutStyles.compactRow}
            >
              <Icon name="chat-outline" size={22} />
              <Text color="onSurfaceVariant">{entry.commentCount}</Text>
            </Touchable>
          </View>
        )}
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  queued: { borderWidth: 1, borderStyle: "dashed" },
  actions: { flexDirection: "row", gap: 16, marginBottom: -10 },
});
