import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { DeviceLock } from "../Services";

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  async isEnrolled() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateOwner(promptMessage) {
    const { success } = await authenticateAsync({ promptMessage });
    return success;
  },

  async setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android blanks the preview only together with screenshots. The flag is reset first, because
    // the module skips a repeated call, although a recreated Activity has lost the flag.
    await allowScreenCaptureAsync();
    if (isEnabled) {
      await preventScreenCaptureAsync();
    }
  },
};
