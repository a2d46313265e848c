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
import { MIN_REFERENCE_PRODUCT_COUNT } from "./term-statistics";

const MAX_MATCH_COUNT = 3;

/** No probability reaches this threshold. */
const UNREACHABLE_PROBABILITY = 1.1;

/** The probability from which a match is automatic. On the fitted rows, about a quarter of the matches just below are wrong. */
const MIN_AUTOMATIC_PROBABILITIES: Record<Difference, number> = {
  none: 0.75,
  unconfirmedSize: 0.8,
  omittedWord: 0.8,
  contradiction: UNREACHABLE_PROBABILITY,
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

/** In a small catalogue every word is rare and most siblings are absent, so nothing makes up for an omitted word. */
function getThreshold(index: CatalogIndex, difference: Difference): number {
  const isSmallCatalog = index.positionCount < MIN_REFERENCE_PRODUCT_COUNT;
  return isSmallCatalog && difference === "omittedWord"
    ? UNREACHABLE_PROBABILITY
    : MIN_AUTOMATIC_PROBABILITIES[difference];
}

function computeConfidence(
  index: CatalogIndex,
  comparison: Comparison,
  probability: number,
): number {
  if (isUnrelatedProduct(comparison))
    return probability * UNRELATED_PRODUCT_FACTOR;
  const threshold = getThreshold(index, classifyDifference(comparison));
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
      confidence: computeConfidence(index, comparison, odds / totalOdds),
      isSame: isSameDescription(comparison),
      isPlausible: isPlausibleCandidate(comparison),
      isLikely: odds > totalOdds / 2 && !hasOtherBrand(comparison),
    }));
}
