import { meanBy, memoize } from "es-toolkit";
import { z } from "zod";

import { addLocalDays } from "../calendar";
import {
  centsSchema,
  type LocalDate,
  localDateSchema,
  priceCentsSchema,
} from "../primitives";
import { storeSummarySchema } from "../stores/store";

/** A price is current through this many days after its purchase date. */
export const CURRENT_PRICE_DAY_COUNT = 7;

/** The public fields of an observation. `discountCents` is shown beside the price and never ranked. */
export const priceSchema = z.object({
  unitPriceCents: priceCentsSchema,
  discountCents: centsSchema,
  observedAt: localDateSchema,
});
export type Price = z.infer<typeof priceSchema>;

/** A price as the index holds it. `isEdited` stays on the server. */
export type IndexedPrice = Price & { isEdited: boolean };

/** The latest visible price of a product at `store`. */
export const areaPriceSchema = priceSchema.extend({
  store: storeSummarySchema,
});
export type AreaPrice = z.infer<typeof areaPriceSchema>;

export type DatedPrice = Pick<Price, "unitPriceCents" | "observedAt">;

// Memoised because Map grades thousands of prices against the same date.
export const getOldestCurrentDate = memoize((today: LocalDate): LocalDate =>
  addLocalDays(today, -CURRENT_PRICE_DAY_COUNT),
);

export function isCurrentPrice(
  { observedAt }: Pick<Price, "observedAt">,
  today: LocalDate,
): boolean {
  return observedAt >= getOldestCurrentDate(today);
}

/** Returns the current prices, cheapest first, then the stale ones, newest first. Ties keep their order. */
export function sortPrices<Item extends DatedPrice>(
  prices: Item[],
  today: LocalDate,
): Item[] {
  const oldestCurrentDate = getOldestCurrentDate(today);
  const currentPrices = prices
    .filter(({ observedAt }) => observedAt >= oldestCurrentDate)
    .sort((first, second) => first.unitPriceCents - second.unitPriceCents);
  const stalePrices = prices
    .filter(({ observedAt }) => observedAt < oldestCurrentDate)
    .sort(
      (first, second) =>
        second.observedAt.localeCompare(first.observedAt) ||
        first.unitPriceCents - second.unitPriceCents,
    );
  return [...currentPrices, ...stalePrices];
}

/** Returns the lowest current price, or null when every price is stale. */
export function findCheapestPrice<Item extends DatedPrice>(
  prices: Item[],
  today: LocalDate,
): Item | null {
  const [firstPrice] = sortPrices(prices, today);
  return firstPrice && isCurrentPrice(firstPrice, today) ? firstPrice : null;
}

/** Returns how far `price` is below the mean of the current `prices`. */
export function getSavingCents(
  price: DatedPrice,
  prices: DatedPrice[],
  today: LocalDate,
): number {
  const currentPrices = prices.filter((other) => isCurrentPrice(other, today));
  return Math.round(
    meanBy(currentPrices, ({ unitPriceCents }) => unitPriceCents) -
      price.unitPriceCents,
  );
}
