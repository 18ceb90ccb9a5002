import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useServices } from "@/hooks/app/useServices";
import { composeEmail } from "@/services/device/links";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";

export default function SupportContact(): ReactNode {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config;
  const showError = useErrorToast();

  return (
    <ListGroup>
      <ListRow
        icon="email-outline"
        title={t("help.contact")}
        description={supportEmail}
        onPress={() => composeEmail(supportEmail).catch(showError)}
      />
    </ListGroup>
  );
}
