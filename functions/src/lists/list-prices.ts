import { getBrasiliaDate } from "@notinha/domain/calendar";
import {
  type EstimateInput,
  fitOptionLevels,
  MIN_PRICED_SHARE,
} from "@notinha/domain/estimates/estimate-carts";
import { isPriceSample } from "@notinha/domain/estimates/price-sample";
import type { Area } from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import type { StoreLines } from "@notinha/domain/lists/compare-carts";
import type { ComparisonItem } from "@notinha/domain/lists/comparison";
import { findCurrentLines } from "@notinha/domain/lists/current-lines";
import { getPurchaseQuantity } from "@notinha/domain/lists/item-amount";
import {
  createOwnEstimateInput,
  type OwnPrices,
} from "@notinha/domain/lists/own-prices";
import type { AreaStore } from "@notinha/domain/stores/store";

import type { FunctionServices } from "../core/services";
import {
  type AreaStores,
  loadAreaStores,
  readLatestPrices,
} from "../prices/area-prices";
import { readFittedLevels } from "../prices/cell-summaries";
import { type ProductPrices, readKindPrices } from "../prices/kind-prices";
import { getProducts } from "../products/get-products";
import { loadOwnNames } from "../stores/name-proposals";

/** Everything that a list's comparison reads. `stores` are nearest first. */
export type ListPrices = EstimateInput<AreaStore>;

/** Returns the prices by requested id. A merged product gives its target's. */
async function readProductPrices(
  services: FunctionServices,
  areaStores: AreaStores,
  productIds: string[],
): Promise<Map<string, ProductPrices[]>> {
  const products = await getProducts(services, productIds);
  const { pricesByProductId } = await readLatestPrices(
    services.firestore,
    areaStores,
    [...products.values()].map(({ id }) => id),
  );
  return new Map(
    [...products].map(([id, product]) => [
      id,
      [{ product, prices: pricesByProductId.get(product.id) ?? [] }],
    ]),
  );
}

/** Reads at most one document for each item and cell, and each cell's summary. */
export async function readListPrices(
  services: FunctionServices,
  items: ComparisonItem[],
  area: Area,
): Promise<ListPrices> {
  const today = getBrasiliaDate(services.clock.getTime());
  const areaStores = await loadAreaStores(services, area);
  const subjects = items.map(({ subject }) => subject);
  const [pricesByProductId, pricesByKind, storedLevels] = await Promise.all([
    readProductPrices(
      services,
      areaStores,
      subjects.flatMap((subject) =>
        subject.type === "product" ? subject.productId : [],
      ),
    ),
    readKindPrices(
      services,
      areaStores,
      subjects.flatMap((subject) =>
        subject.type === "anyBrand" ? subject.kind : [],
      ),
    ),
    readFittedLevels(services.firestore, areaStores),
  ]);

  const optionsByItem = items.map(({ subject, qty }) => {
    const products =
      subject.type === "product"
        ? pricesByProductId.get(subject.productId)
        : pricesByKind.get(subject.kind);
    return (products ?? []).flatMap((option) => {
      const quantity = getPurchaseQuantity(subject, qty, option.product);
      return quantity ? { ...option, quantity } : [];
    });
  });
  const { stores } = areaStores;
  // A new area has no levels until maintenance has run.
  const levels =
    storedLevels.size > 0
      ? storedLevels
      : fitOptionLevels(optionsByItem.flat(), stores, today);
  return { optionsByItem, stores, levels, today };
}

/** `readListPrices`, with the store names that `userId` typed. */
export async function readUserListPrices(
  services: FunctionServices,
  userId: string,
  items: ComparisonItem[],
  area: Area,
): Promise<ListPrices> {
  const [prices, applyOwnName] = await Promise.all([
    readListPrices(services, items, area),
    loadOwnNames(services.firestore, userId),
  ]);
  return { ...prices, stores: prices.stores.map(applyOwnName) };
}

function countPricedItems({ optionsByItem, today }: ListPrices): number {
  return optionsByItem.filter((options) =>
    options.some(({ prices }) =>
      prices.some((price) => isPriceSample(price, today)),
    ),
  ).length;
}

/** Returns the user's own prices when the `shared` ones cover too few items and they cover more, and otherwise `shared`. */
export function selectEstimatePrices(
  shared: ListPrices,
  {
    items,
    ownPrices,
    area,
  }: { items: ComparisonItem[]; ownPrices: OwnPrices[]; area: Area },
): ListPrices {
  const sharedCount = countPricedItems(shared);
  if (sharedCount >= items.length * MIN_PRICED_SHARE) return shared;
  const own = createOwnEstimateInput(items, ownPrices, area, shared.today);
  return countPricedItems(own) > sharedCount ? own : shared;
}

/** Returns each of `stores` with its current price for each item. */
export function listCurrentLines(
  { optionsByItem, today }: ListPrices,
  stores: AreaStore[],
  area: Area,
): StoreLines[] {
  const linesByItem = optionsByItem.map((options) =>
    findCurrentLines(options, today),
  );
  return stores.map((store) => ({
    store,
    distanceMeters: getDistanceMeters(area, store),
    lines: linesByItem.map((lines) => lines.get(store.id) ?? null),
  }));
}
