import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import Card from "@/ui/Card";
import Icon, { type IconName } from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import Text from "@/ui/Text";

interface Topic {
  icon: IconName;
  title: string;
  body: string;
}

export default function InfoCard({ topics }: { topics: Topic[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {topics.map(({ icon, title, body }) => (
        <View key={title} accessible style={styles.topic}>
          <Icon name={icon} color="primary" />
          <View style={layoutStyles.fill}>
            <Text variant="titleSmall">{title}</Text>
            <Text color="onSurfaceVariant">{body}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 18 }, topic: { flexDirection: "row", gap: 12 } });
