import { useDrawerStatus } from "@react-navigation/drawer";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useReportQueue } from "@/hooks/moderation/useModeration";
import Card from "@/ui/Card";
import type { IconName } from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import ListRow from "@/ui/ListRow";
import Logo from "@/ui/Logo";
import Text from "@/ui/Text";

type Destination =
  "Wallet" | "BreathingExercise" | "CrisisHelp" | "Moderation" | "Settings" | "Help" | "About";

export default function DrawerMenu({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const drawerStatus = useDrawerStatus();
  const { nickname, role, wattBalance } = useCurrentUser();
  const { data: reportGroups } = useReportQueue();

  function renderItem(
    destination: Destination,
    icon: IconName,
    title: string,
    count?: number,
  ): ReactNode {
    return (
      <Card color="background" style={styles.item}>
        <ListRow
          icon={icon}
          title={title}
          trailing={
            <Text variant="labelMedium" color="onSurfaceVariant">
              {count}
            </Text>
          }
          onPress={() => {
            onClose();
            navigation.navigate(destination);
          }}
        />
      </Card>
    );
  }

  return (
    <ScrollView
      aria-hidden={drawerStatus === "closed"}
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={[layoutStyles.row, styles.header]}>
        <Logo size={52} />
        <View style={layoutStyles.fill}>
          <Text variant="titleLarge">{t("app.name")}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {nickname}
          </Text>
        </View>
      </View>
      <Card color="primaryContainer" style={styles.item}>
        <ListRow
          icon="home-variant"
          title={t("app.home")}
          trailing={null}
          onPress={() => onClose()}
        />
      </Card>
      {renderItem("Wallet", "lightning-bolt-outline", t("watts.title"), wattBalance)}
      {renderItem("BreathingExercise", "weather-windy", t("breathe.title"))}
      {renderItem("CrisisHelp", "lifebuoy", t("crisisHelp.menuItem"))}
      {role === "moderator" &&
        renderItem(
          "Moderation",
          "shield-check-outline",
          t("moderation.title"),
          reportGroups?.length,
        )}
      <Divider bold style={styles.divider} />
      {renderItem("Settings", "cog-outline", t("settings.title"))}
      {renderItem("Help", "help-circle-outline", t("help.title"))}
      {renderItem("About", "information-outline", t("about.title"))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: 12 },
  header: { paddingHorizontal: 12, paddingVertical: 18 },
  item: { padding: 0, borderRadius: 28 },
  divider: { marginHorizontal: 16, marginVertical: 8 },
});
