import { getDistance } from "geolib";

import type { Coordinates } from "./area";

export function getDistanceMeters(
  origin: Coordinates,
  destination: Coordinates,
): number {
  return getDistance(origin, destination);
}
