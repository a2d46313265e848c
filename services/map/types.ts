import type { Coordinates } from "@notinha/domain/geography/area";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { ComponentType, ReactNode, Ref } from "react";

import type { MapRegion } from "@/libs/map/region";
import type { ColorScheme } from "@/libs/theme/palette";

export type MapHandle = { moveTo: (region: MapRegion) => void };

type MapCircle = {
  center: Coordinates;
  radiusKm: number;
  strokeColor: string;
  fillColor: string;
};

/** The map fills its parent. */
export type MapViewProps = {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  colorScheme: ColorScheme;
  circle?: MapCircle;
  /** The heights that other views cover. A region is fitted between them. */
  insets?: { top: number; bottom: number };
  /** Called with the visible region when a gesture or `moveTo` ends. */
  onRegionChange?: (region: MapRegion) => void;
  /** `MapMarker` elements. */
  children?: ReactNode;
};

/** A phone draws the children once, so a marker whose appearance changes needs a new `key`. */
export type MapMarkerProps = {
  coordinates: Coordinates;
  anchor: "center" | "bottom";
  accessibilityLabel: string;
  zIndex: number;
  onPress?: () => void;
  children: ReactNode;
};

export type MapServices = {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  /** Null when the map shows the platform's base map, which draws its own attribution. */
  mapboxLogoUrl: string | null;
  /** Opens the phone's own maps app. */
  openDirections: (store: StoreSummary) => Promise<void>;
};
