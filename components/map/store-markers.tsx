import { type ReactNode, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { useMarkerLabels } from "@/hooks/map/use-marker-labels";
import type { MapContent } from "@/libs/map/map-content";
import { getMarkerAnchor, layOutMarkers } from "@/libs/map/marker-layout";
import { createPinIndex, listVisibleMarkers } from "@/libs/map/pin-clusters";
import { getZoom } from "@/libs/map/projection";
import type { MapRegion } from "@/libs/map/region";
import { getMarkerPrice, type StoreMarker } from "@/libs/map/store-marker";
import { useTheme } from "@/libs/theme/theme";
import { useServices } from "@/services/services-context";

import { estimateMarkerSize } from "./marker-size";
import { MarkerView } from "./marker-view";

/** Markers overlap during a zoom gesture, because the layout runs when it ends. */
const Z_INDEXES = { regular: 1, highlighted: 2 };

type StoreMarkersProps = {
  content: MapContent;
  region: MapRegion;
  onPress: (marker: StoreMarker) => void;
};

export function StoreMarkers({
  content,
  region,
  onPress,
}: StoreMarkersProps): ReactNode {
  const { pins, highlightedPin } = content;
  const { MapMarker } = useServices();
  const { colorScheme } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { getMarkerLabel, describeMarker } = useMarkerLabels(
    content.type === "prices" ? content.unit : undefined,
  );
  const index = useMemo(
    () => createPinIndex(pins.filter((pin) => pin !== highlightedPin)),
    [pins, highlightedPin],
  );
  const visibleMarkers = useMemo(
    () => listVisibleMarkers(index, region, width),
    [index, region, width],
  );
  const markers = layOutMarkers(visibleMarkers, highlightedPin, {
    zoom: getZoom(region, width),
    getSize: (marker) =>
      estimateMarkerSize(marker, getMarkerLabel(marker), fontScale),
  });

  return markers.map((marker) => {
    const label = getMarkerLabel(marker);
    const description = describeMarker(marker);
    const isHighlighted =
      highlightedPin !== null && marker.pin === highlightedPin;
    const key = [
      marker.lat,
      marker.lng,
      description,
      label,
      getMarkerPrice(marker)?.level ?? marker.pins[0]?.price?.level,
      colorScheme,
    ].join();
    return (
      <MapMarker
        key={key}
        coordinates={marker}
        anchor={getMarkerAnchor(marker)}
        accessibilityLabel={description}
        zIndex={isHighlighted ? Z_INDEXES.highlighted : Z_INDEXES.regular}
        onPress={() => onPress(marker)}
      >
        <MarkerView marker={marker} label={label} />
      </MapMarker>
    );
  });
}
