const ES_MODULE_PACKAGES = [
  "jose",
  "uuid",
  "supercluster",
  "kdbush",
  "@faker-js",
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: "<rootDir>/test/setup/node-environment.js",
    transform: { "\\.m?[jt]s$": "@swc/jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`,
    ],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject("unit", [
      "<rootDir>/{domain,libs,dev}/**/__tests__/*.test.ts",
    ]),
    createNodeProject("backend", [
      "<rootDir>/functions/**/__tests__/*.test.ts",
      "<rootDir>/test/backend/**/*.test.ts",
    ]),
  ],
};
