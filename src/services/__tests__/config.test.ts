import appJson from "../../../app.json";
import { readAppConfig, readDeploymentConfig } from "../config";
import { setDeploymentVariables } from "./support/setDeploymentVariables";

jest.mock("expo-constants", () => ({}));

it("reads a deployment that sets only the required variables", () => {
  setDeploymentVariables();

  expect(readDeploymentConfig()).toEqual({
    firebaseApiKey: "api-key",
    firebaseAppId: "app-id",
    firebaseProjectId: "demo-bandi",
    mediaBaseUrl: "https://media.example.com",
    isAppleSignInEnabled: false,
  });
});

it("reads the version, the support address and every helpline region", () => {
  setDeploymentVariables();

  expect(readAppConfig()).toEqual({
    version: appJson.expo.version,
    supportEmail: "support@example.com",
    helplineRegions: appJson.expo.extra.helplineRegions,
  });
});

it("names every missing key", () => {
  setDeploymentVariables({ BANDI_FIREBASE_API_KEY: undefined, BANDI_FIREBASE_APP_ID: "" });

  expect(readDeploymentConfig).toThrow("extra.firebaseApiKey, extra.firebaseAppId");
});

it("rejects a mediaBaseUrl that is not HTTPS", () => {
  setDeploymentVariables({ BANDI_MEDIA_BASE_URL: "http://media.example.com" });

  expect(readDeploymentConfig).toThrow("extra.mediaBaseUrl");
});

it("rejects an invalid supportEmail", () => {
  setDeploymentVariables({ BANDI_SUPPORT_EMAIL: "support" });

  expect(readAppConfig).toThrow("extra.supportEmail");
});
