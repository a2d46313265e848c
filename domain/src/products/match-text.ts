import { sortBy, sum, sumBy } from "es-toolkit";

import { CONFIDENCE_THRESHOLD } from "../reading/receipt-reading";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import {
  compareProfiles,
  type Evidence,
  type GetRarity,
} from "./compare-profiles";
import {
  createLineProfile,
  createProductProfile,
  type MatchProfile,
  type Term,
} from "./match-profile";
import { getTotalSize } from "./printed-size";
import { getPrintedTermSimilarity } from "./printed-term-similarity";
import type { SaleUnit } from "./product";
import { scorePositions, selectBest, type TermScores } from "./rank-positions";
import { areSizesEqual } from "./unit-price";

const SHORTLIST_SIZE = 40;
const MAX_CANDIDATE_COUNT = 3;

/** A small catalogue makes every term look rare, so rarity is measured against at least this many products. */
const MIN_REFERENCE_PRODUCT_COUNT = 3000;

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

function createRarityGetter(index: CatalogIndex): GetRarity {
  const logProductCount = Math.log(
    Math.max(index.positionCount, MIN_REFERENCE_PRODUCT_COUNT) + 1,
  );
  return (term) =>
    1 - Math.log(index.listPositions(term).length || 1) / logProductCount;
}

function scoreSimilarTerms(
  index: CatalogIndex,
  { text, printedText, role }: Term,
  getRarity: GetRarity,
): TermScores {
  const termScores: TermScores = new Map();
  const isMinor = role === "optional" || role === "container";
  const lineRarity = getRarity(text) * (isMinor ? 0.3 : 1);
  const similarTerms =
    role === "unknown"
      ? index.listTermsWithInitial(text.charAt(0))
      : [text, printedText];
  for (const term of similarTerms) {
    const similarity =
      role === "unknown" ? getPrintedTermSimilarity(text, term) : 1;
    if (similarity >= 0.5)
      termScores.set(term, similarity * Math.min(lineRarity, getRarity(term)));
  }
  return termScores;
}

export function listShortlist(
  index: CatalogIndex,
  line: MatchProfile,
  unit: SaleUnit,
  getRarity: GetRarity,
): CatalogProduct[] {
  const size = line.size && getTotalSize(line.size);
  const results = scorePositions(
    index,
    line.terms.map((term) => scoreSimilarTerms(index, term, getRarity)),
  );
  return selectBest(results, SHORTLIST_SIZE, ({ position, score }) => {
    const product = index.getProductAt(position);
    if (product?.unit !== unit) return -Infinity;
    return (
      score +
      (size && areSizesEqual(size, product.size) ? 0.3 : 0) -
      0.02 * index.getTermCountAt(position)
    );
  })
    .flatMap(({ position }) => index.getProductAt(position) ?? [])
    .filter((product) => product.unit === unit);
}
export { createRarityGetter };

function scoreEvidence(evidence: Evidence): number {
  return sum(
    Object.entries(WEIGHTS).map(
      ([name, weight]) => weight * evidence[name as keyof Evidence],
    ),
  );
}

function isDifferentProduct(evidence: Evidence): boolean {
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
  const line = createLineProfile(rawText);
  const getRarity = createRarityGetter(index);
  const candidates = listShortlist(index, line, unit, getRarity).map(
    (product) => {
      const evidence = compareProfiles(
        line,
        createProductProfile(product),
        getRarity,
      );
      return {
        product,
        evidence,
        odds: Math.exp(scoreEvidence(evidence) - NEW_PRODUCT_SCORE),
      };
    },
  );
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
