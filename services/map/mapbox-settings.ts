import { Platform } from "react-native";

import type { ColorScheme } from "@/libs/theme/palette";

import { requireSetting } from "../core/settings";

export type MapboxSettings = {
  logoUrl: string;
  tileUrlTemplates: Record<ColorScheme, string>;
};

/** Google Maps draws every tile at 256 dp, which would halve the labels of a 512 tile. Apple Maps honours the size. */
export function getTileSize(): number {
  return Platform.OS === "android" ? 256 : 512;
}

/** Returns null without a token. With one, the logo is required, because Mapbox's terms require it on every map. */
export function loadMapboxSettings(): MapboxSettings | null {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
  if (!accessToken) return null;
  const getUrlTemplate = (style: string) =>
    `https://api.mapbox.com/styles/v1/${style}/tiles/${getTileSize()}/{z}/{x}/{y}@2x?access_token=${accessToken}`;
  return {
    logoUrl: requireSetting(
      "EXPO_PUBLIC_MAPBOX_LOGO_URL",
      process.env.EXPO_PUBLIC_MAPBOX_LOGO_URL,
    ),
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
