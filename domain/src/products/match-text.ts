import { sortBy, sumBy } from "es-toolkit";

import { CONFIDENCE_THRESHOLD } from "../reading/receipt-reading";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { findCandidates } from "./find-candidates";
import { getOdds, measureEvidence } from "./match-evidence";
import type { SaleUnit } from "./product";
import { isSameDescription, showsAnotherProduct } from "./product-identity";

const MAX_MATCH_COUNT = 3;

/** Keeps a product that differs in size, kind, variant or brand below the threshold. */
const OTHER_PRODUCT_FACTOR = CONFIDENCE_THRESHOLD * 0.9;

/** Short names such as "Cenoura" carry little evidence even when every word agrees. */
const SAME_DESCRIPTION_CONFIDENCE = 0.8;

/** The weights were fitted against odds of 1, before `showsAnotherProduct` removes many wrong matches. */
const NEW_PRODUCT_ODDS = 0.5;

export type TextMatch = { product: CatalogProduct; confidence: number };

/** Returns the products that a printed description may name, best first. */
export function matchText(
  index: CatalogIndex,
  rawText: string,
  unit: SaleUnit,
): TextMatch[] {
  const candidates = findCandidates(index, rawText, unit).map(
    ({ product, comparison }) => ({
      product,
      odds: getOdds(measureEvidence(comparison)),
      isOtherProduct: showsAnotherProduct(comparison),
      isSame: isSameDescription(comparison),
    }),
  );
  const totalOdds = NEW_PRODUCT_ODDS + sumBy(candidates, ({ odds }) => odds);
  const sameCount = candidates.filter(({ isSame }) => isSame).length;
  return sortBy(candidates, [
    ({ isSame }) => Number(!isSame),
    ({ odds }) => -odds,
  ])
    .slice(0, MAX_MATCH_COUNT)
    .map(({ product, odds, isOtherProduct, isSame }) => {
      const probability = odds / totalOdds;
      if (isSame && sameCount === 1)
        return {
          product,
          confidence: Math.max(probability, SAME_DESCRIPTION_CONFIDENCE),
        };
      return {
        product,
        confidence: isOtherProduct
          ? probability * OTHER_PRODUCT_FACTOR
          : probability,
      };
    });
}
