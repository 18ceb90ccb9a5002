import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useToday } from "@/hooks/app/useClock";
import { type EntryFormOptions, useEntryForm } from "@/hooks/entries/useEntryForm";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { containsCrisisPhrase } from "@/lib/crisisPhrases";
import Button from "@/ui/Button";
import ListGroup from "@/ui/ListGroup";
import Notice from "@/ui/Notice";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import SwitchRow from "@/ui/SwitchRow";

import BodyField from "./BodyField";
import EmotionField from "./EmotionField";
import RestoredDraftNotice from "./RestoredDraftNotice";
import CrisisHelpCard from "../safety/CrisisHelpCard";
import CrisisHelpLink from "../safety/CrisisHelpLink";

export default function EntryForm(options: EntryFormOptions): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const { form, saveEntry, isSaving, hasEntryChanged, isDraftRestored, discardDraft } =
    useEntryForm(options);
  const [isLocked, earlierDate] = useWatch({
    control: form.control,
    name: ["isLocked", "earlierDate"],
  });

  // The check runs on the phone. Its result is never stored or sent.
  const hasCrisisPhrase = useWatch({
    control: form.control,
    name: "body",
    compute: containsCrisisPhrase,
  });

  function handleDiscard(): void {
    discardDraft();
    navigation.goBack();
  }

  function handleSave(): void {
    Keyboard.dismiss();
    void saveEntry(navigation.goBack);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={formatDate(options.entry?.localDate ?? earlierDate ?? today, "day")}
        navigationButton="close"
        headerAction={
          <Button
            isCompact
            label={isLocked ? t("common.save") : t("composer.share")}
            isPending={isSaving}
            onPress={handleSave}
          />
        }
      >
        {hasCrisisPhrase && <CrisisHelpCard />}
        <ScrollContent>
          {isDraftRestored && <RestoredDraftNotice onDiscard={handleDiscard} />}
          {hasEntryChanged && <Notice message={t("composer.entryChanged")} />}
          <EmotionField canChangeDate={options.entry === null} />
          <BodyField isEditable={!isSaving} />
          <ListGroup>
            <SwitchRow
              aria-label={t("composer.lockLabel")}
              icon={isLocked ? "lock" : "account-group"}
              title={isLocked ? t("composer.locked") : t("composer.shared")}
              description={
                isLocked ? t("composer.lockedDescription") : t("composer.sharedDescription")
              }
              isOn={isLocked}
              onChange={(value) => form.setValue("isLocked", value)}
            />
          </ListGroup>
          {!hasCrisisPhrase && <CrisisHelpLink />}
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}
