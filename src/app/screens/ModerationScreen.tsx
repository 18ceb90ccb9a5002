import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import CatalogueList from "@/components/moderation/CatalogueList";
import FlaggedAccountList from "@/components/moderation/FlaggedAccountList";
import HiddenTargetList from "@/components/moderation/HiddenTargetList";
import ReportQueue from "@/components/moderation/ReportQueue";
import Screen from "@/ui/screen/Screen";
import SegmentedControl from "@/ui/SegmentedControl";

const TABS = ["reports", "hidden", "accounts", "catalogue"] as const;

export default function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("reports");
  const header = (
    <SegmentedControl
      values={TABS}
      selectedValue={tab}
      getLabel={(value) => t(`moderation.tabs.${value}`)}
      onChange={setTab}
    />
  );

  return (
    <Screen title={t("moderation.title")}>
      {tab === "reports" && <ReportQueue header={header} />}
      {tab === "hidden" && <HiddenTargetList header={header} />}
      {tab === "accounts" && <FlaggedAccountList header={header} />}
      {tab === "catalogue" && <CatalogueList header={header} />}
    </Screen>
  );
}
