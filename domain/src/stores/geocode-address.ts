import { maxBy, meanBy, minBy } from "es-toolkit";

import type { City, Coordinates } from "../geography/area";
import { type Address, arePlacesAlike, parseAddress } from "./address";
import type { LocationPrecision, StoreSummary } from "./store";

type StoreLocation = Coordinates & {
  locationPrecision: LocationPrecision;
};

/** The address and location of a store whose pin a user placed. */
type PinnedAddress = Address & Coordinates;

function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: meanBy(points, ({ lat }) => lat),
    lng: meanBy(points, ({ lng }) => lng),
  };
}

/** Interpolates between the nearest lower and higher house numbers, or takes the nearest one. */
function locateOnStreet(
  houseNumber: number | null,
  pinnedAddresses: PinnedAddress[],
): Coordinates {
  const offsetPinnedAddresses = pinnedAddresses.flatMap((pinnedAddress) =>
    houseNumber && pinnedAddress.houseNumber
      ? [{ ...pinnedAddress, offset: pinnedAddress.houseNumber - houseNumber }]
      : [],
  );
  const lower = maxBy(
    offsetPinnedAddresses.filter(({ offset }) => offset <= 0),
    ({ offset }) => offset,
  );
  const higher = minBy(
    offsetPinnedAddresses.filter(({ offset }) => offset > 0),
    ({ offset }) => offset,
  );
  if (!lower || !higher) {
    const { lat, lng } = lower ?? higher ?? getCentroid(pinnedAddresses);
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
  const pinnedAddresses = cityStores
    .filter(({ locationPrecision }) => locationPrecision === "exact")
    .map((store) => ({
      ...parseAddress(store.address),
      lat: store.lat,
      lng: store.lng,
    }));

  const streetPinnedAddresses = pinnedAddresses.filter((pinnedAddress) =>
    arePlacesAlike(pinnedAddress.street, street),
  );
  if (streetPinnedAddresses.length > 0)
    return {
      ...locateOnStreet(houseNumber, streetPinnedAddresses),
      locationPrecision: "street",
    };

  const neighborhoodPinnedAddresses = pinnedAddresses.filter((pinnedAddress) =>
    arePlacesAlike(pinnedAddress.neighborhood, neighborhood),
  );
  if (neighborhoodPinnedAddresses.length > 0)
    return {
      ...getCentroid(neighborhoodPinnedAddresses),
      locationPrecision: "neighborhood",
    };

  return { lat: city.lat, lng: city.lng, locationPrecision: "city" };
}
