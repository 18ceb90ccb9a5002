import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import OfflineNotice from "@/components/common/OfflineNotice";
import MeditationSections from "@/components/meditations/MeditationSections";
import BalanceButton from "@/components/watts/BalanceButton";
import { useCatalogue } from "@/hooks/meditations/useCatalogue";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import QueryFallback from "@/ui/states/QueryFallback";

export default function MeditateScreen(): ReactNode {
  const { t } = useTranslation();
  const { meditations, isUnlocked, query } = useCatalogue();

  return (
    <Screen title={t("tabs.Meditate")} navigationButton="menu" headerAction={<BalanceButton />}>
      <ScrollContent>
        {meditations ? (
          <>
            <OfflineNotice query={query} />
            <MeditationSections meditations={meditations} isUnlocked={isUnlocked} />
          </>
        ) : (
          <QueryFallback query={query} skeletonShape="tiles" />
        )}
      </ScrollContent>
    </Screen>
  );
}
