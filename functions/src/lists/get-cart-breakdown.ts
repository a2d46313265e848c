import { AppError } from "@notinha/domain/errors";
import {
  createItemEstimators,
  estimateCart,
  sumEstimatedLines,
} from "@notinha/domain/estimates/estimate-carts";
import type { Area } from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import {
  createBreakdown,
  splitCart,
} from "@notinha/domain/lists/compare-carts";
import type {
  ComparisonItem,
  StoreBreakdown,
  TotalRange,
} from "@notinha/domain/lists/comparison";
import type { comparisonOperations } from "@notinha/domain/lists/comparison-operations";
import { getItemId } from "@notinha/domain/lists/list-item";
import type { AreaStore } from "@notinha/domain/stores/store";
import { isStoreInArea } from "@notinha/domain/stores/store-area";
import { sumBy, uniq } from "es-toolkit";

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

/** Each store's range covers the items that it was assigned, and the first store's those without a price too. */
function estimateBreakdown(
  prices: ListPrices,
  stores: AreaStore[],
  { items, area }: { items: ComparisonItem[]; area: Area },
): { stores: StoreBreakdown[]; range: TotalRange } {
  const estimators = createItemEstimators(prices);
  const carts = stores.map((store) => ({
    ...estimateCart(estimators, store, prices.levels),
    distanceMeters: getDistanceMeters(area, store),
  }));
  const breakdowns = splitCart(items, carts);
  const secondItemIds = breakdowns[1]?.lines.map(({ itemId }) => itemId) ?? [];
  const storeIndexes = items.map(({ subject }) =>
    secondItemIds.includes(getItemId(subject)) ? 1 : 0,
  );
  const ranges = carts.map(({ store, lines }, storeIndex) =>
    sumEstimatedLines(
      lines.filter((_line, index) => storeIndexes[index] === storeIndex),
      prices.levels.get(store.id),
    ),
  );
  return {
    stores: breakdowns,
    range: {
      totalCents: sumBy(ranges, (range) => range.totalCents),
      minTotalCents: sumBy(ranges, (range) => range.minTotalCents),
      maxTotalCents: sumBy(ranges, (range) => range.maxTotalCents),
    },
  };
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
  const breakdown =
    view === "current"
      ? {
          stores: splitCart(items, listCurrentLines(prices, stores, area)),
          range: null,
        }
      : estimateBreakdown(prices, stores, input);
  return {
    ...breakdown,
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
