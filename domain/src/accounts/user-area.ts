import type { Area } from "../geography/area";
import type { UserSettings } from "./user";

/** Returns the area that "nearby" means for a user, or null until a city is chosen. */
export function getUserArea(settings: UserSettings): Area | null {
  const { homeCity, lastLocation, locationConsent, radiusKm } = settings;
  const center = (locationConsent ? lastLocation : null) ?? homeCity;
  if (!center) return null;
  return {
    lat: center.lat,
    lng: center.lng,
    radiusKm,
    cityId: homeCity?.id ?? null,
  };
}
