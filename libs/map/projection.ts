import type { Coordinates } from "@notinha/domain/geography/area";

import type { MapRegion } from "./region";

/** The width of the world at zoom level 0, in points. */
export const WORLD_WIDTH = 256;

export function getZoom({ lngDelta }: MapRegion, viewWidth: number): number {
  return Math.log2((360 * viewWidth) / (WORLD_WIDTH * lngDelta));
}

/** Returns the Web Mercator position at `zoom`, in points from latitude 0 and longitude 0. `y` grows southwards. */
export function projectCoordinates(
  { lat, lng }: Coordinates,
  zoom: number,
): { x: number; y: number } {
  const worldWidth = WORLD_WIDTH * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (lng / 360) * worldWidth,
    y: (-mercatorY / (2 * Math.PI)) * worldWidth,
  };
}

/** The inverse of `projectCoordinates` for `y`. */
export function getLatitude(y: number, zoom: number): number {
  const mercatorY = (-y / (WORLD_WIDTH * 2 ** zoom)) * 2 * Math.PI;
  return (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI;
}
