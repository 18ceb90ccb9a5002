import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EMOTION_STYLES } from "@/constants/emotionStyles";
import { useEmpathyPrefetch } from "@/hooks/entries/useEmpathy";
import { useQueuedEntryItem } from "@/hooks/outbox/useQueuedEntryItem";
import Badge from "@/ui/Badge";
import Card from "@/ui/Card";
import { layoutStyles } from "@/ui/layoutStyles";
import MenuButton from "@/ui/overlay/MenuButton";
import Text from "@/ui/Text";
import { applyOpacity } from "@/ui/theme/colors";
import { useAppTheme } from "@/ui/theme/theme";
import { type Entry, isEntryPublic } from "@bandi/domain";

import EmpathyButton from "./EmpathyButton";
import EntryHashtags from "./EntryHashtags";
import EntryHeader from "./EntryHeader";
import EntryMenu from "./EntryMenu";
import SyncStatus from "./SyncStatus";
import HiddenNotice from "../safety/HiddenNotice";

export default function EntryDetailCard({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const navigation = useNavigation();
  const queuedItem = useQueuedEntryItem(entry.id);
  const menu = <EntryMenu entry={entry} onDeleted={navigation.goBack} />;
  useEmpathyPrefetch(useMemo(() => [entry], [entry]));

  return (
    <Card tintColor={applyOpacity(EMOTION_STYLES[entry.emotion].color, dark ? 0.1 : 0.18)}>
      <EntryHeader entry={entry} trailing={<MenuButton label={t("entry.options")} menu={menu} />} />
      <Text variant="bodyLarge" selectable>
        {entry.body}
      </Text>
      <EntryHashtags hashtags={entry.hashtags} />
      {entry.isLocked && (
        <View style={layoutStyles.row}>
          <Badge variant="surface" icon="lock" label={t("composer.lockedDescription")} />
        </View>
      )}
      {entry.status === "hidden" && <HiddenNotice />}
      {queuedItem && <SyncStatus item={queuedItem} />}
      {!queuedItem && isEntryPublic(entry) && <EmpathyButton entry={entry} isProminent />}
    </Card>
  );
}
