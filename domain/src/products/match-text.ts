import { sortBy, sum, sumBy } from "es-toolkit";

import { CONFIDENCE_THRESHOLD } from "../reading/receipt-reading";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import type { Evidence } from "./compare-profiles";
import { findCandidates } from "./find-candidates";
import type { SaleUnit } from "./product";

const MAX_CANDIDATE_COUNT = 3;
export type TextMatch = { product: CatalogProduct; confidence: number };
export const WEIGHTS: Partial<Record<keyof Evidence, number>> = {
  lineCoverage: 6,
  productCoverage: 4,
  isSizeEqual: 2,
  isSizeDifferent: -2,
  hasBrandConflict: -3,
  hasVariantConflict: -3,
};
const NEW_PRODUCT_SCORE = 8;

function scoreEvidence(evidence: Evidence): number {
  return sum(
    Object.entries(WEIGHTS).map(
      ([name, weight]) => weight * evidence[name as keyof Evidence],
    ),
  );
}

export function isDifferentProduct(evidence: Evidence): boolean {
  return (
    evidence.isSizeNear +
      evidence.isSizeDifferent +
      evidence.isPackDifferent +
      evidence.hasVariantConflict +
      evidence.hasDietConflict +
      evidence.hasBrandConflict +
      evidence.hasKindConflict >
    0
  );
}

/** Returns the products that a printed description may name, best first. */
export function matchText(
  index: CatalogIndex,
  rawText: string,
  unit: SaleUnit,
): TextMatch[] {
  const candidates = findCandidates(index, rawText, unit).map((candidate) => ({
    ...candidate,
    odds: Math.exp(scoreEvidence(candidate.evidence) - NEW_PRODUCT_SCORE),
  }));
  const totalOdds = 1 + sumBy(candidates, ({ odds }) => odds);
  return sortBy(candidates, [({ odds }) => -odds])
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ product, evidence, odds }) => ({
      product,
      confidence:
        (odds / totalOdds) *
        (isDifferentProduct(evidence) ? CONFIDENCE_THRESHOLD * 0.9 : 1),
    }));
}
