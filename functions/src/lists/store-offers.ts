import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import type { StoreOffers } from "@notinha/domain/lists/compare-carts";
import type { Offer } from "@notinha/domain/lists/comparison";
import type { ComparableSubject } from "@notinha/domain/lists/list-item";
import {
  type AreaPrice,
  getOldestCurrentDate,
} from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ProductSummary } from "@notinha/domain/products/product";

import type { FunctionServices } from "../core/services";
import {
  type AreaStores,
  loadAreaStores,
  readLatestPrices,
} from "../prices/area-prices";
import { listProductsBySubject } from "./subject-products";

/** Returns each store's cheapest current price among `products`, by store id. */
function findCheapestOffers(
  products: ProductSummary[],
  pricesByProductId: Map<string, AreaPrice[]>,
  oldestCurrentDate: LocalDate,
): Map<string, Offer> {
  const offers = new Map<string, Offer>();
  for (const { id: productId } of products) {
    for (const price of pricesByProductId.get(productId) ?? []) {
      const { store, unitPriceCents, observedAt } = price;
      const lowestCents = offers.get(store.id)?.unitPriceCents ?? Infinity;
      if (observedAt >= oldestCurrentDate && unitPriceCents < lowestCents)
        offers.set(store.id, { productId, unitPriceCents, observedAt });
    }
  }
  return offers;
}

/** Returns each store's offer for each item. `productsByItem` comes from `listProductsBySubject`. */
export async function readStoreOffers(
  { firestore, clock }: FunctionServices,
  area: Area,
  areaStores: AreaStores,
  productsByItem: ProductSummary[][],
): Promise<StoreOffers[]> {
  const { pricesByProductId } = await readLatestPrices(
    firestore,
    areaStores,
    productsByItem.flat().map(({ id }) => id),
  );
  const oldestCurrentDate = getOldestCurrentDate(
    getBrasiliaDate(clock.getTime()),
  );
  const offersByItem = productsByItem.map((products) =>
    findCheapestOffers(products, pricesByProductId, oldestCurrentDate),
  );
  return areaStores.stores.map((store) => ({
    store,
    distanceMeters: getDistanceMeters(area, store),
    offers: offersByItem.map((offers) => offers.get(store.id) ?? null),
  }));
}

/** Reads the offers of every store in `area`. */
export async function readAreaOffers(
  services: FunctionServices,
  subjects: ComparableSubject[],
  area: Area,
): Promise<StoreOffers[]> {
  const [areaStores, productsByItem] = await Promise.all([
    loadAreaStores(services, area),
    listProductsBySubject(services, subjects),
  ]);
  return readStoreOffers(services, area, areaStores, productsByItem);
}
