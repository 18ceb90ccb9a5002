import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import Card from "./Card";
import Icon, { type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import Text from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface Props extends PropsWithChildren {
  message: string;
  icon?: IconName;
  isError?: boolean;
}

export default function Notice({
  message,
  icon = "alert-circle-outline",
  isError = false,
  children,
}: Props): ReactNode {
  const color = isError ? "error" : "onSurface";
  useAnnouncement(isError ? message : undefined);

  return (
    <Card color={isError ? "errorContainer" : "surfaceVariant"} style={styles.notice}>
      <Icon name={icon} size={18} color={color} />
      <View style={layoutStyles.fill}>
        <Text variant="bodySmall" color={color}>
          {message}
        </Text>
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 8, padding: 12, borderRadius: 14 },
  action: { marginBottom: -12 },
});
