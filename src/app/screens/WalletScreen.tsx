import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import OfflineNotice from "@/components/common/OfflineNotice";
import WriteEmptyState from "@/components/entries/WriteEmptyState";
import BalanceCard from "@/components/watts/BalanceCard";
import RewardProgress from "@/components/watts/RewardProgress";
import TransactionRow from "@/components/watts/TransactionRow";
import { useCatalogue } from "@/hooks/meditations/useCatalogue";
import { useTransactions } from "@/hooks/watts/useWallet";
import GroupedItem from "@/ui/list/GroupedItem";
import PagedList from "@/ui/list/PagedList";
import Screen from "@/ui/screen/Screen";
import SectionHeading from "@/ui/SectionHeading";

export default function WalletScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTransactions();
  const { allMeditations } = useCatalogue();

  return (
    <Screen title={t("watts.title")}>
      <PagedList
        query={query}
        skeletonShape="row"
        ItemSeparatorComponent={null}
        header={
          <>
            {query.items && <OfflineNotice query={query} />}
            <BalanceCard />
            <SectionHeading title={t("watts.earnToday")} />
            <RewardProgress />
            <SectionHeading title={t("watts.history")} />
          </>
        }
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={item === query.items?.at(-1)}>
            <TransactionRow transaction={item} meditations={allMeditations} />
          </GroupedItem>
        )}
        emptyState={<WriteEmptyState title={t("watts.emptyHistory")} />}
      />
    </Screen>
  );
}
