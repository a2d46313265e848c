import { loadMapboxSettings } from "../mapbox-settings";

afterEach(() => jest.restoreAllMocks());

test("without a token there are no Mapbox tiles", () => {
  jest.replaceProperty(process, "env", { NODE_ENV: "test" });

  expect(loadMapboxSettings("ios")).toBeNull();
});

test("a token without the logo is refused by the setting's name", () => {
  jest.replaceProperty(process, "env", {
    NODE_ENV: "test",
    EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: "pk.token",
  });

  expect(() => loadMapboxSettings("ios")).toThrow(
    "EXPO_PUBLIC_MAPBOX_LOGO_URL",
  );
});

test.each([
  ["ios", 512],
  ["android", 256],
])(
  "the tile URL on %s has the configured style, the size %d and the token",
  (platform, size) => {
    jest.replaceProperty(process, "env", {
      NODE_ENV: "test",
      EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: "pk.token",
      EXPO_PUBLIC_MAPBOX_LOGO_URL: "https://notinha.example/mapbox-logo.svg",
      EXPO_PUBLIC_MAPBOX_DARK_STYLE: "notinha/night",
    });

    expect(loadMapboxSettings(platform)?.tileUrlTemplates.dark).toBe(
      `https://api.mapbox.com/styles/v1/notinha/night/tiles/${size}/{z}/{x}/{y}@2x?access_token=pk.token`,
    );
  },
);
