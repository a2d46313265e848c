import { maxBy, meanBy, minBy } from "es-toolkit";

import type { City, Coordinates } from "../geography/area";
import { type Address, arePlacesAlike, parseAddress } from "./address";
import type { LocationPrecision, StoreSummary } from "./store";

type StoreLocation = Coordinates & {
  locationPrecision: LocationPrecision;
};

/** A store whose pin a user placed. */
type Landmark = Address & Coordinates;

function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: meanBy(points, ({ lat }) => lat),
    lng: meanBy(points, ({ lng }) => lng),
  };
}

/** Interpolates between the nearest lower and higher house numbers, or takes the nearest one. */
function locateOnStreet(
  houseNumber: number | null,
  landmarks: Landmark[],
): Coordinates {
  const offsetLandmarks = landmarks.flatMap((landmark) =>
    houseNumber && landmark.houseNumber
      ? [{ ...landmark, offset: landmark.houseNumber - houseNumber }]
      : [],
  );
  const lower = maxBy(
    offsetLandmarks.filter(({ offset }) => offset <= 0),
    ({ offset }) => offset,
  );
  const higher = minBy(
    offsetLandmarks.filter(({ offset }) => offset > 0),
    ({ offset }) => offset,
  );
  if (!lower || !higher) {
    const { lat, lng } = lower ?? higher ?? getCentroid(landmarks);
    return { lat, lng };
  }
  const fraction = -lower.offset / (higher.offset - lower.offset);
  return {
    lat: lower.lat + (higher.lat - lower.lat) * fraction,
    lng: lower.lng + (higher.lng - lower.lng) * fraction,
  };
}

/** Locates an address by the exactly located stores of its street, then of its neighbourhood, then at the city's centre. */
export function geocodeAddress(
  address: string,
  city: City,
  cityStores: StoreSummary[],
): StoreLocation {
  const { street, houseNumber, neighborhood } = parseAddress(address);
  const landmarks = cityStores
    .filter(({ locationPrecision }) => locationPrecision === "exact")
    .map((store) => ({
      ...parseAddress(store.address),
      lat: store.lat,
      lng: store.lng,
    }));

  const streetLandmarks = landmarks.filter((landmark) =>
    arePlacesAlike(landmark.street, street),
  );
  if (streetLandmarks.length > 0)
    return {
      ...locateOnStreet(houseNumber, streetLandmarks),
      locationPrecision: "street",
    };

  const neighborhoodLandmarks = landmarks.filter((landmark) =>
    arePlacesAlike(landmark.neighborhood, neighborhood),
  );
  if (neighborhoodLandmarks.length > 0)
    return {
      ...getCentroid(neighborhoodLandmarks),
      locationPrecision: "neighborhood",
    };

  return { lat: city.lat, lng: city.lng, locationPrecision: "city" };
}
