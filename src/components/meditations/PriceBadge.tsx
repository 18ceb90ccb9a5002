import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/ui/Badge";

export default function PriceBadge({ priceWatts }: { priceWatts: number }): ReactNode {
  const { t } = useTranslation();
  return <Badge variant="tertiary" icon="lock" label={t("watts.amount", { count: priceWatts })} />;
}
