import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import ActivityButton from "@/components/comments/ActivityButton";
import CheckInCard from "@/components/feed/CheckInCard";
import FeedList from "@/components/feed/FeedList";
import WriteButton from "@/components/feed/WriteButton";
import BalanceButton from "@/components/watts/BalanceButton";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import Screen from "@/ui/screen/Screen";
import SegmentedControl from "@/ui/SegmentedControl";

const TABS = ["interests", "all"] as const;

export default function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { interests } = useCurrentUser();
  const [tab, setTab] = useState<(typeof TABS)[number]>("interests");

  return (
    <Screen
      title={t("app.name")}
      navigationButton="menu"
      headerAction={
        <>
          <BalanceButton />
          <ActivityButton />
        </>
      }
      floatingAction={<WriteButton />}
    >
      <FeedList
        hashtags={tab === "interests" ? interests : null}
        header={
          <>
            <CheckInCard />
            <SegmentedControl
              values={TABS}
              selectedValue={tab}
              getLabel={(value) => t(`feed.tabs.${value}`)}
              onChange={setTab}
            />
          </>
        }
      />
    </Screen>
  );
}
