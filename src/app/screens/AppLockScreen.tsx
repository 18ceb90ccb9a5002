import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard } from "react-native";

import CrisisHelpLink from "@/components/safety/CrisisHelpLink";
import Button from "@/ui/Button";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import EmptyState from "@/ui/states/EmptyState";

/** Without this, Android's Back would reach the screens behind the lock. */
function exitAppOnBack(): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

/** The system prompt opens on a tap and not by itself, so it never covers the link to help. */
export default function AppLockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();

  useEffect(() => Keyboard.dismiss(), []);
  useFocusEffect(exitAppOnBack);

  return (
    <Screen navigationButton={null}>
      <ScrollContent>
        <EmptyState
          coverKey="night"
          title={t("appLock.lockedTitle")}
          description={t("appLock.lockedDescription")}
        >
          <Button icon="fingerprint" label={t("appLock.open")} onPress={() => onUnlock()} />
        </EmptyState>
        <CrisisHelpLink />
      </ScrollContent>
    </Screen>
  );
}
