import { round } from "es-toolkit";

import { findNearestCity } from "../cities/cities";
import { AppError } from "../errors";
import type { City, Coordinates } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";
import type { UserSettings } from "./user";

/** Three decimals of a degree are about 100 m. */
const LOCATION_DECIMALS = 3;
/** In a large city the nearest centre is often a neighbour's, so the chosen city holds within this distance. */
const SAME_CITY_METERS = 30_000;
const MAX_CITY_DISTANCE_METERS = 300_000;

export const NO_LOCATION_SETTINGS = {
  locationConsent: false,
  lastLocation: null,
} satisfies Partial<UserSettings>;

/** The settings that centre "nearby" on `position`. Throws `locationOutsideBrazil` far from every city. */
export function createLocationSettings(
  position: Coordinates,
  homeCity: City | null,
): Pick<UserSettings, "homeCity" | "lastLocation" | "locationConsent"> {
  const isNearHomeCity =
    homeCity !== null &&
    getDistanceMeters(position, homeCity) <= SAME_CITY_METERS;
  const city = isNearHomeCity ? homeCity : findNearestCity(position);
  if (getDistanceMeters(position, city) > MAX_CITY_DISTANCE_METERS)
    throw new AppError(
      "locationOutsideBrazil",
      `No city is within ${MAX_CITY_DISTANCE_METERS} m of position`,
    );
  return {
    homeCity: city,
    locationConsent: true,
    lastLocation: {
      lat: round(position.lat, LOCATION_DECIMALS),
      lng: round(position.lng, LOCATION_DECIMALS),
    },
  };
}
