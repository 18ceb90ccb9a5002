import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useUpdateNickname } from "@/hooks/account/useNickname";
import { getErrorMessage } from "@/i18n/errorMessages";
import { createFormResolver } from "@/lib/formResolver";
import Button from "@/ui/Button";
import ErrorText from "@/ui/ErrorText";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Sheet from "@/ui/overlay/Sheet";
import Text from "@/ui/Text";
import { updateNicknameRequestSchema } from "@bandi/domain";

import NicknameField from "../account/NicknameField";

export default function NicknameSheet(): ReactNode {
  const { t } = useTranslation();
  const { dismissOverlay } = useOverlay();
  const { nickname } = useCurrentUser();
  const update = useUpdateNickname();
  const form = useForm({
    defaultValues: { nickname },
    resolver: createFormResolver(updateNicknameRequestSchema),
  });
  const submitForm = form.handleSubmit((values) =>
    update.mutate(values.nickname, { onSuccess: dismissOverlay }),
  );

  return (
    <Sheet title={t("nickname.changeTitle")}>
      <FormProvider {...form}>
        <Text color="onSurfaceVariant">{t("nickname.changeDescription")}</Text>
        <NicknameField />
        <ErrorText message={getErrorMessage(update.error, t)} />
        <Button
          label={t("common.save")}
          isPending={update.isPending}
          onPress={() => submitForm()}
        />
      </FormProvider>
    </Sheet>
  );
}
