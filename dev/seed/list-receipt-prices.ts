import { addLocalDays } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import { range, sortBy } from "es-toolkit";

import type { ImportedPrice } from "./import-prices";
import type { SeedCatalog } from "./list-prices";
import { getDayIndex, getHashFraction, getPriceCents } from "./price-model";

const WEEK_DAY_COUNT = 7;
const WEEKLY_RECEIPT_COUNT = 10;
const RECEIPT_LINE_COUNT = 20;
const RECEIPT_DAY_COUNT = 56;
const STORE_RANK_OFFSET = 2;
const PRODUCT_RANK_OFFSET = 10;

/** Samples without replacement. The weight of the value at `index` is 1 / (index + rankOffset). */
function sampleByPopularity<Value>(
  values: Value[],
  count: number,
  rankOffset: number,
  key: string,
): Value[] {
  const entries = values.map((value, index) => ({
    value,
    sortKey: -Math.log(1 - getHashFraction(key, index)) * (index + rankOffset),
  }));
  return sortBy(entries, ["sortKey"])
    .slice(0, count)
    .map(({ value }) => value);
}

function countReceiptsBefore(dayIndex: number): number {
  return Math.floor((dayIndex * WEEKLY_RECEIPT_COUNT) / WEEK_DAY_COUNT);
}

/** Yields the lines of a few shoppers' receipts, for up to eight weeks of the `dayCount` days that end with `today`. */
export function* listReceiptPrices(
  { stores, products }: SeedCatalog,
  today: LocalDate,
  dayCount: number,
): Generator<ImportedPrice> {
  for (const age of range(Math.min(dayCount, RECEIPT_DAY_COUNT))) {
    const observedAt = addLocalDays(today, -age);
    const dayIndex = getDayIndex(observedAt);
    for (const receiptIndex of range(
      countReceiptsBefore(dayIndex),
      countReceiptsBefore(dayIndex + 1),
    )) {
      const [store] = sampleByPopularity(
        stores,
        1,
        STORE_RANK_OFFSET,
        `store ${receiptIndex}`,
      );
      if (!store) return;
      for (const product of sampleByPopularity(
        products,
        RECEIPT_LINE_COUNT,
        PRODUCT_RANK_OFFSET,
        `lines ${receiptIndex}`,
      ))
        yield {
          productId: product.id,
          storeId: store.id,
          unitPriceCents: getPriceCents(product, store, dayIndex),
          observedAt,
        };
    }
  }
}
