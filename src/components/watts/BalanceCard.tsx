import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useErrorToast } from "@/hooks/app/useErrorToast";
import { useServices } from "@/hooks/app/useServices";
import { usePurchase } from "@/hooks/watts/useWallet";
import type { Billing } from "@/services/Services";
import Button from "@/ui/Button";
import Text from "@/ui/Text";
import { applyOpacity, ARTWORK_COLORS } from "@/ui/theme/colors";
import { CARD_RADIUS } from "@/ui/theme/metrics";
import { WATTS_THEME } from "@/ui/theme/theme";
import { useShowToast } from "@/ui/toast/ToastProvider";
import { WATT_PACK } from "@bandi/domain";

export default function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { wattBalance } = useCurrentUser();

  return (
    <ThemeProvider theme={WATTS_THEME}>
      <LinearGradient
        colors={ARTWORK_COLORS.wattsGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <MaterialCommunityIcons
          aria-hidden
          name="lightning-bolt"
          size={170}
          style={styles.decoration}
        />
        <View accessible>
          <Text variant="labelLarge">{t("watts.balance")}</Text>
          <Text testID="watt-balance" variant="displayLarge">
            {wattBalance}{" "}
            <Text variant="titleMedium">{t("watts.unit", { count: wattBalance })}</Text>
          </Text>
        </View>
        {billing ? (
          <BuyButton billing={billing} />
        ) : (
          <Text variant="bodySmall">{t("watts.buyingUnavailable")}</Text>
        )}
      </LinearGradient>
    </ThemeProvider>
  );
}

function BuyButton({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = useErrorToast();
  const purchase = usePurchase(billing);

  function buyPack(): void {
    purchase.mutate(undefined, {
      onSuccess: (status) => showToast(t(`watts.purchaseResults.${status}`, WATT_PACK)),
      onError: showError,
    });
  }

  return (
    <Button label={t("watts.buy", WATT_PACK)} isPending={purchase.isPending} onPress={buyPack} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, padding: 20, borderRadius: CARD_RADIUS, overflow: "hidden" },
  decoration: {
    position: "absolute",
    top: -32,
    right: -16,
    color: applyOpacity(ARTWORK_COLORS.onCover, 0.4),
  },
});
