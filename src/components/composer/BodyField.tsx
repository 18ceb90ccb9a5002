import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { getValidationMessage } from "@/i18n/errorMessages";
import type { EntryDraft } from "@/lib/entryDrafts";
import Card from "@/ui/Card";
import CharacterCounter from "@/ui/CharacterCounter";
import ErrorText from "@/ui/ErrorText";
import { useAppTheme } from "@/ui/theme/theme";
import { MAX_ENTRY_LENGTH } from "@bandi/domain";

import HashtagField from "./HashtagField";

export default function BodyField({ isEditable }: { isEditable: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors, fonts, dark } = useAppTheme();
  const { field, fieldState } = useController<EntryDraft, "body">({ name: "body" });

  return (
    <Card style={styles.card}>
      <TextInput
        multiline
        // The field grows with its text, and the screen scrolls to keep the caret visible.
        scrollEnabled={false}
        editable={isEditable}
        aria-label={t("composer.bodyLabel")}
        placeholder={t("composer.bodyPlaceholder")}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? "dark" : "light"}
        value={field.value}
        onChangeText={field.onChange}
        style={[styles.input, fonts.bodyLarge, { color: colors.onSurface }]}
      />
      <ErrorText message={getValidationMessage(fieldState.error?.message, t)} />
      <HashtagField
        trailing={
          <View style={styles.counter}>
            <CharacterCounter text={field.value} maxLength={MAX_ENTRY_LENGTH} />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 8, paddingBottom: 12 },
  input: { flexGrow: 1, minHeight: 140, padding: 0, textAlignVertical: "top" },
  counter: { marginLeft: "auto" },
});
