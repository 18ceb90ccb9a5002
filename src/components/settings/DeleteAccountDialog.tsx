import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteAccount } from "@/hooks/account/useDeleteAccount";
import Notice from "@/ui/Notice";
import ConfirmDialog from "@/ui/overlay/ConfirmDialog";
import TextField from "@/ui/TextField";

export default function DeleteAccountDialog(): ReactNode {
  const { t } = useTranslation();
  const { provider, deleteAccount } = useDeleteAccount();
  const [password, setPassword] = useState("");

  return (
    <ConfirmDialog
      isDestructive
      title={t("deleteAccount.title")}
      message={t("deleteAccount.message")}
      confirmLabel={t("deleteAccount.confirm")}
      onConfirm={() => deleteAccount(password)}
    >
      {provider ? (
        <Notice icon={provider.name} message={t("deleteAccount.providerHint")} />
      ) : (
        <TextField
          secureTextEntry
          label={t("welcome.password")}
          icon="lock-outline"
          hint={t("deleteAccount.passwordHint")}
          autoCapitalize="none"
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
        />
      )}
    </ConfirmDialog>
  );
}
