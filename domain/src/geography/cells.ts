import { getBoundsOfDistance } from "geolib";
import geohash from "ngeohash";

import type { Coordinates } from "./area";

/** A geohash of four characters spans about 39 × 20 km, so a 20 km radius touches at most 12 cells. */
const CELL_PRECISION = 4;

export function getCellId({ lat, lng }: Coordinates): string {
  return geohash.encode(lat, lng, CELL_PRECISION);
}

/** Returns the cell and the eight around it. */
export function listAdjacentCellIds(cellId: string): string[] {
  return [cellId, ...geohash.neighbors(cellId)];
}

/** Returns the cells that intersect the bounding box of the circle. */
export function listCellIds(center: Coordinates, radiusKm: number): string[] {
  const [southWest, northEast] = getBoundsOfDistance(center, radiusKm * 1000);
  if (!southWest || !northEast)
    throw new Error(`No bounds for radiusKm ${radiusKm}`);
  return geohash.bboxes(
    southWest.latitude,
    southWest.longitude,
    northEast.latitude,
    northEast.longitude,
    CELL_PRECISION,
  );
}
