import { type Area, MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import { filterByQuery } from "@notinha/domain/search/filter-by-query";
import { findCepPrefix } from "@notinha/domain/stores/address";
import {
  MAX_NEARBY_STORE_COUNT,
  MAX_STORE_RESULT_COUNT,
  type storeOperations,
} from "@notinha/domain/stores/operations";
import type { AreaStore } from "@notinha/domain/stores/store";
import { sortStoresByDistance } from "@notinha/domain/stores/store-area";
import { isSameStore } from "@notinha/domain/stores/store-identity";

import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { requireCity } from "./find-store";
import { locateAddress } from "./locate-store";
import { loadOwnNames } from "./name-proposals";
import { listStoresInArea, listStoresInCity } from "./store-cells";

/** Returns the stores of `area` as `userId` sees them, nearest first. */
export async function listStoresForUser(
  services: FunctionServices,
  userId: string,
  area: Area,
): Promise<AreaStore[]> {
  const [stores, applyOwnName] = await Promise.all([
    listStoresInArea(services, area),
    loadOwnNames(services.firestore, userId),
  ]);
  return sortStoresByDistance(stores.map(applyOwnName), area);
}

export const listNearbyStores: OperationHandler<
  typeof storeOperations.listNearbyStores
> = async (services, user, area) => {
  const stores = await listStoresForUser(services, user.id, area);
  return { stores: stores.slice(0, MAX_NEARBY_STORE_COUNT) };
};

export const searchStores: OperationHandler<
  typeof storeOperations.searchStores
> = async (services, user, { query, area }) => {
  const stores = await listStoresForUser(services, user.id, {
    ...area,
    radiusKm: MAX_RADIUS_KM,
  });
  const matches = filterByQuery(
    stores,
    query,
    ({ name, address }) => `${name} ${address}`,
  );
  return { stores: matches.slice(0, MAX_STORE_RESULT_COUNT) };
};

export const geocodeStore: OperationHandler<
  typeof storeOperations.geocodeStore
> = async ({ firestore }, _user, { name, address, cityId }) => {
  const city = requireCity(cityId);
  const cityStores = await listStoresInCity(firestore, cityId);
  const knownStore = name
    ? cityStores.find((store) =>
        isSameStore(store, { name, address, pin: null }),
      )
    : null;
  return (
    knownStore ??
    locateAddress(
      firestore,
      { address, cepPrefix: findCepPrefix(address) },
      city,
    )
  );
};
