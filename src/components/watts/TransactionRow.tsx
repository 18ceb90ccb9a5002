import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLocalizedTitle, joinDetails } from "@/i18n/localizedContent";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import type { IconName } from "@/ui/Icon";
import ListRow from "@/ui/ListRow";
import Text from "@/ui/Text";
import type { Meditation, WattTransaction, WattTransactionReason } from "@bandi/domain";

export const TRANSACTION_ICONS: Record<WattTransactionReason, IconName> = {
  entry: "pencil-outline",
  comment: "chat-outline",
  meditation: "spa-outline",
  unlock: "lock-open-variant-outline",
  purchase: "lightning-bolt-outline",
  refund: "cash-refund",
};

interface Props {
  transaction: WattTransaction;
  meditations: Meditation[] | undefined;
}

export default function TransactionRow({ transaction, meditations }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const formatDate = useDateFormatter();
  const { reason, amount, refId, createdAt } = transaction;
  const meditation = reason === "unlock" && meditations?.find(({ id }) => id === refId);
  const isCredit = amount > 0;

  return (
    <ListRow
      icon={TRANSACTION_ICONS[reason]}
      title={
        reason !== "unlock" && isCredit ? t(`watts.credits.${reason}`) : t(`watts.debits.${reason}`)
      }
      description={joinDetails(
        meditation && getLocalizedTitle(meditation, i18n.language),
        formatDate(createdAt, "dateTime"),
      )}
      trailing={
        <Text variant="labelLarge" color={isCredit ? "primary" : "onSurface"}>
          {isCredit ? "+" : "−"}
          {Math.abs(amount)}
        </Text>
      }
    />
  );
}
