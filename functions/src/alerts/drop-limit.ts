import type { Alert } from "@notinha/domain/alerts/alert";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import { findCheapestPrice } from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";
import { compact, memoize } from "es-toolkit";

import type { FunctionServices } from "../core/services";
import { getAreaPrices } from "../prices/area-prices";
import { listEquivalentProducts } from "../products/search-catalog";
import type { PriceChange } from "./price-change";

/** Bounds the price reads for one any-brand item. */
const MAX_EQUIVALENT_COUNT = 400;

/** The index already holds `change`, so its entry is replaced with the price that the store had before. */
async function readPreviousLowestCents(
  services: FunctionServices,
  change: PriceChange,
  productIds: string[],
  area: Area,
): Promise<number | null> {
  const pricesByProductId = await getAreaPrices(services, productIds, area);
  const unchangedPrices = [...pricesByProductId].flatMap(
    ([productId, prices]) =>
      prices.filter(
        ({ store }) =>
          productId !== change.productId || store.id !== change.store.id,
      ),
  );
  const cheapest = findCheapestPrice(
    compact([change.previousPrice, ...unchangedPrices]),
    getBrasiliaDate(services.clock.getTime()),
  );
  return cheapest?.unitPriceCents ?? null;
}

/**
 * Returns a function that gives the price that `change` must be below for an `anyDrop` alert: the area's
 * previous lowest price of `product`, or of all its equivalents when the alert watches any brand.
 */
export function createDropLimitReader(
  services: FunctionServices,
  change: PriceChange,
  product: ProductSummary,
): (alert: Alert, area: Area) => Promise<number | null> {
  // Most users of a city have the same area: its centre and the default radius.
  const cacheOptions = { getCacheKey: JSON.stringify };
  const getProductLowestCents = memoize(
    (area: Area) =>
      readPreviousLowestCents(services, change, [change.productId], area),
    cacheOptions,
  );
  const getAnyBrandLowestCents = memoize(async (area: Area) => {
    const { kind } = product;
    const equivalents = kind
      ? await listEquivalentProducts(services, { ...product, kind })
      : [];
    const productIds = equivalents
      .slice(0, MAX_EQUIVALENT_COUNT)
      .map(({ id }) => id);
    return readPreviousLowestCents(services, change, productIds, area);
  }, cacheOptions);

  return async function readDropLimitCents(alert, area) {
    const productLowestCents = await getProductLowestCents(area);
    if (alert.productIds.includes(change.productId)) return productLowestCents;
    // A price that is no drop for its own product is none for the equivalents, which cost more reads.
    if (
      productLowestCents !== null &&
      productLowestCents <= change.unitPriceCents
    )
      return productLowestCents;
    return getAnyBrandLowestCents(area);
  };
}
