import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteApp, getApp, getApps } from "firebase/app";
import { getAuth } from "firebase/auth";
import { Platform } from "react-native";

import { createProductionServices } from "../createProductionServices";
import { setDeploymentVariables } from "./support/setDeploymentVariables";

jest.mock("expo-constants", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("expo-video", () => ({ createVideoPlayer: () => ({}) }));

const APPLE = { BANDI_APPLE_SIGN_IN: "true" };
const GOOGLE_ANDROID = { BANDI_GOOGLE_ANDROID_CLIENT_ID: "android-client" };
const GOOGLE_IOS = { BANDI_GOOGLE_IOS_CLIENT_ID: "ios-client" };

beforeEach(() => setDeploymentVariables());
afterEach(() => Promise.all(getApps().map(deleteApp)));

it("uses the configured Firebase project", () => {
  createProductionServices();

  expect(getApp().options).toEqual({ apiKey: "api-key", appId: "app-id", projectId: "demo-bandi" });
});

it("restores the sign-in from AsyncStorage", async () => {
  createProductionServices();

  await getAuth().authStateReady();

  expect(AsyncStorage.getItem).toHaveBeenCalledWith("firebase:authUser:api-key:[DEFAULT]");
});

it("streams audio from the configured host", () => {
  const { mediaStore } = createProductionServices();

  expect(mediaStore.getUrl("rain.m4a")).toBe("https://media.example.com/rain.m4a");
});

it("has no billing", () => {
  expect(createProductionServices().billing).toBeNull();
});

it.each([
  { os: "ios", variables: {}, expectedNames: [] },
  { os: "ios", variables: GOOGLE_ANDROID, expectedNames: [] },
  { os: "ios", variables: { ...APPLE, ...GOOGLE_IOS }, expectedNames: ["apple", "google"] },
  { os: "android", variables: { ...APPLE, ...GOOGLE_IOS }, expectedNames: [] },
  { os: "android", variables: GOOGLE_ANDROID, expectedNames: ["google"] },
])("offers $expectedNames on $os with $variables", ({ os, variables, expectedNames }) => {
  jest.replaceProperty(Platform, "OS", os);
  setDeploymentVariables(variables);

  const { credentialProviders } = createProductionServices();

  expect(credentialProviders.map(({ name }) => name)).toEqual(expectedNames);
});
