const queryPlugin = require("@tanstack/eslint-plugin-query");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescript = require("typescript-eslint");

const TEST_FILES = ["test/**", "**/__tests__/**"];
const SERVER_DIRECTORIES = ["functions", "admin"];
const TOOLING_DIRECTORIES = ["dev", "test", "bench"];

/** Each layer of the app imports only from the layers after it. */
const APP_LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["api", "libs", "services", "modules"],
];
const APP_DIRECTORIES = APP_LAYERS.flat();

/** Each directory of `functions/src` imports only from the ones before it. */
const FUNCTION_FEATURES = [
  "core",
  "web",
  "notifications",
  "accounts",
  "premium",
  "imports",
  "index-queue",
  "stores",
  "products",
  "prices",
  "map",
  "spending",
  "reading",
  "receipts",
  "purchases",
  "alerts",
  "lists",
  "indexing",
  "privacy",
  "moderation",
].map((feature) => `functions/src/${feature}`);

function createZone(targets, sources) {
  return {
    target: targets.map((directory) => `./${directory}`),
    from: sources.map((directory) => `./${directory}`),
    message: `${targets.join(", ")} must not import from ${sources.join(", ")}.`,
  };
}

const importZones = [
  ...FUNCTION_FEATURES.slice(0, -1).map((feature, index) =>
    createZone([feature], FUNCTION_FEATURES.slice(index + 1)),
  ),
  ...APP_LAYERS.slice(1).map((layer, index) =>
    createZone(layer, APP_LAYERS.slice(0, index + 1).flat()),
  ),
  createZone(
    [...APP_DIRECTORIES, "index.tsx", "root.tsx"],
    [...SERVER_DIRECTORIES, ...TOOLING_DIRECTORIES],
  ),
  createZone(
    ["functions"],
    [...APP_DIRECTORIES, "admin", ...TOOLING_DIRECTORIES],
  ),
  createZone(
    ["admin"],
    [...APP_DIRECTORIES, "functions", ...TOOLING_DIRECTORIES],
  ),
  createZone(
    ["domain"],
    [...APP_DIRECTORIES, ...SERVER_DIRECTORIES, ...TOOLING_DIRECTORIES],
  ),
];

module.exports = defineConfig([
  globalIgnores([
    "**/build",
    "**/dist",
    "**/.expo",
    "**/.data",
    "**/.cache",
    "android",
    "ios",
  ]),
  expoConfig,
  queryPlugin.configs["flat/recommended"],
  // Query functions close over the services, which never change and do not belong in a key.
  { rules: { "@tanstack/query/exhaustive-deps": "off" } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: Object.assign(
      {},
      ...typescript.configs.strict.map((config) => config.rules),
    ),
  },
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      // These rules parse every imported package, and tsc already checks what they check.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: importZones },
      ],
    },
  },
  {
    files: ["domain/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            "react",
            "react-*",
            "expo*",
            "firebase*",
            "firebase*/*",
            "node:*",
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        {
          object: "Date",
          property: "now",
          message: "Take the current time as a parameter.",
        },
      ],
    },
  },
  {
    files: ["functions/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression > MemberExpression[property.name='update']:not([object.type='CallExpression'][object.callee.name=/^create(Hash|Hmac)$/])",
          message: "Firestore's update skips validation. Use updateDocument.",
        },
      ],
    },
  },
  {
    files: ["*.js", "dev/*.js", "functions/models/*.js", "test/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
