import { createElement, useImperativeHandle } from "react";
import { Pressable, View } from "react-native";

import type {
  MapMarkerProps,
  MapServices,
  MapViewProps,
} from "@/services/map/types";

/** A test moves it with `fireEvent(screen.getByTestId("map"), "regionChange", region)`. */
function MapView({ ref, onRegionChange, children }: MapViewProps) {
  useImperativeHandle(ref, () => ({
    moveTo: (region) => onRegionChange?.(region),
  }));
  return createElement(View, { testID: "map" }, children);
}

function MapMarker({ accessibilityLabel, onPress, children }: MapMarkerProps) {
  return createElement(
    Pressable,
    { testID: "map-marker", role: "button", accessibilityLabel, onPress },
    children,
  );
}

export function createTestMapServices(): MapServices {
  return {
    MapView,
    MapMarker,
    mapboxLogoUrl: null,
    openDirections: jest.fn(async () => {}),
  };
}
