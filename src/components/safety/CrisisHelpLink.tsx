import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { layoutStyles } from "@/ui/layoutStyles";
import TextLink from "@/ui/TextLink";

export default function CrisisHelpLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={layoutStyles.centered}>
      <TextLink
        icon="lifebuoy"
        label={t("crisisHelp.link")}
        onPress={() => navigation.navigate("CrisisHelp", undefined, { pop: true })}
      />
    </View>
  );
}
