import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Notice from "@/ui/Notice";
import TextLink from "@/ui/TextLink";

/** Links to help, because content may have been reported out of concern for its author. */
export default function HiddenNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice icon="eye-off-outline" message={t("safety.hiddenAfterReview")}>
      <TextLink
        label={t("safety.hiddenHelpLink")}
        onPress={() => navigation.navigate("CrisisHelp")}
      />
    </Notice>
  );
}
