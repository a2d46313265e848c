import type { Alert } from "@notinha/domain/alerts/alert";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import { isKindIncluded } from "@notinha/domain/lists/item-kind";
import { getMeasurePrice } from "@notinha/domain/prices/measure-price";
import { type DatedPrice, isCurrentPrice } from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";
import { compact, memoize, partition } from "es-toolkit";

import { listData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getAreaPrices, loadAreaStores } from "../prices/area-prices";
import { RECENT_OBSERVATION_COUNT } from "../prices/derive-index";
import { type ProductPrices, readKindPrices } from "../prices/kind-prices";
import type { PriceChange } from "../prices/price-change";
import { type Pair, queryVisibleObservations } from "../prices/queries";

export type DropDetector = (alert: Alert, area: Area) => Promise<boolean>;

/** Produce that is sold by the piece has no size, and one piece replaces another. */
function getComparablePrice(
  product: ProductSummary,
  cents: number,
): ReturnType<typeof getMeasurePrice> {
  const piecePrice = { cents, unit: product.unit };
  return (
    getMeasurePrice(product, cents) ??
    (product.category === "produce" ? piecePrice : null)
  );
}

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
 * True when `products` had a comparable current price before `change`, and all were higher. The index already holds
 * `change`, so its entry counts as the price that the store had before. So does an equal price that was published
 * after it: otherwise two simultaneous drops would each hide the other.
 */
async function isBelowEarlierPrices(
  services: FunctionServices,
  change: PriceChange,
  changedProduct: ProductSummary,
  products: ProductPrices[],
): Promise<boolean> {
  const today = getBrasiliaDate(services.clock.getTime());
  const changed = getComparablePrice(changedProduct, change.unitPriceCents);

  /** Returns how much more `price` is than `change`, or null when it is absent, stale or in another measure. */
  function getExcessCents(
    product: ProductSummary,
    price: DatedPrice | null,
  ): number | null {
    if (!price || !isCurrentPrice(price, today)) return null;
    if (product.id === change.productId)
      return price.unitPriceCents - change.unitPriceCents;
    const other = getComparablePrice(product, price.unitPriceCents);
    return other && other.unit === changed?.unit
      ? other.cents - changed.cents
      : null;
  }

  const otherPrices = products.flatMap(({ product, prices }) =>
    prices
      .filter(({ isEdited }) => !isEdited)
      .filter(
        ({ store }) =>
          product.id !== change.productId || store.id !== change.storeId,
      )
      .map((price) => ({
        product,
        pair: { productId: product.id, storeId: price.store.id },
        excessCents: getExcessCents(product, price),
      })),
  );
  const [equalPrices, differentPrices] = partition(
    otherPrices,
    ({ excessCents }) => excessCents === 0,
  );
  const excesses = [
    getExcessCents(changedProduct, change.previousPrice),
    ...differentPrices.map(({ excessCents }) => excessCents),
  ];
  const isMatched = (): boolean =>
    excesses.some((cents) => cents !== null && cents <= 0);
  for (const { product, pair } of equalPrices) {
    if (isMatched()) break;
    const earlierPrice = await findEarlierPrice(services, pair, change);
    excesses.push(getExcessCents(product, earlierPrice));
  }
  return !isMatched() && compact(excesses).length > 0;
}

/**
 * Returns a function that tells whether `change` is a drop for an `anyDrop` alert: below the area's previous
 * lowest price of `product`, or, per kilogram, litre or piece, of a kind that the alert watches.
 */
export function createDropDetector(
  services: FunctionServices,
  change: PriceChange,
  product: ProductSummary,
): DropDetector {
  // Most users of a city have the same area: its centre and the default radius.
  const cacheOptions = { getCacheKey: JSON.stringify };
  const isProductDrop = memoize(async (area: Area) => {
    const pricesByProductId = await getAreaPrices(services, [product.id], area);
    const prices = pricesByProductId.get(product.id) ?? [];
    return isBelowEarlierPrices(services, change, product, [
      { product, prices },
    ]);
  }, cacheOptions);
  const isKindDrop = memoize(async ([kind, area]: [string, Area]) => {
    const areaStores = await loadAreaStores(services, area);
    const productsByKind = await readKindPrices(services, areaStores, [kind]);
    const products = productsByKind.get(kind) ?? [];
    return isBelowEarlierPrices(services, change, product, products);
  }, cacheOptions);

  return async function isDrop({ productIds, kinds }, area) {
    if (productIds.includes(product.id)) return isProductDrop(area);
    if (!getComparablePrice(product, change.unitPriceCents)) return false;
    for (const kind of kinds)
      if (
        isKindIncluded(kind, product.kind) &&
        (await isKindDrop([kind, area]))
      )
        return true;
    return false;
  };
}
