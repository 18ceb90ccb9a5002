import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import EmailForm from "@/components/account/EmailForm";
import ProviderButtons from "@/components/account/ProviderButtons";
import CrisisHelpLink from "@/components/safety/CrisisHelpLink";
import Card from "@/ui/Card";
import CoverImage from "@/ui/CoverImage";
import { layoutStyles } from "@/ui/layoutStyles";
import FocusedStatusBar from "@/ui/screen/FocusedStatusBar";
import ScrollContent from "@/ui/screen/ScrollContent";
import Text from "@/ui/Text";
import TextLink from "@/ui/TextLink";
import { ARTWORK_COLORS } from "@/ui/theme/colors";

import type { RootStackScreenProps } from "../navigation/types";

const PANEL_RADIUS = 28;

export default function WelcomeScreen({ navigation }: RootStackScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ScrollContent
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <FocusedStatusBar isLight />
      <View style={styles.header}>
        <CoverImage coverKey="night" style={layoutStyles.backdrop} />
        <View style={[styles.titles, { marginTop: insets.top }]}>
          <Text role="heading" variant="displayMedium" style={styles.title}>
            {t("app.name")}
          </Text>
          <Text variant="bodyLarge" style={styles.title}>
            {t("app.tagline")}
          </Text>
        </View>
      </View>
      <Card color="background" style={styles.panel}>
        <EmailForm />
        <ProviderButtons />
        <View style={layoutStyles.splitRow}>
          <CrisisHelpLink />
          <TextLink label={t("about.privacyTitle")} onPress={() => navigation.navigate("About")} />
        </View>
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
  header: { flexGrow: 1, minHeight: 220, justifyContent: "center" },
  titles: { paddingHorizontal: 24, paddingTop: 24, paddingBottom: 24 + PANEL_RADIUS },
  title: { color: ARTWORK_COLORS.onCover },
  panel: {
    marginTop: -PANEL_RADIUS,
    padding: 20,
    paddingTop: 24,
    paddingBottom: 8,
    borderRadius: PANEL_RADIUS,
  },
});
