import type { ColorScheme } from "@/libs/theme/palette";

import { requireSetting } from "../core/settings";

export type MapboxSettings = {
  logoUrl: string;
  tileSize: number;
  tileUrlTemplates: Record<ColorScheme, string>;
};

/** Returns null without a token. With one, the logo is required, because Mapbox's terms require it on every map. */
export function loadMapboxSettings(platform: string): MapboxSettings | null {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
  if (!accessToken) return null;
  // Google Maps draws every tile at 256 dp, which would halve the labels of a 512 tile. Apple Maps honours the size.
  const tileSize = platform === "android" ? 256 : 512;
  const getUrlTemplate = (style: string) =>
    `https://api.mapbox.com/styles/v1/${style}/tiles/${tileSize}/{z}/{x}/{y}@2x?access_token=${accessToken}`;
  return {
    logoUrl: requireSetting(
      "EXPO_PUBLIC_MAPBOX_LOGO_URL",
      process.env.EXPO_PUBLIC_MAPBOX_LOGO_URL,
    ),
    tileSize,
    tileUrlTemplates: {
      light: getUrlTemplate(
        process.env.EXPO_PUBLIC_MAPBOX_LIGHT_STYLE || "mapbox/light-v11",
      ),
      dark: getUrlTemplate(
        process.env.EXPO_PUBLIC_MAPBOX_DARK_STYLE || "mapbox/dark-v11",
      ),
    },
  };
}
