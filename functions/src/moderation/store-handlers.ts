import { searchCities } from "@notinha/domain/cities/cities";
import type { moderationOperations } from "@notinha/domain/moderation/operations";
import { filterByQuery } from "@notinha/domain/search/filter-by-query";
import { sortStoresByDistance } from "@notinha/domain/stores/store-area";
import { pick, sortBy } from "es-toolkit";

import type { OperationHandlers } from "../core/feature";
import { requireStore } from "../stores/find-store";
import { listStoresInArea, listStoresInCity } from "../stores/store-cells";
import { runAction } from "./run-action";

const MAX_CITY_COUNT = 10;
const MAX_STORE_COUNT = 50;
const MAX_NEIGHBOR_COUNT = 8;
const NEIGHBOR_RADIUS_KM = 3;

type Handlers = OperationHandlers<typeof moderationOperations>;

export const findCities: Handlers["findCities"] = async (
  _services,
  _moderator,
  { query },
) => ({ cities: searchCities(query).slice(0, MAX_CITY_COUNT) });

export const findStores: Handlers["findStores"] = async (
  { firestore },
  _moderator,
  { cityId, query },
) => {
  const matches = filterByQuery(
    sortBy(await listStoresInCity(firestore, cityId), ["name", "address"]),
    query,
    ({ name, address }) => `${name} ${address}`,
  );
  return { stores: matches.slice(0, MAX_STORE_COUNT) };
};

export const listNeighboringStores: Handlers["listNeighboringStores"] = async (
  services,
  _moderator,
  { storeId },
) => {
  const { lat, lng } = await requireStore(services.firestore, storeId);
  const area = { lat, lng, radiusKm: NEIGHBOR_RADIUS_KM, cityId: null };
  const neighbors = (await listStoresInArea(services, area)).filter(
    ({ id, locationPrecision }) =>
      id !== storeId && locationPrecision === "exact",
  );
  return {
    stores: sortStoresByDistance(neighbors, area).slice(0, MAX_NEIGHBOR_COUNT),
  };
};

export const editStore: Handlers["editStore"] = (
  services,
  moderator,
  { actionId, storeId, name, address, pin },
) =>
  runAction(services, { id: actionId, moderatorId: moderator.id }, async () => {
    const store = await requireStore(services.firestore, storeId);
    const before = pick(store, ["name", "address", "lat", "lng"]);
    const after = {
      ...before,
      name: name ?? before.name,
      address: address ?? before.address,
      ...pin,
    };
    return { type: "editStore", storeId, before, after };
  });
