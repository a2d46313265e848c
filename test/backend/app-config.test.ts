const SETTINGS = {
  EAS_BUILD_PLATFORM: "ios",
  EXPO_PUBLIC_FIREBASE_API_KEY: "key",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project",
  EXPO_PUBLIC_WEB_URL: "https://notinha.example",
};

function loadConfig(changes = {}) {
  jest.replaceProperty(process, "env", { ...SETTINGS, ...changes });
  jest.resetModules();
  return jest.requireActual("../../app.config").default;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["EXPO_PUBLIC_FIREBASE_API_KEY", { EXPO_PUBLIC_FIREBASE_API_KEY: "" }],
  ["EXPO_PUBLIC_MAPBOX_LOGO_URL", { EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: "token" }],
  ["GOOGLE_MAPS_ANDROID_API_KEY", { EAS_BUILD_PLATFORM: "android" }],
])("an EAS build without %s fails", (name, changes) => {
  expect(() => loadConfig(changes)).toThrow(name);
});

test.each(["pt-BR", "en"])(
  "iOS has a motion purpose string in %s",
  (locale) => {
    expect(loadConfig().locales[locale].ios.NSMotionUsageDescription).toContain(
      "Notinha",
    );
  },
);
