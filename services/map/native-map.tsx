import type { Coordinates } from "@notinha/domain/geography/area";
import { hoursToSeconds } from "date-fns";
import { useAtomValue } from "jotai";
import {
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMap, {
  Circle,
  type LatLng,
  Marker,
  type Region,
  UrlTile,
} from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import type { MapRegion } from "@/libs/map/region";
import { DURATIONS_MS } from "@/libs/theme/tokens";

import type { MapboxSettings } from "./mapbox-settings";
import { isScreenReaderEnabledAtom } from "./screen-reader";
import { getTileCacheUri } from "./tile-cache";
import type { MapMarkerProps, MapViewProps } from "./types";

/** After this long a cached tile is requested again; without a connection it is still shown. */
const TILE_REFRESH_SECONDS = hoursToSeconds(7 * 24);
/** Android copies a marker's view to a bitmap on every frame while it tracks changes. */
const MARKER_TRACKING_MS = 500;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

type NativeMapProps = MapViewProps & { mapbox: MapboxSettings | null };

function MapInstance({
  ref,
  mapbox,
  initialRegion,
  colorScheme,
  circle,
  insets,
  onRegionChange,
  children,
}: NativeMapProps): ReactNode {
  const mapRef = useRef<NativeMap>(null);
  const [mountedRegion] = useState(initialRegion);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 1 : DURATIONS_MS.medium;
  // A map that has been covered since launch may not have loaded, and would drop the move.
  const pendingRegionRef = useRef<MapRegion | null>(null);

  function animateTo(region: MapRegion): void {
    mapRef.current?.animateToRegion(convertToNativeRegion(region), durationMs);
  }

  useImperativeHandle(ref, () => ({
    moveTo(region) {
      if (isReady) animateTo(region);
      else pendingRegionRef.current = region;
    },
  }));

  function handleMapReady(): void {
    setIsReady(true);
    if (pendingRegionRef.current) animateTo(pendingRegionRef.current);
    pendingRegionRef.current = null;
  }

  return (
    <NativeMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(mountedRegion)}
      mapType={mapbox && Platform.OS === "android" ? "none" : "standard"}
      userInterfaceStyle={colorScheme}
      // Google Maps rejects padding before it has loaded.
      mapPadding={
        isReady && insets ? { ...insets, left: 0, right: 0 } : undefined
      }
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={({
        latitude,
        longitude,
        latitudeDelta,
        longitudeDelta,
      }) =>
        onRegionChange?.({
          lat: latitude,
          lng: longitude,
          latDelta: latitudeDelta,
          lngDelta: longitudeDelta,
        })
      }
    >
      {mapbox && (
        <UrlTile
          key={colorScheme}
          urlTemplate={mapbox.tileUrlTemplates[colorScheme]}
          tileSize={mapbox.tileSize}
          tileCachePath={getTileCacheUri(colorScheme)}
          tileCacheMaxAge={TILE_REFRESH_SECONDS}
          shouldReplaceMapContent
          zIndex={-1}
        />
      )}
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={circle.strokeColor}
          fillColor={circle.fillColor}
        />
      )}
      {children}
    </NativeMap>
  );
}

/** Google Maps reads its colour scheme once, so on Android a new scheme mounts a new map at the last region. */
export function NativeMapView(props: NativeMapProps): ReactNode {
  const [lastRegion, setLastRegion] = useState(props.initialRegion);
  return (
    <MapInstance
      key={Platform.OS === "android" ? props.colorScheme : undefined}
      {...props}
      initialRegion={lastRegion}
      onRegionChange={(region) => {
        setLastRegion(region);
        props.onRegionChange?.(region);
      }}
    />
  );
}

export function NativeMapMarker({
  coordinates,
  anchor,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const [height, setHeight] = useState(0);
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timeout);
  }, []);
  const isScreenReaderEnabled = useAtomValue(isScreenReaderEnabledAtom);
  const isCentered = anchor === "center";

  return (
    <Marker
      coordinate={convertToLatLng(coordinates)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isCentered ? 0.5 : 1 }}
      centerOffset={{ x: 0, y: isCentered ? 0 : -height / 2 }}
      tracksViewChanges={isTracking}
      zIndex={zIndex}
      // react-native-maps passes only `title` to the native marker that screen readers announce.
      // A title also opens a callout on press, so other users get none.
      title={isScreenReaderEnabled ? accessibilityLabel : undefined}
      onPress={onPress}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Marker>
  );
}
