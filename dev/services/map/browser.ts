import { toast } from "sonner-native";

import { getDirectionsUrl } from "@/libs/map/directions-url";
import type { MapServices } from "@/services/map/types";

import { SchematicMapMarker, SchematicMapView } from "./schematic-map";

export function createBrowserMapServices(): MapServices {
  return {
    MapView: SchematicMapView,
    MapMarker: SchematicMapMarker,
    mapboxLogoUrl: null,
    async openDirections(store) {
      toast(`A phone opens ${getDirectionsUrl(store, "android")}`);
    },
  };
}
