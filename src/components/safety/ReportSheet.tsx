import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCallableMutation } from "@/hooks/app/useCallableMutation";
import { getErrorMessage } from "@/i18n/errorMessages";
import Button from "@/ui/Button";
import ErrorText from "@/ui/ErrorText";
import ListGroup from "@/ui/ListGroup";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import RadioRow from "@/ui/RadioRow";
import Text from "@/ui/Text";
import { useShowToast } from "@/ui/toast/ToastProvider";
import { REPORT_REASONS, type ReportReason, type ReportTarget } from "@bandi/domain";

export default function ReportSheet(target: ReportTarget): ReactNode {
  const { t } = useTranslation();
  const { dismissOverlay } = useOverlay();
  const showToast = useShowToast();
  const report = useCallableMutation("report");
  const [selectedReason, setSelectedReason] = useState<ReportReason>();

  function handleSuccess(): void {
    dismissOverlay();
    showToast(t("report.sentToast"));
  }

  return (
    <Sheet title={t(`report.title.${target.targetType}`)}>
      <Text color="onSurfaceVariant">{t("report.description")}</Text>
      <ListGroup>
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      <ErrorText message={getErrorMessage(report.error, t)} />
      <Button
        label={t("report.send")}
        isDisabled={!selectedReason}
        isPending={report.isPending}
        onPress={() =>
          selectedReason &&
          report.mutate({ ...target, reason: selectedReason }, { onSuccess: handleSuccess })
        }
      />
    </Sheet>
  );
}
