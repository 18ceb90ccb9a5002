import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/app/useServices";
import { getErrorMessage } from "@/i18n/errorMessages";
import { emailFormSchema } from "@/lib/credentialSchemas";
import { createFormResolver } from "@/lib/formResolver";
import Button from "@/ui/Button";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import Text from "@/ui/Text";

import EmailField from "./EmailField";

export default function PasswordResetSheet({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const { auth } = useServices();
  const { dismissOverlay } = useOverlay();
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: createFormResolver(emailFormSchema),
  });
  const request = useMutation({
    mutationFn: (email: string) => auth.sendPasswordReset(email, i18n.language),
  });
  const submitForm = form.handleSubmit(({ email }) => request.mutate(email));

  if (request.isSuccess) {
    return (
      <Sheet title={t("passwordReset.sentTitle")}>
        <Text color="onSurfaceVariant">
          {t("passwordReset.sentMessage", { email: request.variables })}
        </Text>
        <Button label={t("common.done")} onPress={dismissOverlay} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("passwordReset.title")}>
      <FormProvider {...form}>
        <Text color="onSurfaceVariant">{t("passwordReset.description")}</Text>
        <EmailField
          errorMessage={getErrorMessage(request.error, t)}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          label={t("passwordReset.send")}
          isPending={request.isPending}
          onPress={() => submitForm()}
        />
      </FormProvider>
    </Sheet>
  );
}
