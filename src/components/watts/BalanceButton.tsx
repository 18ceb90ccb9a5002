import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import Touchable from "@/ui/Touchable";

import WattsPill from "./WattsPill";

export default function BalanceButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wattBalance } = useCurrentUser();

  return (
    <Touchable
      aria-label={t("watts.balanceLabel", { wattBalance })}
      onPress={() => navigation.navigate("Wallet")}
      style={styles.button}
    >
      <WattsPill amount={wattBalance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: "center", marginRight: 4 } });
