import { sortBy } from "es-toolkit";

import type { LocalDate } from "../primitives";
import type { ProductOffer } from "./operations";
import { isCurrentPrice } from "./price";

/** Returns null for an offer whose price is stale or absent. */
export function getCurrentPriceCents(
  { bestPrice }: ProductOffer,
  today: LocalDate,
): number | null {
  return bestPrice && isCurrentPrice(bestPrice, today)
    ? bestPrice.unitPriceCents
    : null;
}

/** Returns the offers with a current price, then those with a stale one, then the rest. Ties keep their order. */
export function sortOffers(
  offers: ProductOffer[],
  today: LocalDate,
): ProductOffer[] {
  return sortBy(offers, [
    (offer) => Number(getCurrentPriceCents(offer, today) === null),
    ({ bestPrice }) => Number(bestPrice === null),
  ]);
}
