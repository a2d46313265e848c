import type { City } from "@notinha/domain/geography/area";
import {
  geocodeAddress,
  type StoreLocation,
} from "@notinha/domain/stores/geocode-address";
import type { Neighborhood } from "@notinha/domain/stores/neighborhoods";
import { locationPrecisionSchema } from "@notinha/domain/stores/store";
import type { Firestore } from "firebase-admin/firestore";

import { findData } from "../core/collection";
import {
  type CepCenter,
  getCepPrefixCollection,
  getCityNeighborhoodCollection,
  type Store,
} from "./collections";
import { requireCity } from "./find-store";
import { listStoresInCity } from "./store-cells";

export async function findCepCenter(
  firestore: Firestore,
  cepPrefix: string | null,
): Promise<CepCenter | null> {
  if (!cepPrefix) return null;
  const snapshot = await getCepPrefixCollection(firestore).doc(cepPrefix).get();
  return findData(snapshot) ?? null;
}

export async function listNeighborhoods(
  firestore: Firestore,
  cityId: string,
): Promise<Neighborhood[]> {
  const snapshot = await getCityNeighborhoodCollection(firestore)
    .doc(cityId)
    .get();
  return findData(snapshot)?.neighborhoods ?? [];
}

/** Reads outside any transaction: an estimate needs no lock on the city's cells. */
export async function locateAddress(
  firestore: Firestore,
  { address, cepPrefix }: { address: string; cepPrefix: string | null },
  city: City,
): Promise<StoreLocation> {
  const [stores, neighborhoods, cepCenter] = await Promise.all([
    listStoresInCity(firestore, city.id),
    listNeighborhoods(firestore, city.id),
    findCepCenter(firestore, cepPrefix),
  ]);
  return geocodeAddress(address, city, { stores, neighborhoods, cepCenter });
}

function getPrecisionRank({ locationPrecision }: StoreLocation): number {
  return -locationPrecisionSchema.options.indexOf(locationPrecision);
}

/** Geocodes a store that has no pin again, and moves it when the estimate is more precise or its address has changed. */
export async function improveLocation(
  firestore: Firestore,
  store: Store,
  previousStore: Store,
  address = store.address,
): Promise<Store> {
  if (store.locationPrecision === "exact") return store;
  const cepPrefix =
    store.readings.findLast((reading) => reading.cepPrefix)?.cepPrefix ?? null;
  const location = await locateAddress(
    firestore,
    { address, cepPrefix },
    requireCity(store.cityId),
  );
  const rankGain = getPrecisionRank(location) - getPrecisionRank(store);
  const isImproved =
    store.cityId !== previousStore.cityId ||
    rankGain > 0 ||
    (rankGain === 0 && address !== previousStore.address);
  return isImproved ? { ...store, ...location } : store;
}
