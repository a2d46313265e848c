import {
  type Coordinates,
  coordinatesSchema,
} from "@notinha/domain/geography/area";
import { clamp } from "es-toolkit";
import { z } from "zod";

const KM_PER_LATITUDE_DEGREE = 111.32;

/** A centre, and the degrees from one edge to the other. */
export const mapRegionSchema = coordinatesSchema.extend({
  latDelta: z.number().positive(),
  lngDelta: z.number().positive(),
});
export type MapRegion = z.infer<typeof mapRegionSchema>;

/** Returns the smallest region that contains the circle. */
export function createRegion(
  { lat, lng }: Coordinates,
  radiusKm: number,
): MapRegion {
  const latDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return {
    lat,
    lng,
    latDelta,
    lngDelta: latDelta / Math.cos((lat * Math.PI) / 180),
  };
}

export function isInRegion(
  { lat, lng }: Coordinates,
  region: MapRegion,
): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(lng - region.lng) <= region.lngDelta / 2
  );
}

/** Moves `region` the least that brings `target` within `maxOffset` of its centre, in fractions of its deltas. When the limits conflict, the northern one holds. */
export function panRegionTowards(
  region: MapRegion,
  target: Coordinates,
  maxOffset: { north: number; south: number; lng: number },
): MapRegion {
  const minLat = target.lat - maxOffset.north * region.latDelta;
  const maxLat = target.lat + maxOffset.south * region.latDelta;
  const lngOffset = maxOffset.lng * region.lngDelta;
  return {
    ...region,
    lat: Math.max(minLat, Math.min(region.lat, maxLat)),
    lng: clamp(region.lng, target.lng - lngOffset, target.lng + lngOffset),
  };
}
