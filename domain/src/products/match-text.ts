import { sortBy, sumBy } from "es-toolkit";

import { CONFIDENCE_THRESHOLD } from "../reading/receipt-reading";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import type { Comparison } from "./compare-profiles";
import { findCandidates } from "./find-candidates";
import { getOdds, measureEvidence } from "./match-evidence";
import type { SaleUnit } from "./product";
import {
  isSameDescription,
  isUnrelatedProduct,
  showsAnotherProduct,
} from "./product-identity";

const MAX_MATCH_COUNT = 3;

/** Keeps a product that differs in size, kind, variant or brand below the threshold. */
const OTHER_PRODUCT_FACTOR = CONFIDENCE_THRESHOLD * 0.9;

/** Short names such as "Cenoura" carry little evidence even when every word agrees. */
const SAME_DESCRIPTION_CONFIDENCE = 0.8;

/** The weights were fitted against odds of 1, before `showsAnotherProduct` removes many wrong matches. */
const NEW_PRODUCT_ODDS = 0.5;

/** Keeps an unrelated product below the confidence at which candidates are offered. */
const UNRELATED_PRODUCT_FACTOR = 0.04;

type TextMatch = { product: CatalogProduct; confidence: number };

function getConfidenceFactor(comparison: Comparison): number {
  if (isUnrelatedProduct(comparison)) return UNRELATED_PRODUCT_FACTOR;
  return showsAnotherProduct(comparison) ? OTHER_PRODUCT_FACTOR : 1;
}

/** Returns the products that a printed description may name, likeliest first. */
export function matchText(
  index: CatalogIndex,
  rawText: string,
  unit: SaleUnit,
): TextMatch[] {
  const candidates = findCandidates(index, rawText, unit).map((candidate) => ({
    ...candidate,
    odds: getOdds(measureEvidence(candidate.comparison)),
    isSame: isSameDescription(candidate.comparison),
  }));
  const totalOdds = NEW_PRODUCT_ODDS + sumBy(candidates, ({ odds }) => odds);
  const sameCount = candidates.filter(({ isSame }) => isSame).length;
  return sortBy(candidates, [
    ({ isSame }) => Number(!isSame),
    ({ odds }) => -odds,
  ])
    .slice(0, MAX_MATCH_COUNT)
    .map(({ product, comparison, odds, isSame }) => {
      const confidence = (odds / totalOdds) * getConfidenceFactor(comparison);
      const minConfidence =
        isSame && sameCount === 1 ? SAME_DESCRIPTION_CONFIDENCE : 0;
      return { product, confidence: Math.max(confidence, minConfidence) };
    });
}
