import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import InfoCard from "../common/InfoCard";

export default function Guidelines(): ReactNode {
  const { t } = useTranslation();
  const topics = t("guidelines.topics", { returnObjects: true });

  return (
    <InfoCard
      topics={[
        { icon: "hand-heart-outline", ...topics.kindness },
        { icon: "shield-check-outline", ...topics.safety },
        { icon: "incognito", ...topics.privacy },
        { icon: "flag-outline", ...topics.reporting },
      ]}
    />
  );
}
