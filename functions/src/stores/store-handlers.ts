import { MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import { filterByQuery } from "@notinha/domain/search/filter-by-query";
import { findCepPrefix } from "@notinha/domain/stores/address";
import {
  MAX_STORE_RESULT_COUNT,
  type storeOperations,
} from "@notinha/domain/stores/operations";
import { sortStoresByDistance } from "@notinha/domain/stores/store-area";
import { isSameStore } from "@notinha/domain/stores/store-identity";

import type { OperationHandler } from "../core/feature";
import { requireCity } from "./find-store";
import { locateAddress } from "./locate-store";
import { loadOwnNames } from "./name-proposals";
import { listStoresInArea, listStoresInCity } from "./store-cells";

export const searchStores: OperationHandler<
  typeof storeOperations.searchStores
> = async (services, user, { query, area }) => {
  const [areaStores, applyOwnName] = await Promise.all([
    listStoresInArea(services, { ...area, radiusKm: MAX_RADIUS_KM }),
    loadOwnNames(services.firestore, user.id),
  ]);
  const stores = sortStoresByDistance(areaStores.map(applyOwnName), area);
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
