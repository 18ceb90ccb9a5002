const { availableParallelism } = require("node:os");

/** Dependencies that ship ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "@?firebase/",
  "color",
  "gifted-charts-core",
  "immer",
  "jose",
  "react-error-boundary",
  "react-redux",
  "standard-navigation",
  "uuid",
];

const sharedConfig = {
  moduleNameMapper: { "^@/assets/(.*)$": "<rootDir>/assets/$1", "^@/(.*)$": "<rootDir>/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/functions/dist"],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: "node",
  transformIgnorePatterns: ["/node_modules/(?!jose|uuid)"],
};

const emulatorConfig = {
  ...nodeConfig,
  setupFiles: ["<rootDir>/functions/__tests__/support/setUpEnvironment.ts"],
  setupFilesAfterEnv: ["<rootDir>/src/services/firebase/__tests__/support/setUpIndexCheck.ts"],
};

const nativeConfig = {
  ...sharedConfig,
  setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setUpNativeMocks.ts"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
};

module.exports = {
  testTimeout: 30_000,
  // The default leaves one core free, which on 2 cores is a single worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...nodeConfig,
      displayName: "logic",
      testMatch: ["<rootDir>/{domain,dev/catalogue,src/lib,src/store}/**/*.test.ts"],
    },
    {
      ...nativeConfig,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/src/{app,components,hooks,i18n,services,ui}/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["<rootDir>/src/services/firebase/"],
    },
    {
      ...nativeConfig,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/src/services/device/**/*.test.ts"],
    },
    {
      ...emulatorConfig,
      displayName: "server",
      testMatch: ["<rootDir>/{functions,dev/seed}/**/*.test.ts"],
    },
    {
      ...emulatorConfig,
      displayName: "client",
      testMatch: ["<rootDir>/src/services/firebase/**/*.test.ts"],
    },
  ],
  collectCoverageFrom: ["{src,domain/src,functions/src}/**/*.{ts,tsx}", "!**/__tests__/**"],
};
