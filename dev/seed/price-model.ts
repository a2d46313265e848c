import { createHash } from "node:crypto";

import { countDaysBetween } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";

import type { SeedProduct } from "./products";
import type { SeedStore } from "./stores";

const EPOCH_DATE = "2020-01-01";
const SEASON_DAY_COUNT = 170;
const WEEK_DAY_COUNT = 7;
const PROMOTION_PROBABILITY = 0.08;
const PROMOTION_FACTOR = 0.86;

/** A deterministic number in [0, 1), so that a later run continues the series of the first. */
export function getHashFraction(...keys: (string | number)[]): number {
  return (
    createHash("md5").update(keys.join()).digest().readUInt32BE() / 2 ** 32
  );
}

export function getDayIndex(date: LocalDate): number {
  return countDaysBetween(EPOCH_DATE, date);
}

/** Combines a seasonal swing, the chain's level, the store's own margin and weekly promotions. Prices end in 9. */
export function getPriceCents(
  product: SeedProduct,
  store: SeedStore,
  dayIndex: number,
): number {
  const phase = dayIndex / SEASON_DAY_COUNT + getHashFraction(product.code);
  const seasonalFactor =
    1 + (product.unit === "kg" ? 0.14 : 0.07) * Math.sin(2 * Math.PI * phase);
  const marginFactor = 0.96 + 0.08 * getHashFraction(product.code, store.taxId);
  const weekIndex = Math.floor(dayIndex / WEEK_DAY_COUNT);
  const isOnPromotion =
    getHashFraction(product.code, store.taxId, weekIndex) <
    PROMOTION_PROBABILITY;
  const cents =
    product.typicalPriceCents *
    seasonalFactor *
    store.priceFactor *
    marginFactor *
    (isOnPromotion ? PROMOTION_FACTOR : 1);
  return Math.round(cents / 10) * 10 - 1;
}
