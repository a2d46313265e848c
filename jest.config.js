const { availableParallelism } = require("node:os");

// Without this, Expo replaces `fetch` with a native module, which jest-expo only stubs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

/** Prefixes of the packages that ship only as ES modules. */
const ES_MODULE_PACKAGES = [
  "@exodus/bytes",
  "@faker-js",
  "@peculiar",
  "asn1js",
  "encoding-sniffer",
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
  "@react-native",
  "@shopify/flash-list",
  "expo",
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
    // The sandbox's global lookup is slow, and the reader's pixel loops call Math millions of times.
    sandboxInjectedGlobals: ["Math"],
    transform: { "\\.m?[jt]s$": "@swc/jest" },
    transformIgnorePatterns: createTransformIgnorePatterns(ES_MODULE_PACKAGES),
  };
}

function createScreenProject(platform) {
  const plainPackages = [...ES_MODULE_PACKAGES, "@firebase", "firebase"];
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/**/__tests__/*.test.tsx",
      "<rootDir>/test/screens/*.test.tsx",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup/screen-tests.ts"],
    // SWC is many times faster than Babel, which only the React Native packages need.
    transform: {
      [`/node_modules/(${plainPackages.join("|")})`]: "@swc/jest",
      "\\.mjs$": "@swc/jest",
    },
    transformIgnorePatterns: createTransformIgnorePatterns([
      ...plainPackages,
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
  testTimeout: 180_000,
  // A worker spends much of its time waiting for the emulators, so two cores keep two busy.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  workerIdleMemoryLimit: "1500MB",
  projects: [
    createNodeProject("unit", [
      "<rootDir>/{admin,api,bench,components,dev,domain,hooks,libs,modules,services}/**/__tests__/*.test.ts",
    ]),
    {
      ...createNodeProject("backend", [
        "<rootDir>/functions/**/__tests__/*.test.ts",
        "<rootDir>/test/{backend,rules}/**/*.test.ts",
      ]),
      setupFilesAfterEnv: ["<rootDir>/test/setup/query-checks.ts"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
