import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHasUnreadActivity } from "@/hooks/comments/useActivity";
import IconButton from "@/ui/IconButton";
import { useAppTheme } from "@/ui/theme/theme";

export default function ActivityButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadActivity();

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={hasUnread ? t("activity.unreadLabel") : t("activity.title")}
        onPress={() => navigation.navigate("Activity")}
      />
      {hasUnread && (
        <View
          style={[styles.dot, { backgroundColor: colors.empathy, borderColor: colors.background }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: 8,
    right: 8,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: 7,
    pointerEvents: "none",
  },
});
