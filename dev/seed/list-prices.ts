import { addLocalDays } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import { sortBy } from "es-toolkit";

import type { ImportedPrice } from "./import-prices";
import { getDayIndex, getFraction, getPriceCents } from "./price-model";
import type { SeedProduct } from "./products";
import type { SeedStore } from "./stores";

export const HISTORY_DAY_COUNT = 365;
/** Within these days every store reports prices. Before them, one store stands for the city. */
const RECENT_DAY_COUNT = 12;
/** The first products of the list are sold nearly everywhere, and have a price on most days of the year. */
const STAPLE_COUNT = 12;
const STAPLE_INTERVAL_DAYS = 3;
const CURRENT_INTERVAL_DAYS = 7;
const STALE_INTERVAL_DAYS = 16;
const HISTORY_INTERVAL_DAYS = 14;

type WithId<Value> = Value & { id: string };

export type SeedCatalog = {
  stores: WithId<SeedStore>[];
  products: WithId<SeedProduct>[];
};

/** Whether a series that repeats every `intervalDays`, at an offset that depends on `key`, includes the day. */
function isDue(dayIndex: number, intervalDays: number, key: string): boolean {
  const offset = Math.floor(getFraction("offset", key) * intervalDays);
  return (dayIndex + offset) % intervalDays === 0;
}

function isReportedRecently(
  pairKey: string,
  isStaple: boolean,
  dayIndex: number,
  priceRank: number,
): boolean {
  const rank = getFraction("assortment", pairKey);
  const currentShare = isStaple ? 0.85 : 0.35;
  if (rank < currentShare)
    // Stores take turns in price order, so that a staple's daily median does not zigzag.
    return isStaple
      ? (dayIndex + priceRank) % STAPLE_INTERVAL_DAYS === 0
      : isDue(dayIndex, CURRENT_INTERVAL_DAYS, pairKey);
  return (
    rank < currentShare + 0.12 && isDue(dayIndex, STALE_INTERVAL_DAYS, pairKey)
  );
}

function hasHistoryPoint(
  product: SeedProduct,
  isStaple: boolean,
  dayIndex: number,
): boolean {
  return isStaple
    ? getFraction("gap", product.code, dayIndex) < 0.9
    : isDue(dayIndex, HISTORY_INTERVAL_DAYS, product.code);
}

/** Yields the prices of the `dayCount` days that end with `today`. */
export function* listPrices(
  { stores, products }: SeedCatalog,
  today: LocalDate,
  dayCount: number,
): Generator<ImportedPrice> {
  const historyStore = stores.find(({ priceFactor }) => priceFactor === 1);
  const storesByPrice = sortBy(stores, ["priceFactor"]);
  for (let age = 0; age < dayCount; age += 1) {
    const observedAt = addLocalDays(today, -age);
    const dayIndex = getDayIndex(observedAt);
    for (const [productIndex, product] of products.entries()) {
      const isStaple = productIndex < STAPLE_COUNT;
      const reportingStores = storesByPrice.filter((store, priceRank) =>
        age < RECENT_DAY_COUNT
          ? isReportedRecently(
              product.code + store.taxId,
              isStaple,
              dayIndex,
              priceRank,
            )
          : store === historyStore &&
            hasHistoryPoint(product, isStaple, dayIndex),
      );
      for (const store of reportingStores)
        yield {
          productId: product.id,
          storeId: store.id,
          unitPriceCents: getPriceCents(product, store, dayIndex),
          observedAt,
        };
    }
  }
}
