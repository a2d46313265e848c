import type { Coordinates } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";
import { areAddressesAlike } from "./address";
import type { StoreSummary } from "./store";
import { areStoreNamesAlike } from "./store-name";

const MAX_SAME_STORE_METERS = 200;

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
