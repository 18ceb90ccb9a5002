import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { Platform } from "react-native";

import { type DeploymentConfig, readAppConfig, readDeploymentConfig } from "./config";
import { createAppleCredentialProvider } from "./device/appleCredentialProvider";
import { createAudioPlayers } from "./device/audioPlayers";
import { deviceLock } from "./device/deviceLock";
import { fileExchange } from "./device/fileExchange";
import { createGoogleCredentialProvider } from "./device/googleCredentialProvider";
import { HttpMediaStore } from "./device/HttpMediaStore";
import { reminderScheduler } from "./device/reminderScheduler";
import { createFirebaseServices } from "./firebase/createFirebaseServices";
import type { CredentialProvider, Services } from "./Services";

function createCredentialProviders(config: DeploymentConfig): CredentialProvider[] {
  const isIos = Platform.OS === "ios";
  const googleClientId = isIos ? config.googleIosClientId : config.googleAndroidClientId;
  const providers: CredentialProvider[] = [];
  if (isIos && config.isAppleSignInEnabled) {
    providers.push(createAppleCredentialProvider(config.firebaseApiKey));
  }
  if (googleClientId) {
    providers.push(createGoogleCredentialProvider(googleClientId));
  }
  return providers;
}

export function createProductionServices(): Services {
  const config = readDeploymentConfig();
  const app = initializeApp({
    apiKey: config.firebaseApiKey,
    appId: config.firebaseAppId,
    projectId: config.firebaseProjectId,
  });
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });

  return {
    ...createFirebaseServices(auth, AsyncStorage),
    config: readAppConfig(),
    storage: AsyncStorage,
    mediaStore: new HttpMediaStore(config.mediaBaseUrl),
    audioPlayers: createAudioPlayers(),
    billing: null,
    credentialProviders: createCredentialProviders(config),
    reminderScheduler,
    deviceLock,
    fileExchange,
  };
}
