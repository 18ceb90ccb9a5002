const typescriptParser = require("@typescript-eslint/parser");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/__tests__/**", "e2e/**"];

const DEV_IMPORTS = {
  group: ["**/dev/**", "@bandi/dev"],
  message: "Product code must not import dev/.",
};
const FIREBASE_IMPORTS = {
  group: ["firebase/*"],
  message: "Only src/services may import Firebase.",
};

/** Each directory of src/ with the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  app: [],
  components: ["app"],
  hooks: ["app", "components"],
  services: ["app", "components", "hooks", "store", "ui"],
  store: ["app", "components", "hooks", "services", "ui"],
  ui: ["app", "components", "hooks", "services", "store"],
  lib: ["app", "components", "hooks", "services", "store", "ui"],
  i18n: ["app", "components", "hooks", "services", "store", "ui"],
  constants: ["app", "components", "hooks", "services", "store"],
};

function createImportRestriction(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function createLayerRestriction([layer, forbiddenLayers]) {
  const patterns = forbiddenLayers.map((forbiddenLayer) => ({
    group: [`@/${forbiddenLayer}/*`],
    message: `src/${layer} must not import src/${forbiddenLayer}.`,
  }));
  return createImportRestriction(
    [`src/${layer}/**`],
    layer === "services" ? patterns : [...patterns, FIREBASE_IMPORTS],
  );
}

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "coverage", "test-results"]),
  expoConfig,
  { files: ["**/*.mts"], languageOptions: { parser: typescriptParser } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    rules: {
      // TypeScript checks namespace members, and this rule does not see exported types.
      "import/namespace": "off",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
    },
    settings: { "import/internal-regex": "^(@/|@bandi/)" },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["src/app/navigation/screenLoaders.ts"],
    rules: {
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/explicit-function-return-type": "off",
    },
  },
  // Playwright requires an empty pattern for a fixture without dependencies.
  {
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  // A log line could carry diary text.
  { files: ["src/**", "domain/**", "functions/src/**"], rules: { "no-console": "error" } },
  createImportRestriction(["index.ts"], []),
  createImportRestriction(
    ["domain/**", "functions/**"],
    [{ group: ["@/*"], message: "domain/ and functions/ must not import the app." }],
  ),
  ...Object.entries(FORBIDDEN_LAYERS).map(createLayerRestriction),
]);
