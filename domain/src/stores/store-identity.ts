import type { Coordinates } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";
import { areAddressesAlike, arePlacesAlike, parseAddress } from "./address";
import type { StoreSummary, StoreTexts } from "./store";
import { areStoreNamesAlike, listDistinctiveWords } from "./store-name";

const MAX_SAME_STORE_METERS = 200;
/** House numbers of one building differ this much between its entrances. */
const MAX_BUILDING_NUMBER_DIFFERENCE = 100;
/** Twice the median error of a neighbourhood's centre. */
const MAX_ESTIMATE_METERS = 2500;

/** A store as a receipt or a user describes it. */
export type StoreDescription = {
  name: string;
  address: string;
  pin: Coordinates | null;
};

function isSameLocation(
  store: StoreSummary,
  { address, pin }: StoreDescription,
): boolean {
  if (areAddressesAlike(store.address, address)) return true;
  if (pin && store.locationPrecision === "exact")
    return getDistanceMeters(store, pin) <= MAX_SAME_STORE_METERS;
  return store.address === "" && address === "";
}

/** Decides without tax ids, for a store of the same city. */
export function isSameStore(
  store: StoreSummary,
  description: StoreDescription,
): boolean {
  return (
    areStoreNamesAlike(store.name, description.name) &&
    isSameLocation(store, description)
  );
}

/** True when a user replaced both the name and the address that a tax id is known by. */
export function describesAnotherStore(
  store: StoreSummary,
  description: StoreDescription,
): boolean {
  const hasAddresses = store.address !== "" && description.address !== "";
  return (
    hasAddresses &&
    !areStoreNamesAlike(store.name, description.name) &&
    !isSameLocation(store, description)
  );
}

/** Maps name a store as its sign does ("Condor"), and receipts as its company ("Condor Super Center"). */
function areNamesRelated(first: string, second: string): boolean {
  const startsWithWords = (name: string, prefix: string): boolean => {
    const prefixWords = listDistinctiveWords(prefix);
    const words = listDistinctiveWords(name);
    return (
      prefixWords.length > 0 &&
      prefixWords.every((word, index) => word === words[index])
    );
  };
  return (
    areStoreNamesAlike(first, second) ||
    startsWithWords(first, second) ||
    startsWithWords(second, first)
  );
}

/** Decides for a store that has a pin already. */
export function isSameMappedStore(
  store: StoreSummary,
  mappedStore: StoreSummary,
): boolean {
  return (
    areNamesRelated(store.name, mappedStore.name) &&
    isSameLocation(store, { ...mappedStore, pin: mappedStore })
  );
}

/**
 * Finds the mapped store that a receipt is from. `estimate` is the receipt's geocoded address, which decides only for
 * a store that is mapped without a street. Returns null when several fit.
 */
export function findMappedStore<Store extends StoreSummary>(
  mappedStores: Store[],
  { name, address }: StoreTexts,
  estimate: Pick<StoreSummary, "lat" | "lng" | "locationPrecision">,
): Store | null {
  const { street, houseNumber } = parseAddress(address);
  const matches = mappedStores.filter((store) => {
    if (!areNamesRelated(store.name, name)) return false;
    const mapped = parseAddress(store.address);
    const isNearEstimate =
      estimate.locationPrecision !== "city" &&
      getDistanceMeters(store, estimate) <= MAX_ESTIMATE_METERS;
    if (!mapped.street) return isNearEstimate;
    if (!arePlacesAlike(mapped.street, street)) return false;
    return (
      !houseNumber ||
      !mapped.houseNumber ||
      Math.abs(houseNumber - mapped.houseNumber) <=
        MAX_BUILDING_NUMBER_DIFFERENCE
    );
  });
  const streetMatches = matches.filter((store) => store.address !== "");
  const [match, ...otherMatches] =
    streetMatches.length > 0 ? streetMatches : matches;
  return match && otherMatches.length === 0 ? match : null;
}
