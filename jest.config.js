// Without this, Expo replaces `fetch` with a native module, which jest-expo only stubs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

/** Prefixes of the packages that ship only as ES modules. */
const ES_MODULE_PACKAGES = [
  "@faker-js",
  "@peculiar",
  "asn1js",
  "geolib",
  "image-dimensions",
  "jose",
  "kdbush",
  "supercluster",
  "uuid",
];

/** Prefixes of the packages whose React Native build needs Babel. */
const REACT_NATIVE_PACKAGES = [
  "@expo",
  "@firebase",
  "@react-native",
  "@shopify/flash-list",
  "expo",
  "firebase",
  "react-native",
  "sonner-native",
  "standard-navigation",
];

const SHARED_OPTIONS = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(build|\\.data)/"],
};

function createTransformIgnorePatterns(packagePrefixes) {
  return [`/node_modules/(?!${packagePrefixes.join("|")})`];
}

function createNodeProject(displayName, testMatch) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    testEnvironment: "<rootDir>/test/setup/node-environment.js",
    transform: { "\\.m?[jt]s$": "@swc/jest" },
    transformIgnorePatterns: createTransformIgnorePatterns(ES_MODULE_PACKAGES),
  };
}

function createScreenProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/**/__tests__/*.test.tsx",
      "<rootDir>/test/screens/*.test.tsx",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup/screen-tests.ts"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: createTransformIgnorePatterns([
      ...ES_MODULE_PACKAGES,
      ...REACT_NATIVE_PACKAGES,
    ]),
    moduleNameMapper: {
      ...SHARED_OPTIONS.moduleNameMapper,
      // The React Native build needs XMLHttpRequest, which Node lacks.
      "^@firebase/firestore$":
        "<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js",
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject("unit", [
      "<rootDir>/{admin,api,bench,components,dev,domain,hooks,libs,modules,services}/**/__tests__/*.test.ts",
    ]),
    createNodeProject("backend", [
      "<rootDir>/functions/**/__tests__/*.test.ts",
      "<rootDir>/test/{backend,rules}/**/*.test.ts",
    ]),
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
