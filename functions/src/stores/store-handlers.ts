import { MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import { filterByQuery } from "@notinha/domain/search/filter-by-query";
import { geocodeAddress } from "@notinha/domain/stores/geocode-address";
import {
  MAX_NEARBY_STORE_COUNT,
  MAX_STORE_RESULT_COUNT,
  type storeOperations,
} from "@notinha/domain/stores/operations";
import { sortStoresByDistance } from "@notinha/domain/stores/store-area";
import { isSameStore } from "@notinha/domain/stores/store-identity";

import type { OperationHandler } from "../core/feature";
import { requireCity } from "./find-store";
import { listStoresInArea, listStoresInCity } from "./store-cells";

export const listNearbyStores: OperationHandler<
  typeof storeOperations.listNearbyStores
> = async (services, _user, area) => {
  const stores = sortStoresByDistance(
    await listStoresInArea(services, area),
    area,
  );
  return { stores: stores.slice(0, MAX_NEARBY_STORE_COUNT) };
};

export const searchStores: OperationHandler<
  typeof storeOperations.searchStores
> = async (services, _user, { query, area }) => {
  const stores = sortStoresByDistance(
    await listStoresInArea(services, { ...area, radiusKm: MAX_RADIUS_KM }),
    area,
  );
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
  return knownStore ?? geocodeAddress(address, city, cityStores);
};
