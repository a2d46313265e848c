import type { Alert } from "@notinha/domain/alerts/alert";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import {
  type DatedPrice,
  findCheapestPrice,
  isCurrentPrice,
} from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";
import { compact, memoize, partition } from "es-toolkit";

import { listData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getAreaPrices } from "../prices/area-prices";
import { RECENT_OBSERVATION_COUNT } from "../prices/derive-index";
import type { PriceChange } from "../prices/price-change";
import { type Pair, queryVisibleObservations } from "../prices/queries";
import { listEquivalentProducts } from "../products/search-catalog";

/** Bounds the price reads for one any-brand item. */
const MAX_EQUIVALENT_COUNT = 400;

export type DropLimitReader = (
  alert: Alert,
  area: Area,
) => Promise<number | null>;

/** Returns the pair's latest unedited price among those that were published before `change`. */
async function findEarlierPrice(
  { firestore }: FunctionServices,
  pair: Pair,
  change: PriceChange,
): Promise<DatedPrice | null> {
  const { docs } = await queryVisibleObservations(firestore, pair)
    .limit(RECENT_OBSERVATION_COUNT)
    .get();
  const earlierPrice = listData(docs).find(
    ({ id, publishedAt, edited }) =>
      !edited &&
      (publishedAt === change.publishedAt
        ? id < change.id
        : publishedAt < change.publishedAt),
  );
  return earlierPrice ?? null;
}

/**
 * The index already holds `change`, so its entry is replaced with the price that the store had before. So is
 * an equal price that was published after it: otherwise two simultaneous drops would each hide the other.
 */
async function readPreviousLowestCents(
  services: FunctionServices,
  change: PriceChange,
  productIds: string[],
  area: Area,
): Promise<number | null> {
  const today = getBrasiliaDate(services.clock.getTime());
  const pricesByProductId = await getAreaPrices(services, productIds, area);
  const otherPrices = [...pricesByProductId]
    .flatMap(([productId, prices]) =>
      prices.map((price) => ({ ...price, productId, storeId: price.store.id })),
    )
    .filter(
      (price) =>
        !price.isEdited &&
        isCurrentPrice(price, today) &&
        (price.productId !== change.productId ||
          price.storeId !== change.storeId),
    );
  const [equalPrices, differentPrices] = partition(
    otherPrices,
    ({ unitPriceCents }) => unitPriceCents === change.unitPriceCents,
  );
  let lowest = findCheapestPrice(
    compact([change.previousPrice, ...differentPrices]),
    today,
  );
  for (const pair of equalPrices) {
    if (lowest && lowest.unitPriceCents <= change.unitPriceCents) break;
    const earlierPrice = await findEarlierPrice(services, pair, change);
    lowest = findCheapestPrice(compact([lowest, earlierPrice]), today);
  }
  return lowest?.unitPriceCents ?? null;
}

/**
 * Returns a function that gives the price that `change` must be below for an `anyDrop` alert: the area's
 * previous lowest price of `product`, or of all its equivalents when the alert watches any brand.
 */
export function createDropLimitReader(
  services: FunctionServices,
  change: PriceChange,
  product: ProductSummary,
): DropLimitReader {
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
