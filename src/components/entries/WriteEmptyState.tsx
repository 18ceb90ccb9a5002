import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/ui/Button";
import EmptyState from "@/ui/states/EmptyState";

export default function WriteEmptyState({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState coverKey="dawn" title={title}>
      <Button
        icon="pencil"
        label={t("entry.writeEntry")}
        onPress={() => navigation.navigate("Composer")}
      />
    </EmptyState>
  );
}
