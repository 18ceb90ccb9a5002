import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import InterestPicker from "@/components/account/InterestPicker";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useUpdatePreferences } from "@/hooks/account/useUpdatePreferences";
import { useErrorToast } from "@/hooks/app/useErrorToast";
import { createFormResolver } from "@/lib/formResolver";
import { interestsFormSchema } from "@/lib/profileForms";
import Button from "@/ui/Button";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import { useFormExit } from "@/ui/screen/useFormExit";
import SectionHeading from "@/ui/SectionHeading";

export default function InterestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { interests } = useCurrentUser();
  const showError = useErrorToast();
  const update = useUpdatePreferences();
  const form = useForm({
    defaultValues: { hashtags: interests, hashtagInput: "" },
    resolver: createFormResolver(interestsFormSchema),
  });
  const submitForm = form.handleSubmit(({ hashtags }) =>
    update.mutate({ interests: hashtags }, { onError: showError }),
  );
  useFormExit({ isDirty: form.formState.isDirty, isSaved: update.isSuccess });

  function handleSave(): void {
    Keyboard.dismiss();
    void submitForm();
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t("interests.title")}
        headerAction={
          <Button
            isCompact
            label={t("common.save")}
            isPending={update.isPending}
            onPress={handleSave}
          />
        }
      >
        <ScrollContent>
          <SectionHeading title={t("interests.prompt")} description={t("interests.description")} />
          <InterestPicker />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}
