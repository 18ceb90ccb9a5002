import type { ReactNode } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSaveMeditation } from "@/hooks/meditations/useCatalogue";
import { getErrorMessage } from "@/i18n/errorMessages";
import { createFormResolver } from "@/lib/formResolver";
import { meditationFormSchema, type MeditationFormValues } from "@/lib/meditationForm";
import Button from "@/ui/Button";
import ErrorText from "@/ui/ErrorText";
import FormTextField from "@/ui/FormTextField";
import ListGroup from "@/ui/ListGroup";
import ScrollContent from "@/ui/screen/ScrollContent";
import { useFormExit } from "@/ui/screen/useFormExit";
import SwitchRow from "@/ui/SwitchRow";

import MeditationChoices from "./MeditationChoices";

export default function MeditationForm({
  defaultValues,
}: {
  defaultValues: MeditationFormValues;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, resolver: createFormResolver(meditationFormSchema) });
  const { isDirty } = form.formState;
  const saving = useSaveMeditation();
  useFormExit({ isDirty, isSaved: saving.isSuccess });

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <FormTextField isLabelAbove name="title" label={t("catalogue.title")} />
        <FormTextField isLabelAbove name="titleKo" label={t("catalogue.titleKo")} />
        <MeditationChoices />
        <FormTextField isLabelAbove name="composerName" label={t("catalogue.composerName")} />
        <FormTextField
          isLabelAbove
          name="durationSec"
          label={t("catalogue.durationSec")}
          inputMode="numeric"
        />
        <FormTextField
          isLabelAbove
          name="priceWatts"
          label={t("catalogue.priceWatts")}
          hint={t("catalogue.priceHint")}
          inputMode="numeric"
        />
        <FormTextField
          isLabelAbove
          name="audioKey"
          label={t("catalogue.audioKey")}
          hint={t("catalogue.audioKeyHint")}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          isLabelAbove
          multiline
          name="captions"
          label={t("catalogue.captions")}
          hint={t("catalogue.captionsHint")}
        />
        <ListGroup>
          <Controller
            name="isActive"
            render={({ field }) => (
              <SwitchRow
                title={t("catalogue.isActive")}
                description={t("catalogue.isActiveHint")}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
        <ErrorText message={getErrorMessage(saving.error, t)} />
        <Button
          label={t("common.save")}
          isPending={saving.isPending}
          onPress={form.handleSubmit((request) => saving.mutate(request))}
        />
      </ScrollContent>
    </FormProvider>
  );
}
