import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useEntryActions } from "@/hooks/entries/useEntryActions";
import type { EntryOutboxItem } from "@/lib/outboxItems";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import Notice from "@/ui/Notice";
import Text from "@/ui/Text";
import TextLink from "@/ui/TextLink";

export default function SyncStatus({ item }: { item: EntryOutboxItem }): ReactNode {
  const { t } = useTranslation();
  const { retryQueuedEntry } = useEntryActions();
  const showError = useErrorToast();

  if (item.refusalReason) {
    return (
      <Notice
        isError
        message={t("entry.notSynced", { cause: t(`refusals.${item.refusalReason}`) })}
      >
        <TextLink
          label={t("common.retry")}
          onPress={() => retryQueuedEntry(item).catch(showError)}
        />
      </Notice>
    );
  }
  return (
    <View style={layoutStyles.compactRow}>
      <Icon name="cloud-upload-outline" size={18} />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t("entry.waitingToSync")}
      </Text>
    </View>
  );
}
