import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDateFormatter } from "@/i18n/useDateFormatter";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";
import type { Entry } from "@bandi/domain";

import RelativeTime from "../common/RelativeTime";
import EmotionIcon from "../emotions/EmotionIcon";

interface Props {
  entry: Entry;
  trailing: ReactNode;
}

/** A locked entry is headed by its date, like a diary page. A shared one is headed by its author. */
export default function EntryHeader({ entry, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();

  return (
    <View style={layoutStyles.row}>
      <EmotionIcon emotion={entry.emotion} />
      <View accessible style={layoutStyles.fill}>
        <Text variant="titleSmall">
          {entry.isLocked ? formatDate(entry.localDate, "day") : entry.authorNickname}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t(`emotions.${entry.emotion}`)}
          {" · "}
          {entry.isLocked ? (
            formatDate(entry.createdAt, "time")
          ) : (
            <RelativeTime timestamp={entry.createdAt} />
          )}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
