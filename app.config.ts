import type { ConfigContext } from "expo/config";

/** Adds the settings of a deployment to app.json. docs/deploying.md describes each variable. */
export default function createExpoConfig({ config }: ConfigContext): ConfigContext["config"] {
  return {
    ...config,
    extra: {
      ...config.extra,
      firebaseApiKey: process.env.BANDI_FIREBASE_API_KEY,
      firebaseAppId: process.env.BANDI_FIREBASE_APP_ID,
      firebaseProjectId: process.env.BANDI_FIREBASE_PROJECT_ID,
      mediaBaseUrl: process.env.BANDI_MEDIA_BASE_URL,
      supportEmail: process.env.BANDI_SUPPORT_EMAIL,
      googleAndroidClientId: process.env.BANDI_GOOGLE_ANDROID_CLIENT_ID,
      googleIosClientId: process.env.BANDI_GOOGLE_IOS_CLIENT_ID,
      isAppleSignInEnabled: process.env.BANDI_APPLE_SIGN_IN === "true",
    },
  };
}
