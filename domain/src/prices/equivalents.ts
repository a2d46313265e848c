import { sortBy } from "es-toolkit";

import type { LocalDate } from "../primitives";
import type { ProductSummary } from "../products/product";
import { getMeasurePrice, type MeasurePrice } from "../products/unit-price";
import type { ProductOffer } from "./operations";
import { isCurrentPrice } from "./price";

/** Returns what the product is compared by, or null when the content of its pack is unknown. */
export function getMeasureUnit(
  product: ProductSummary,
): MeasurePrice["unit"] | null {
  return getMeasurePrice(0, product)?.unit ?? null;
}

/** Returns Infinity without a current price per measure. */
function getCurrentMeasureCents(
  { product, bestPrice }: ProductOffer,
  today: LocalDate,
): number {
  if (!bestPrice || !isCurrentPrice(bestPrice, today)) return Infinity;
  return getMeasurePrice(bestPrice.unitPriceCents, product)?.cents ?? Infinity;
}

/**
 * Returns the offers that cost less per kilogram, litre or piece than `ownOffer`, cheapest first.
 * When `ownOffer` has no current price, every comparable offer qualifies.
 */
export function listCheaperOffers(
  ownOffer: ProductOffer,
  offers: ProductOffer[],
  today: LocalDate,
): ProductOffer[] {
  const unit = getMeasureUnit(ownOffer.product);
  const ownCents = getCurrentMeasureCents(ownOffer, today);
  const cheaperOffers = offers.filter(
    (offer) =>
      getMeasureUnit(offer.product) === unit &&
      getCurrentMeasureCents(offer, today) < ownCents,
  );
  return sortBy(cheaperOffers, [
    (offer) => getCurrentMeasureCents(offer, today),
  ]);
}
