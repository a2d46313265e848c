import { sortBy } from "es-toolkit";

import type { LocalDate } from "../primitives";
import { getMeasurePrice, getMeasureUnit } from "./measure-price";
import { getCurrentPriceCents } from "./offer";
import type { ProductOffer } from "./operations";

/** Returns Infinity without a current price per measure. */
function getCurrentMeasureCents(offer: ProductOffer, today: LocalDate): number {
  const unitPriceCents = getCurrentPriceCents(offer, today);
  if (unitPriceCents === null) return Infinity;
  return getMeasurePrice(offer.product, unitPriceCents)?.cents ?? Infinity;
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
