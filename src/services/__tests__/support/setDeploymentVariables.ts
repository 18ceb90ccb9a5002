import Constants from "expo-constants";

import createExpoConfig from "../../../../app.config";
import appJson from "../../../../app.json";

const REQUIRED_VARIABLES = {
  BANDI_FIREBASE_API_KEY: "api-key",
  BANDI_FIREBASE_APP_ID: "app-id",
  BANDI_FIREBASE_PROJECT_ID: "demo-bandi",
  BANDI_MEDIA_BASE_URL: "https://media.example.com",
  BANDI_SUPPORT_EMAIL: "support@example.com",
};

/** Evaluates app.config.ts as a build does. The test file must mock expo-constants. */
export function setDeploymentVariables(overrides = {}) {
  const environment = jest.replaceProperty(process, "env", { ...REQUIRED_VARIABLES, ...overrides });
  Constants.expoConfig = createExpoConfig({ config: appJson.expo });
  environment.restore();
}
