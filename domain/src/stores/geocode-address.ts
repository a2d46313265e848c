import { compact, maxBy, meanBy, minBy } from "es-toolkit";

import type { City, Coordinates } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";
import { type Address, arePlacesAlike, parseAddress } from "./address";
import { findNeighborhood, type Neighborhood } from "./neighborhoods";
import { isPinNearCity } from "./pin-votes";
import type { LocationPrecision, StoreSummary } from "./store";

export type StoreLocation = Coordinates & {
  locationPrecision: LocationPrecision;
};

/** What is known of the city that an address is in. */
export type GeocodingData = {
  stores: StoreSummary[];
  neighborhoods: Neighborhood[];
  /** The centre of the address's CEP prefix. A city-wide one is further from most stores than the city's centre is. */
  cepCenter: (Coordinates & { isCityWide: boolean }) | null;
};

/** A neighbourhood and a CEP prefix that are further apart do not overlap, so one of them is misread. */
const MAX_OVERLAP_METERS = 3000;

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

/** The address is in both areas, so between their centres when both are known. */
function locateByImportedCenters(
  neighborhoodName: string,
  city: City,
  { neighborhoods, cepCenter }: GeocodingData,
): Coordinates | null {
  const [center, otherCenter] = compact([
    findNeighborhood(neighborhoodName, neighborhoods),
    cepCenter?.isCityWide === false &&
      isPinNearCity(cepCenter, city) &&
      cepCenter,
  ]);
  if (!center) return null;
  const isOverlapping =
    otherCenter && getDistanceMeters(center, otherCenter) <= MAX_OVERLAP_METERS;
  return getCentroid(isOverlapping ? [center, otherCenter] : [center]);
}

/**
 * Locates an address by the exactly located stores of its street, then by the imported neighbourhoods and CEP
 * prefixes, then by the stores of its neighbourhood, then at the city's centre.
 */
export function geocodeAddress(
  address: string,
  city: City,
  data: GeocodingData,
): StoreLocation {
  const { street, houseNumber, neighborhood } = parseAddress(address);
  const pinnedAddresses = data.stores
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

  const center = locateByImportedCenters(neighborhood, city, data);
  if (center) return { ...center, locationPrecision: "neighborhood" };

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
