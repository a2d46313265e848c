import { groupBy, maxBy, sortBy } from "es-toolkit";

import type { LocalDate } from "../primitives";
import { findBaseKind, formatKind } from "../products/describe-product";
import { areSizesEqual } from "../products/pack-size";
import { parseDescription } from "../products/parse-description";
import { getTotalSize } from "../products/printed-size";
import type { PackSize } from "../products/product";
import { getMeasurePrice, getMeasureUnit } from "./measure-price";
import { getCurrentPriceCents } from "./offer";
import type { ProductOffer } from "./operations";

const MAX_VARIANT_COUNT = 8;
export const MAX_VARIANT_OFFER_COUNT = 5;

export type KindQuery = { kind: string; size: PackSize | null };

/** Returns what a search asks for when it names only a kind, with its variants or size: no brand and no other word. */
export function parseKindQuery(query: string): KindQuery | null {
  const description = parseDescription(query);
  const roles = description.words.map(({ role }) => role);
  const baseKind = findBaseKind(query);
  if (!baseKind || roles.includes("brand") || roles.includes("unknown"))
    return null;
  // Without a written variant, `formatKind` would narrow "arroz" to its default.
  const kind = roles.includes("variant") ? formatKind(description) : null;
  return {
    kind: kind ?? baseKind.label,
    size: description.size && getTotalSize(description.size),
  };
}

function getMeasureCents({ product, bestPrice }: ProductOffer): number {
  const price = bestPrice && getMeasurePrice(product, bestPrice.unitPriceCents);
  return price?.cents ?? Infinity;
}

/** Keeps the offers that can be compared: those of `size` if any has it, and those of the most common measure. */
function listComparableOffers(
  offers: ProductOffer[],
  size: PackSize | null,
): ProductOffer[] {
  const priced = offers.filter((offer) => getMeasureCents(offer) < Infinity);
  const sized = priced.filter(
    ({ product }) => size && areSizesEqual(product.size, size),
  );
  const offersByUnit = groupBy(
    sized.length > 0 ? sized : priced,
    ({ product }) => getMeasureUnit(product) ?? "un",
  );
  return maxBy(Object.values(offersByUnit), ({ length }) => length) ?? [];
}

/**
 * Returns the cheapest offers of each common variant, by price per kilogram, litre or piece.
 * Current prices come before stale ones.
 */
export function rankKindOffers(
  offers: ProductOffer[],
  size: PackSize | null,
  today: LocalDate,
): ProductOffer[] {
  const ranking = sortBy(listComparableOffers(offers, size), [
    (offer) => Number(getCurrentPriceCents(offer, today) === null),
    getMeasureCents,
  ]);
  const variants = Object.values(
    groupBy(ranking, ({ product }) => product.kind ?? ""),
  );
  const listedOffers = new Set([
    ...ranking.slice(0, MAX_VARIANT_OFFER_COUNT),
    ...sortBy(variants, [({ length }) => -length])
      .slice(0, MAX_VARIANT_COUNT)
      .flatMap((variant) => variant.slice(0, MAX_VARIANT_OFFER_COUNT)),
  ]);
  return ranking.filter((offer) => listedOffers.has(offer));
}
