import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTodaysRewards } from "@/hooks/watts/useWallet";
import Card from "@/ui/Card";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layoutStyles";
import ProgressBar from "@/ui/ProgressBar";
import Text from "@/ui/Text";
import { getDailyCount, REWARD_REASONS, REWARDS } from "@bandi/domain";

import { TRANSACTION_ICONS } from "./TransactionRow";

export default function RewardProgress(): ReactNode {
  const { t } = useTranslation();
  const todaysRewards = useTodaysRewards();

  return (
    <View style={styles.row}>
      {REWARD_REASONS.map((reason) => {
        const { amount, dailyCap } = REWARDS[reason];
        const rewardCount = getDailyCount(todaysRewards, reason);
        return (
          <Card key={reason} accessible style={styles.card}>
            <View style={layoutStyles.splitRow}>
              <Icon name={TRANSACTION_ICONS[reason]} size={20} color="primary" />
              <Text variant="bodySmall" color="onSurfaceVariant">
                +{amount}
              </Text>
            </View>
            <Text variant="titleSmall">{t(`watts.ways.${reason}`)}</Text>
            <ProgressBar progress={rewardCount / dailyCap} />
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t("watts.progress", { rewardCount, dailyCap })}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  card: { flexGrow: 1, minWidth: "30%", gap: 6, padding: 12 },
});
