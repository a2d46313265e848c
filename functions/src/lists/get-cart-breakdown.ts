import { AppError } from "@notinha/domain/errors";
import {
  createItemEstimators,
  estimateCart,
} from "@notinha/domain/estimates/estimate-carts";
import type { Area } from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import {
  createBreakdown,
  splitCart,
  type StoreLines,
} from "@notinha/domain/lists/compare-carts";
import type { comparisonOperations } from "@notinha/domain/lists/comparison-operations";
import type { AreaStore } from "@notinha/domain/stores/store";
import { isStoreInArea } from "@notinha/domain/stores/store-area";
import { uniq } from "es-toolkit";

import type { OperationHandlers } from "../core/feature";
import { requireStore } from "../stores/find-store";
import {
  listCurrentLines,
  type ListPrices,
  readUserListPrices,
  selectEstimatePrices,
} from "./list-prices";

type Handlers = OperationHandlers<typeof comparisonOperations>;

function requireAreaStore({ stores }: ListPrices, storeId: string): AreaStore {
  const store = stores.find(({ id }) => id === storeId);
  if (!store)
    throw new AppError("notFound", `Store ${storeId} is not in the area`);
  return store;
}

function listEstimatedLines(
  prices: ListPrices,
  stores: AreaStore[],
  area: Area,
): StoreLines[] {
  const estimators = createItemEstimators(prices);
  return stores.map((store) => ({
    ...estimateCart(estimators, store, prices.levels),
    distanceMeters: getDistanceMeters(area, store),
  }));
}

/** Reads the whole area, so that its totals equal those of `compareStores`. */
export const getCartBreakdown: Handlers["getCartBreakdown"] = async (
  services,
  user,
  input,
) => {
  const { items, area, storeIds, view } = input;
  const shared = await readUserListPrices(services, user.id, items, area);
  const prices =
    view === "current" ? shared : selectEstimatePrices(shared, input);
  const stores = uniq(storeIds).map((id) => requireAreaStore(prices, id));
  const listLines = view === "current" ? listCurrentLines : listEstimatedLines;
  return {
    stores: splitCart(items, listLines(prices, stores, area)),
    isFromOwnPrices: prices !== shared,
  };
};

/** A store outside `area` is estimated from the prices around it. */
export const getStoreCart: Handlers["getStoreCart"] = async (
  services,
  user,
  { items, ownPrices, area: userArea, storeId },
) => {
  const store = await requireStore(services.firestore, storeId);
  const { lat, lng, cityId } = store;
  const area = isStoreInArea(store, userArea)
    ? userArea
    : { ...userArea, lat, lng, cityId };
  const prices = selectEstimatePrices(
    await readUserListPrices(services, user.id, items, area),
    { items, ownPrices, area },
  );
  const cart = estimateCart(
    createItemEstimators(prices),
    prices.stores.find(({ id }) => id === storeId) ?? {
      ...store,
      chainId: null,
    },
    prices.levels,
  );
  const distanceMeters = getDistanceMeters(userArea, store);
  return createBreakdown(items, { ...cart, distanceMeters });
};
