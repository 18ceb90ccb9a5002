import Constants from "expo-constants";
import * as z from "zod";

const helplineSchema = z.object({
  title: z.string(),
  titleKo: z.string(),
  phoneNumber: z.string(),
});

const helplineRegionSchema = z.object({
  /** An ISO 3166-1 alpha-2 code. */
  code: z.string(),
  title: z.string(),
  titleKo: z.string(),
  emergencyNumber: z.string(),
  helplines: z.array(helplineSchema).min(1),
});
export type HelplineRegion = z.infer<typeof helplineRegionSchema>;

const appConfigSchema = z.object({
  version: z.string(),
  supportEmail: z.email(),
  helplineRegions: z.array(helplineRegionSchema).min(1),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

const deploymentConfigSchema = z.object({
  firebaseApiKey: z.string().min(1),
  firebaseAppId: z.string().min(1),
  firebaseProjectId: z.string().min(1),
  mediaBaseUrl: z.string().startsWith("https://"),
  googleAndroidClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
  isAppleSignInEnabled: z.boolean(),
});
export type DeploymentConfig = z.infer<typeof deploymentConfigSchema>;

function readConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse({
    version: Constants.expoConfig?.version,
    ...Constants.expoConfig?.extra,
  });
  if (!result.success) {
    const keys = result.error.issues.map(({ path }) => `extra.${path.join(".")}`);
    throw new Error(`Missing or invalid configuration: ${keys.join(", ")}. See app.config.ts.`);
  }
  return result.data;
}

export function readAppConfig(): AppConfig {
  return readConfig(appConfigSchema);
}

export function readDeploymentConfig(): DeploymentConfig {
  return readConfig(deploymentConfigSchema);
}
