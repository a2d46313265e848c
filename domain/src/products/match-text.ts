import { sortBy, sumBy } from "es-toolkit";

import { MIN_MATCH_CONFIDENCE } from "./product";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import type { Comparison } from "./compare-profiles";
import {
  computeOdds,
  type Evidence,
  EVIDENCE_WEIGHTS,
} from "./evidence-weights";
import { type Candidate, findCandidates } from "./find-candidates";
import { measureEvidence } from "./match-evidence";
import type { SaleUnit } from "./product";
import {
  isCompleteMatch,
  isPlausibleCandidate,
  isSameDescription,
  isUnrelatedProduct,
  hasIdentityConflict,
} from "./product-identity";

const MAX_MATCH_COUNT = 3;

/** Keeps a product that differs in size, kind, variant or brand below the threshold. */
const OTHER_PRODUCT_FACTOR = MIN_MATCH_CONFIDENCE * 0.9;

/** Short names such as "Cenoura" carry little evidence even when every word agrees. */
const SAME_DESCRIPTION_CONFIDENCE = 0.8;

/** The weights were fitted against odds of 1, before `hasIdentityConflict` removes many wrong matches. */
const NEW_PRODUCT_ODDS = 0.5;

/** A match with an unexplained word or size needs a share of 0.8: between 0.6 and 0.8, a quarter of them were wrong. */
const INCOMPLETE_MATCH_EXPONENT =
  Math.log(MIN_MATCH_CONFIDENCE) / Math.log(0.8);

/** Keeps an unrelated product below the confidence at which candidates are offered. */
const UNRELATED_PRODUCT_FACTOR = 0.04;

export type TextMatch = {
  product: CatalogProduct;
  confidence: number;
  /** False when the line shows another brand, size, kind or variant, or too little to tell. */
  isPlausible: boolean;
  isLikely: boolean;
};

/** `share` is the candidate's part of all odds. */
function computeConfidence(comparison: Comparison, share: number): number {
  if (isUnrelatedProduct(comparison)) return share * UNRELATED_PRODUCT_FACTOR;
  if (hasIdentityConflict(comparison)) return share * OTHER_PRODUCT_FACTOR;
  return isCompleteMatch(comparison)
    ? share
    : share ** INCOMPLETE_MATCH_EXPONENT;
}

/** Returns the likeliest of one line's candidates first, each with the confidence that it is the line's product. */
export function rankCandidates(
  shortlist: Candidate[],
  weights: Evidence,
): TextMatch[] {
  const candidates = shortlist.map((candidate) => ({
    ...candidate,
    odds: computeOdds(measureEvidence(candidate.comparison), weights),
    isSame: isSameDescription(candidate.comparison),
  }));
  const candidateOdds = sumBy(candidates, ({ odds }) => odds);
  const totalOdds = NEW_PRODUCT_ODDS + candidateOdds;
  const sameCount = candidates.filter(({ isSame }) => isSame).length;
  return sortBy(candidates, [
    ({ isSame }) => Number(!isSame),
    ({ odds }) => -odds,
  ])
    .slice(0, MAX_MATCH_COUNT)
    .map(({ product, comparison, odds, isSame }) => {
      const confidence = computeConfidence(comparison, odds / totalOdds);
      const isOnlySame = isSame && sameCount === 1 && odds > candidateOdds / 2;
      const minConfidence = isOnlySame ? SAME_DESCRIPTION_CONFIDENCE : 0;
      return {
        product,
        confidence: Math.max(confidence, minConfidence),
        isPlausible: isSame || isPlausibleCandidate(comparison),
        isLikely: odds > totalOdds / 2,
      };
    });
}

/** Returns the products that a printed description may name, likeliest first. */
export function matchText(
  index: CatalogIndex,
  rawText: string,
  unit: SaleUnit,
): TextMatch[] {
  return rankCandidates(findCandidates(index, rawText, unit), EVIDENCE_WEIGHTS);
}
