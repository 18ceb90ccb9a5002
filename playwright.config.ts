import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE_OPTIONS, PREVIEW_PORT } from "./e2e/support/browserOptions";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  globalSetup: "./e2e/support/globalSetup.ts",
  use: {
    ...PHONE_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  webServer: {
    command: `npx expo serve --port ${PREVIEW_PORT}`,
    cwd: "dev",
    port: PREVIEW_PORT,
    reuseExistingServer: true,
  },
  projects: [
    {
      name: "e2e",
      testIgnore: "screens/**",
      // A reused context keeps the compiled bundle, which is most of the cost of a launch.
      use: { reuseContext: true, contextOptions: { reducedMotion: "reduce" } },
    },
    { name: "screens", testDir: "e2e/screens" },
  ],
});
