import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "@/ui/Card";
import Text from "@/ui/Text";

import CrisisHelpLink from "./CrisisHelpLink";

export default function MedicalDisclaimer(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card color="primaryContainer" style={styles.card}>
      <Text variant="titleSmall">{t("help.disclaimerTitle")}</Text>
      <Text>{t("help.disclaimer")}</Text>
      <CrisisHelpLink />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "flex-start", gap: 2, paddingBottom: 6 } });
