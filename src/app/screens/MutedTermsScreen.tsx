import without from "lodash/without";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useUpdatePreferences } from "@/hooks/account/useUpdatePreferences";
import { getErrorMessage } from "@/i18n/errorMessages";
import AddItemField from "@/ui/AddItemField";
import Chip from "@/ui/Chip";
import { layoutStyles } from "@/ui/layoutStyles";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import EmptyState from "@/ui/states/EmptyState";
import Text from "@/ui/Text";

export default function MutedTermsScreen(): ReactNode {
  const { t } = useTranslation();
  const { mutedTerms } = useCurrentUser();
  const update = useUpdatePreferences();
  const [input, setInput] = useState("");

  function addTerm(): void {
    update.mutate({ mutedTerms: [...mutedTerms, input] }, { onSuccess: () => setInput("") });
  }

  return (
    <Screen title={t("safety.mutedTitle")}>
      <ScrollContent>
        <Text color="onSurfaceVariant">{t("safety.mutedDescription")}</Text>
        <AddItemField
          icon="volume-off"
          label={t("safety.mutePlaceholder")}
          value={input}
          errorMessage={getErrorMessage(update.error, t)}
          onChangeText={setInput}
          onAdd={addTerm}
        />
        <View style={layoutStyles.wrappingRow}>
          {mutedTerms.map((term) => (
            <Chip
              key={term}
              label={term}
              accessibilityLabel={t("common.remove", { name: term })}
              trailingIcon="close"
              onPress={() => update.mutate({ mutedTerms: without(mutedTerms, term) })}
            />
          ))}
        </View>
        {mutedTerms.length === 0 && (
          <EmptyState coverKey="forest" title={t("safety.noMutedTerms")} />
        )}
      </ScrollContent>
    </Screen>
  );
}
