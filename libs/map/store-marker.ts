import type { Coordinates } from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import { meanBy, minBy } from "es-toolkit";

import { createRegion, type MapRegion } from "./region";
import type { PinPrice, StorePin } from "./store-pins";

/** Stores within this distance of their centre are listed, because the map cannot zoom far enough to separate them. */
const MIN_ZOOMABLE_RADIUS_METERS = 30;
/** A cluster's stores fill two thirds of the region that opens it, which keeps them clear of the screen's controls. */
const CLUSTER_REGION_RATIO = 1.5;

/** What the map draws for one store, or for several that are too close to draw apart. */
export type StoreMarker = Coordinates & {
  pins: StorePin[];
  /** The only member of `pins`, or null for a cluster. */
  pin: StorePin | null;
  /** True when the marker was moved out from under the highlighted one. */
  isDisplaced: boolean;
  showsName: boolean;
};

export function createPinMarker(pin: StorePin): StoreMarker {
  const { lat, lng } = pin.store;
  return { lat, lng, pins: [pin], pin, isDisplaced: false, showsName: false };
}

/** Returns a marker at the centroid of `pins`. */
export function createClusterMarker(pins: StorePin[]): StoreMarker {
  return {
    lat: meanBy(pins, ({ store }) => store.lat),
    lng: meanBy(pins, ({ store }) => store.lng),
    pins,
    pin: null,
    isDisplaced: false,
    showsName: false,
  };
}

/** Returns the price of the marker's own store, or a cluster's lowest current price. */
export function getMarkerPrice({ pin, pins }: StoreMarker): PinPrice | null {
  if (pin) return pin.price;
  const currentPrices = pins.flatMap(({ price }) =>
    price && price.level !== "stale" ? price : [],
  );
  return minBy(currentPrices, ({ unitPriceCents }) => unitPriceCents) ?? null;
}

/** Without a filter, returns the price level of the marker's own store, or a cluster's lowest, in percent. */
export function getMarkerLevel({ pins }: StoreMarker): number | null {
  const levels = pins.flatMap(({ store, price }) =>
    price ? [] : (store.level ?? []),
  );
  return minBy(levels, ({ percent }) => percent)?.percent ?? null;
}

/** Returns a region around `pins` that is at most half as wide as `region`, or null when they share a location. */
export function getExpansionRegion(
  pins: StorePin[],
  region: MapRegion,
): MapRegion | null {
  const center = createClusterMarker(pins);
  const radiusMeters = Math.max(
    ...pins.map(({ store }) => getDistanceMeters(center, store)),
  );
  if (radiusMeters < MIN_ZOOMABLE_RADIUS_METERS) return null;
  const storesRegion = createRegion(
    center,
    (CLUSTER_REGION_RATIO * radiusMeters) / 1000,
  );
  const scale = Math.min(1, region.lngDelta / 2 / storesRegion.lngDelta);
  return {
    ...storesRegion,
    latDelta: storesRegion.latDelta * scale,
    lngDelta: storesRegion.lngDelta * scale,
  };
}
