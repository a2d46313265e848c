import { clamp } from "es-toolkit";
import Supercluster from "supercluster";

import { getZoom, WORLD_WIDTH } from "./projection";
import type { MapRegion } from "./region";
import {
  createClusterMarker,
  createPinMarker,
  type StoreMarker,
} from "./store-marker";
import type { StorePin } from "./store-pins";

/** The limit of 100 mounted markers, less the highlighted store and the user's location. */
const MAX_CLUSTERED_MARKER_COUNT = 98;
/** At this zoom level `CLUSTER_RADIUS` is about 20 m. */
const MAX_ZOOM = 18;
/** The distance within which pins are clustered, in points. */
const CLUSTER_RADIUS = 32;
/** Markers up to this fraction of the region beyond each edge are mounted, so that a short pan reveals them at once. */
const OVERSCAN_RATIO = 0.25;

type PinIndex = Supercluster<StorePin>;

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

/** Returns the pins and clusters of `region`. When there are too many, those of a lower zoom level are returned. */
export function listVisibleMarkers(
  index: PinIndex,
  region: MapRegion,
  viewWidth: number,
): StoreMarker[] {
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

  return listFeatures(zoom).map(({ properties }) => {
    if (!("cluster_id" in properties)) return createPinMarker(properties);
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    return createClusterMarker(leaves.map((leaf) => leaf.properties));
  });
}
