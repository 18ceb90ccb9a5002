import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import InfoCard from "@/components/common/InfoCard";
import SupportContact from "@/components/common/SupportContact";
import MedicalDisclaimer from "@/components/safety/MedicalDisclaimer";
import { useServices } from "@/hooks/app/useServices";
import { layoutStyles } from "@/ui/layoutStyles";
import Logo from "@/ui/Logo";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import SectionHeading from "@/ui/SectionHeading";
import Text from "@/ui/Text";

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { version } = useServices().config;
  const topics = t("about.privacy", { returnObjects: true });

  return (
    <Screen title={t("about.title")}>
      <ScrollContent>
        <View style={layoutStyles.row}>
          <Logo size={72} />
          <View style={layoutStyles.fill}>
            <Text variant="titleLarge">{t("app.name")}</Text>
            <Text color="onSurfaceVariant">{t("app.tagline")}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t("about.version", { version })}
            </Text>
          </View>
        </View>
        <MedicalDisclaimer />
        <SectionHeading title={t("about.privacyTitle")} />
        <InfoCard
          topics={[
            { icon: "database-outline", ...topics.collection },
            { icon: "eye-outline", ...topics.visibility },
            { icon: "server-outline", ...topics.storage },
            { icon: "cellphone", ...topics.phone },
            { icon: "advertisements-off", ...topics.tracking },
            { icon: "trash-can-outline", ...topics.deletion },
          ]}
        />
        <SupportContact />
      </ScrollContent>
    </Screen>
  );
}
