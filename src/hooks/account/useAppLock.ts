import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { RefusalError } from "@/lib/errors";
import { subscribeToAppState } from "@/services/device/deviceState";

import { useErrorToast } from "../app/useErrorToast";
import { useServices } from "../app/useServices";
import { useSetting } from "../app/useSetting";
import { useUserScope } from "../app/useUserScope";

interface AppLock {
  isLocked: boolean;
  unlockApp: () => void;
}

/** Where the lock is enabled, the app is locked at launch and whenever it enters the background. */
export function useAppLock(): AppLock {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const { userId } = useUserScope();
  const showError = useErrorToast();
  const [isSettingEnabled] = useSetting("isAppLockEnabled");
  const isEnabled = isSettingEnabled && userId !== null;
  const [isLocked, setIsLocked] = useState(isEnabled);

  const { mutate: unlockApp } = useMutation({
    // Removing the passcode requires the passcode, so a phone without one must not lock its owner out.
    mutationFn: async () =>
      !(await deviceLock.isEnrolled()) || deviceLock.authenticateOwner(t("appLock.prompt")),
    onSuccess: (isOwner) => setIsLocked((wasLocked) => wasLocked && !isOwner),
    onError: showError,
  });

  useEffect(() => {
    deviceLock.setAppSwitcherProtection(isEnabled).catch(showError);
    return subscribeToAppState((appState) => {
      if (isEnabled && appState === "background") {
        setIsLocked(true);
      }
    });
  }, [deviceLock, isEnabled, showError]);

  return { isLocked: isEnabled && isLocked, unlockApp };
}

/** Enabling the lock authenticates once, which proves that the user can also open it. */
export function useAppLockSetting(): [isEnabled: boolean, setIsEnabled: (value: boolean) => void] {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const [isEnabled, storeIsEnabled] = useSetting("isAppLockEnabled");

  const { mutate: setIsEnabled } = useMutation({
    mutationFn: async (shouldEnable: boolean) => {
      if (shouldEnable && !(await deviceLock.isEnrolled())) {
        throw new RefusalError("device-lock-missing", "deviceLock.isEnrolled returned false");
      }
      storeIsEnabled(shouldEnable && (await deviceLock.authenticateOwner(t("appLock.prompt"))));
    },
    onError: useErrorToast(),
  });

  return [isEnabled, setIsEnabled];
}
