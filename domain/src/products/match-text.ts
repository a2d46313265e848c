import { sortBy, sumBy } from "es-toolkit";

import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import type { Comparison } from "./compare-profiles";
import { computeOdds } from "./evidence-weights";
import { findCandidates } from "./find-candidates";
import { measureEvidence } from "./match-evidence";
import { MIN_MATCH_CONFIDENCE, type SaleUnit } from "./product";
import {
  hasIdentityConflict,
  hasOtherBrand,
  isPlausibleCandidate,
  isSameDescription,
  isUnrelatedProduct,
} from "./product-identity";

const MAX_MATCH_COUNT = 3;

/** Keeps a product that differs in size, kind, variant or brand below the threshold. */
const OTHER_PRODUCT_FACTOR = MIN_MATCH_CONFIDENCE * 0.9;

/** The probability from which a match is automatic. Cross-validated, a quarter of the matches between 0.6 and this were wrong. */
const MIN_AUTOMATIC_PROBABILITY = 0.75;

/** Maps `MIN_AUTOMATIC_PROBABILITY` to `MIN_MATCH_CONFIDENCE`. */
const CONFIDENCE_EXPONENT =
  Math.log(MIN_MATCH_CONFIDENCE) / Math.log(MIN_AUTOMATIC_PROBABILITY);

/** Keeps an unrelated product below the confidence at which candidates are offered. */
const UNRELATED_PRODUCT_FACTOR = 0.04;

export type TextMatch = {
  product: CatalogProduct;
  confidence: number;
  /** True when the two differ only in spelling, order and optional words. */
  isSame: boolean;
  /** False when the line shows another brand, size, kind or variant, or too little to tell. */
  isPlausible: boolean;
  /** True when the line names the brand, and the product is likelier than all others and a new one together. */
  isLikely: boolean;
};

function computeConfidence(
  comparison: Comparison,
  probability: number,
): number {
  if (isUnrelatedProduct(comparison))
    return probability * UNRELATED_PRODUCT_FACTOR;
  if (hasIdentityConflict(comparison))
    return probability * OTHER_PRODUCT_FACTOR;
  return probability ** CONFIDENCE_EXPONENT;
}

/** Returns the products that a printed description may name, likeliest first, each with the confidence that it does. */
export function matchText(
  index: CatalogIndex,
  rawText: string,
  unit: SaleUnit,
): TextMatch[] {
  const candidates = findCandidates(index, rawText, unit).map((candidate) => ({
    ...candidate,
    odds: computeOdds(measureEvidence(candidate.comparison)),
  }));
  // The odds are against a product that the catalogue lacks.
  const totalOdds = 1 + sumBy(candidates, ({ odds }) => odds);
  return sortBy(candidates, [({ odds }) => -odds])
    .slice(0, MAX_MATCH_COUNT)
    .map(({ product, comparison, odds }) => ({
      product,
      confidence: computeConfidence(comparison, odds / totalOdds),
      isSame: isSameDescription(comparison),
      isPlausible: isPlausibleCandidate(comparison),
      isLikely: odds > totalOdds / 2 && !hasOtherBrand(comparison),
    }));
}
