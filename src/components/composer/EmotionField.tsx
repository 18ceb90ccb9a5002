import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getValidationMessage } from "@/i18n/errorMessages";
import type { EntryDraft } from "@/lib/entryDrafts";
import ErrorText from "@/ui/ErrorText";
import { layoutStyles } from "@/ui/layoutStyles";
import { useOverlay } from "@/ui/overlay/OverlayProvider";
import Text from "@/ui/Text";
import TextLink from "@/ui/TextLink";

import EntryDateSheet from "./EntryDateSheet";
import EmotionPicker from "../emotions/EmotionPicker";

export default function EmotionField({ canChangeDate }: { canChangeDate: boolean }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const { field, fieldState } = useController<EntryDraft, "emotion">({ name: "emotion" });
  const { field: dateField } = useController<EntryDraft, "earlierDate">({ name: "earlierDate" });
  const dateSheet = <EntryDateSheet earlierDate={dateField.value} onChange={dateField.onChange} />;

  return (
    <View>
      <View style={layoutStyles.splitRow}>
        <Text role="heading" variant="titleMedium">
          {dateField.value ? t("composer.pastEmotionPrompt") : t("composer.emotionPrompt")}
        </Text>
        {canChangeDate && (
          <TextLink
            icon="calendar-blank-outline"
            label={t("composer.changeDay")}
            onPress={() => showOverlay(dateSheet)}
          />
        )}
      </View>
      <ErrorText message={getValidationMessage(fieldState.error?.message, t)} />
      <EmotionPicker selectedEmotion={field.value} onChange={field.onChange} />
    </View>
  );
}
