import type { Coordinates } from "@notinha/domain/geography/area";
import { clamp, minBy } from "es-toolkit";
import Supercluster from "supercluster";

import type { MapRegion } from "./region";
import type { PinPrice, StorePin } from "./store-pins";

/** Leaves room under 100 markers for the highlighted store and the user's location. */
const MAX_CLUSTERED_MARKER_COUNT = 98;
/** Pins that are still together at this zoom level are within about 30 m. */
const MAX_ZOOM = 17;
/** The width of the world at zoom level 0, and the distance within which pins merge, in points. */
const WORLD_WIDTH = 256;
const CLUSTER_RADIUS = 36;
/** Markers this share of the region beyond each edge are mounted, so that a short pan shows no empty band. */
const OVERSCAN_RATIO = 0.25;

export type PinIndex = Supercluster<StorePin>;

export type PinCluster = Coordinates & {
  pins: StorePin[];
  /** The lowest current price among `pins`. */
  lowestPrice: PinPrice | null;
  /** The zoom level at which the cluster splits, or null when its stores share one spot. */
  splitZoom: number | null;
};

export type VisibleMarkers = { pins: StorePin[]; clusters: PinCluster[] };

export function createPinIndex(pins: StorePin[]): PinIndex {
  const index: PinIndex = new Supercluster({
    extent: WORLD_WIDTH,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: "Feature",
      properties: pin,
      geometry: { type: "Point", coordinates: [pin.store.lng, pin.store.lat] },
    })),
  );
}

export function getZoom({ lngDelta }: MapRegion, viewWidth: number): number {
  return Math.log2((360 * viewWidth) / (WORLD_WIDTH * lngDelta));
}

/** Returns the region around `center` that has the shape of `region` and is just past `zoom`. */
export function zoomRegion(
  region: MapRegion,
  viewWidth: number,
  { lat, lng }: Coordinates,
  zoom: number,
): MapRegion {
  const ratio = 2 ** (getZoom(region, viewWidth) - (zoom + 0.5));
  return {
    lat,
    lng,
    latDelta: region.latDelta * ratio,
    lngDelta: region.lngDelta * ratio,
  };
}

function createCluster(
  index: PinIndex,
  clusterId: number,
  [lng = 0, lat = 0]: number[],
): PinCluster {
  const pins = index
    .getLeaves(clusterId, Infinity)
    .map(({ properties }) => properties);
  const currentPrices = pins.flatMap(({ price }) =>
    price && price.level !== "stale" ? price : [],
  );
  const splitZoom = index.getClusterExpansionZoom(clusterId);
  return {
    lat,
    lng,
    pins,
    lowestPrice:
      minBy(currentPrices, ({ unitPriceCents }) => unitPriceCents) ?? null,
    splitZoom: splitZoom > MAX_ZOOM ? null : splitZoom,
  };
}

/** Returns the markers of `region`, merged further than its zoom level asks when there would be too many. */
export function listVisibleMarkers(
  index: PinIndex,
  region: MapRegion,
  viewWidth: number,
): VisibleMarkers {
  const latMargin = region.latDelta * (0.5 + OVERSCAN_RATIO);
  const lngMargin = region.lngDelta * (0.5 + OVERSCAN_RATIO);
  const listFeatures = (zoom: number) =>
    index.getClusters(
      [
        region.lng - lngMargin,
        region.lat - latMargin,
        region.lng + lngMargin,
        region.lat + latMargin,
      ],
      zoom,
    );

  let zoom = clamp(Math.floor(getZoom(region, viewWidth)), 0, MAX_ZOOM);
  while (zoom > 0 && listFeatures(zoom).length > MAX_CLUSTERED_MARKER_COUNT)
    zoom -= 1;

  const markers: VisibleMarkers = { pins: [], clusters: [] };
  for (const { properties, geometry } of listFeatures(zoom)) {
    if ("cluster_id" in properties)
      markers.clusters.push(
        createCluster(index, properties.cluster_id, geometry.coordinates),
      );
    else markers.pins.push(properties);
  }
  return markers;
}
