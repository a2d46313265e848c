import { addLocalDays } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import { sortBy } from "es-toolkit";

import type { ImportedPrice } from "./import-prices";
import { getDayIndex, getHashFraction, getPriceCents } from "./price-model";
import type { SeedProduct } from "./products";
import type { SeedStore } from "./stores";

export const HISTORY_DAY_COUNT = 365;
/** Within these days every store reports prices. Before them, only one store does. */
const RECENT_DAY_COUNT = 12;
/** The first products of the list are sold nearly everywhere, and have a price on most days of the year. */
const STAPLE_COUNT = 12;
const STAPLE_INTERVAL_DAYS = 3;
const CURRENT_INTERVAL_DAYS = 7;
const STALE_INTERVAL_DAYS = 16;
const HISTORY_INTERVAL_DAYS = 14;
const STAPLE_HISTORY_DAY_SHARE = 0.9;
/** The share of stores that have a current price of a product, and the share that have an older one. */
const STORE_SHARES = { currentStaple: 0.85, currentOther: 0.35, stale: 0.12 };

type WithId<Value> = Value & { id: string };

export type SeedCatalog = {
  stores: WithId<SeedStore>[];
  products: WithId<SeedProduct>[];
};

/** Whether a series that repeats every `intervalDays`, at an offset that depends on `key`, includes the day. */
function isScheduledDay(
  dayIndex: number,
  intervalDays: number,
  key: string,
): boolean {
  const offset = Math.floor(getHashFraction("offset", key) * intervalDays);
  return (dayIndex + offset) % intervalDays === 0;
}

function isReportedRecently(
  pairKey: string,
  isStaple: boolean,
  dayIndex: number,
  priceRank: number,
): boolean {
  const fraction = getHashFraction("assortment", pairKey);
  const currentShare = isStaple
    ? STORE_SHARES.currentStaple
    : STORE_SHARES.currentOther;
  if (fraction < currentShare)
    // Stores report round-robin in price order, which keeps a staple's daily median stable.
    return isStaple
      ? (dayIndex + priceRank) % STAPLE_INTERVAL_DAYS === 0
      : isScheduledDay(dayIndex, CURRENT_INTERVAL_DAYS, pairKey);
  return (
    fraction < currentShare + STORE_SHARES.stale &&
    isScheduledDay(dayIndex, STALE_INTERVAL_DAYS, pairKey)
  );
}

function hasHistoryPoint(
  product: SeedProduct,
  isStaple: boolean,
  dayIndex: number,
): boolean {
  return isStaple
    ? getHashFraction("gap", product.code, dayIndex) < STAPLE_HISTORY_DAY_SHARE
    : isScheduledDay(dayIndex, HISTORY_INTERVAL_DAYS, product.code);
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
