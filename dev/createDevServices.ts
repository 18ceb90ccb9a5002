import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";
import { Platform } from "react-native";

import { readAppConfig } from "@/services/config";
import { createAudioPlayers } from "@/services/device/audioPlayers";
import { deviceLock } from "@/services/device/deviceLock";
import { fileExchange } from "@/services/device/fileExchange";
import { reminderScheduler } from "@/services/device/reminderScheduler";
import { createFirebaseServices } from "@/services/firebase/createFirebaseServices";
import type { Services } from "@/services/Services";

import { LOOPBACK_HOST } from "./backendConfig";
import { connectToEmulators } from "./connectToEmulators";
import { previewDeviceLock } from "./preview/previewDeviceLock";
import { previewFileExchange } from "./preview/previewFileExchange";
import { previewReminderScheduler } from "./preview/previewReminderScheduler";
import { sampleMediaStore } from "./standIns/sampleMediaStore";
import { createTestBilling } from "./standIns/testBilling";
import { testCredentialProviders } from "./standIns/testCredentialProviders";

export function createDevServices(): Services {
  const isPreview = Platform.OS === "web";
  // The emulators run on the computer that serves the bundle.
  const phoneHost = Constants.expoConfig?.hostUri?.split(":")[0];
  const host = (isPreview ? undefined : phoneHost) ?? LOOPBACK_HOST;
  const auth = connectToEmulators({
    host,
    persistence: isPreview ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  });

  return {
    ...createFirebaseServices(auth, AsyncStorage),
    config: readAppConfig(),
    storage: AsyncStorage,
    mediaStore: sampleMediaStore,
    audioPlayers: createAudioPlayers(),
    billing: createTestBilling(host, auth),
    credentialProviders: testCredentialProviders,
    reminderScheduler: isPreview ? previewReminderScheduler : reminderScheduler,
    deviceLock: isPreview ? previewDeviceLock : deviceLock,
    fileExchange: isPreview ? previewFileExchange : fileExchange,
  };
}
