import { sortBy, sumBy } from "es-toolkit";

import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import type { Comparison } from "./compare-profiles";
import { computeOdds } from "./evidence-weights";
import { findCandidates } from "./find-candidates";
import { measureEvidence } from "./match-evidence";
import { MIN_MATCH_CONFIDENCE, type SaleUnit } from "./product";
import {
  classifyDifference,
  type Difference,
  hasOtherBrand,
  isPlausibleCandidate,
  isSameDescription,
  isUnrelatedProduct,
} from "./product-identity";

const MAX_MATCH_COUNT = 3;

/**
 * The probability from which a match is automatic, which a contradiction never reaches. On the fitted rows, about a
 * quarter of the matches just below each threshold are wrong.
 */
const MIN_AUTOMATIC_PROBABILITIES: Record<Difference, number> = {
  none: 0.73,
  omission: 0.87,
  contradiction: 1.1,
};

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
  const threshold = MIN_AUTOMATIC_PROBABILITIES[classifyDifference(comparison)];
  return probability >= threshold
    ? probability
    : (probability / threshold) * MIN_MATCH_CONFIDENCE;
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
