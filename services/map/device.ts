import { createElement } from "react";
import { AppState, Linking, Platform } from "react-native";

import { getDirectionsUrl } from "@/libs/map/directions-url";

import type { CoreServices } from "../core/types";
import { loadMapboxSettings } from "./mapbox-settings";
import { NativeMapMarker, NativeMapView } from "./native-map";
import { deleteExpiredTiles } from "./tile-cache";
import type { MapServices, MapViewProps } from "./types";

export function createMapServices({ clock }: CoreServices): MapServices {
  const mapbox = loadMapboxSettings(Platform.OS);
  // Listing the cache blocks the JavaScript thread, so it waits until the user leaves the app.
  AppState.addEventListener("change", (state) => {
    if (state === "background") deleteExpiredTiles(clock.getTime());
  });

  function MapView(props: MapViewProps) {
    return createElement(NativeMapView, { ...props, mapbox });
  }

  return {
    MapView,
    MapMarker: NativeMapMarker,
    mapboxLogoUrl: mapbox?.logoUrl ?? null,
    async openDirections(store) {
      await Linking.openURL(
        getDirectionsUrl(store, Platform.OS === "ios" ? "ios" : "android"),
      );
    },
  };
}
