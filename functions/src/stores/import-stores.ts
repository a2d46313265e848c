import {
  findNearestCity,
  listCitiesAround,
} from "@notinha/domain/cities/cities";
import type { City } from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import type { Neighborhood } from "@notinha/domain/stores/neighborhoods";
import type { StoreSummary } from "@notinha/domain/stores/store";
import {
  findMappedStore,
  isSameMappedStore,
} from "@notinha/domain/stores/store-identity";
import { normalizeText } from "@notinha/domain/text";
import {
  groupBy,
  isEqual,
  memoize,
  minBy,
  partition,
  pick,
  pull,
} from "es-toolkit";

import { findData, getDocumentsById } from "../core/collection";
import type { ImportReport } from "../imports/import-report";
import { buildUnnamedStore, deriveStoreId } from "./build-store";
import { getStoreCollection, type Store } from "./collections";
import { listNeighborhoods } from "./locate-store";
import { type MappedStore, readMappedStores } from "./osm-features";
import {
  compactStore,
  createStores,
  prepareStoreSave,
  type StoreServices,
} from "./save-store";
import { listStoresInCity } from "./store-cells";

/** About 55 km, which reaches Rio de Janeiro's centre from its farthest neighbourhood. */
const CITY_SEARCH_DEGREES = 0.5;

/** A big city's outskirts are nearer another city's centre, so the nearest imported neighbourhood decides. */
async function findCity(
  mappedStore: MappedStore,
  loadNeighborhoods: (cityId: string) => Promise<Neighborhood[]>,
): Promise<City> {
  const cities = listCitiesAround(mappedStore, CITY_SEARCH_DEGREES);
  const taggedName = normalizeText(mappedStore.cityName ?? "");
  const taggedCity = cities.find(
    ({ name }) => normalizeText(name) === taggedName,
  );
  if (taggedCity) return taggedCity;
  const centers = await Promise.all(
    cities.map(async (city) =>
      [city, ...(await loadNeighborhoods(city.id))].map(({ lat, lng }) => ({
        city,
        lat,
        lng,
      })),
    ),
  );
  const nearest = minBy(centers.flat(), (center) =>
    getDistanceMeters(center, mappedStore),
  );
  return nearest?.city ?? findNearestCity(mappedStore);
}

function buildImportedStore(
  mappedStore: MappedStore,
  city: City,
  now: number,
): Store {
  return {
    ...buildUnnamedStore(deriveStoreId("osm", mappedStore.osmId), city, now),
    ...pick(mappedStore, ["name", "address", "lat", "lng"]),
    nameSource: "confirmed",
    addressSource: mappedStore.address ? "confirmed" : "neutral",
    locationPrecision: "exact",
    isImported: true,
  };
}

/** Gives a known store the mapped location if it has no pin, and refreshes an imported one that nobody has touched. */
function mergeImportedStore(storedStore: Store, store: Store): Store {
  if (storedStore.locationPrecision !== "exact")
    return {
      ...storedStore,
      ...pick(store, ["lat", "lng", "locationPrecision"]),
    };
  const isUntouched =
    storedStore.id === store.id &&
    storedStore.readings.length === 0 &&
    !storedStore.isPinConfirmed &&
    ![storedStore.nameSource, storedStore.addressSource].includes("moderator");
  return isUntouched
    ? { ...store, createdAt: storedStore.createdAt }
    : storedStore;
}

function updateKnownStore(
  services: StoreServices,
  storeId: string,
  store: Store,
): Promise<void> {
  const reference = getStoreCollection(services.firestore).doc(storeId);
  return services.firestore.runTransaction(async (transaction) => {
    const storedStore = findData(await transaction.get(reference));
    if (!storedStore) return;
    const mergedStore = mergeImportedStore(storedStore, store);
    (
      await prepareStoreSave(services, transaction, mergedStore, storedStore)
    ).write();
  });
}

async function importCityStores(
  services: StoreServices,
  cityId: string,
  stores: Store[],
): Promise<void> {
  const { firestore } = services;
  const [pinnedStores, approximateStores] = partition(
    await listStoresInCity(firestore, cityId),
    ({ locationPrecision }) => locationPrecision === "exact",
  );
  const storedStores = await getDocumentsById(
    getStoreCollection(firestore),
    stores.map(({ id }) => id),
  );
  const newStores: Store[] = [];
  for (const store of stores) {
    const storedStore = storedStores.get(store.id);
    const isKnown = (known: StoreSummary): boolean =>
      isSameMappedStore(known, store);
    if (!storedStore) {
      // Receipts may have created the store first, and a building is often mapped twice.
      if (!pinnedStores.some(isKnown) && !newStores.some(isKnown))
        newStores.push(store);
    } else if (!isEqual(mergeImportedStore(storedStore, store), storedStore))
      await updateKnownStore(services, store.id, store);
  }
  for (const knownStore of approximateStores) {
    const store = findMappedStore(newStores, knownStore, knownStore);
    if (!store) continue;
    pull(newStores, [store]);
    await updateKnownStore(services, knownStore.id, store);
  }
  await createStores(firestore, newStores);
}

/** Lists the grocery stores of an OpenStreetMap GeoJSON file, for a first receipt to claim. */
export async function importStores(
  services: StoreServices,
  bytes: Buffer,
): Promise<ImportReport> {
  const { stores: mappedStores, rowErrors } = readMappedStores(bytes);
  const loadNeighborhoods = memoize((cityId: string) =>
    listNeighborhoods(services.firestore, cityId),
  );
  const stores: Store[] = [];
  for (const mappedStore of mappedStores) {
    const city = await findCity(mappedStore, loadNeighborhoods);
    stores.push(
      compactStore(
        buildImportedStore(mappedStore, city, services.clock.getTime()),
      ),
    );
  }
  for (const [cityId, cityStores] of Object.entries(
    groupBy(stores, ({ cityId }) => cityId),
  ))
    await importCityStores(services, cityId, cityStores);
  return { importedCount: stores.length, rowErrors };
}
