import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Guidelines from "@/components/account/Guidelines";
import InfoCard from "@/components/common/InfoCard";
import SupportContact from "@/components/common/SupportContact";
import MedicalDisclaimer from "@/components/safety/MedicalDisclaimer";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import SectionHeading from "@/ui/SectionHeading";

export default function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const topics = t("help.topics", { returnObjects: true });

  return (
    <Screen title={t("help.title")}>
      <ScrollContent>
        <MedicalDisclaimer />
        <SectionHeading title={t("help.howItWorks")} />
        <InfoCard
          topics={[
            { icon: "lock-outline", ...topics.locking },
            { icon: "lightning-bolt-outline", ...topics.watts },
            { icon: "cloud-off-outline", ...topics.offline },
            { icon: "account-cancel-outline", ...topics.filtering },
          ]}
        />
        <SectionHeading title={t("guidelines.title")} />
        <Guidelines />
        <SupportContact />
      </ScrollContent>
    </Screen>
  );
}
