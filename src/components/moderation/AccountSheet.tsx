import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useModerationMutation } from "@/hooks/moderation/useModeration";
import { getErrorMessage } from "@/i18n/errorMessages";
import Button from "@/ui/Button";
import ErrorText from "@/ui/ErrorText";
import Notice from "@/ui/Notice";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import Text from "@/ui/Text";
import { useShowToast } from "@/ui/toast/ToastProvider";
import type { AccountFlags } from "@bandi/domain";

export default function AccountSheet({ account }: { account: AccountFlags }): ReactNode {
  const { t } = useTranslation();
  const { dismissOverlay } = useOverlay();
  const showToast = useShowToast();
  const suspension = useModerationMutation("setUserSuspension");
  const flagClearing = useModerationMutation("clearRefundFlag");
  const { id: userId, isSuspended, hasRefundFlag } = account;

  function handleSuccess(): void {
    dismissOverlay();
    showToast(t("common.saved"));
  }

  return (
    <Sheet title={account.nickname}>
      {hasRefundFlag && (
        <>
          <Notice icon="cash-refund" message={t("moderation.refundFlagDescription")} />
          <Button
            variant="outlined"
            label={t("moderation.clearRefundFlag")}
            isPending={flagClearing.isPending}
            onPress={() => flagClearing.mutate({ userId }, { onSuccess: handleSuccess })}
          />
        </>
      )}
      <Text color="onSurfaceVariant">{t("moderation.suspensionDescription")}</Text>
      <Button
        variant={isSuspended ? "filled" : "destructive"}
        label={isSuspended ? t("moderation.liftSuspension") : t("moderation.suspend")}
        isPending={suspension.isPending}
        onPress={() =>
          suspension.mutate({ userId, isSuspended: !isSuspended }, { onSuccess: handleSuccess })
        }
      />
      <ErrorText message={getErrorMessage(suspension.error ?? flagClearing.error, t)} />
    </Sheet>
  );
}
