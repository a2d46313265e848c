import { memoize } from "es-toolkit";

import type { CatalogIndex } from "./catalog-index";
import { getPrintedTermSimilarity } from "./printed-term-similarity";

/** A small catalogue makes every term look common, so rarity is measured against at least this many products. */
export const MIN_REFERENCE_PRODUCT_COUNT = 3000;

/** A truncation to three letters, or anything closer. */
const MIN_SAME_WORD_SIMILARITY = 0.75;

/** Added to a term's product count, so that one product is weak evidence of a manufacturer. */
const SHARE_SMOOTHING = 0.5;

/** Returns the normalised inverse document frequency of a term: from near 0 for a term in most names to 1. */
export type GetRarity = (term: string) => number;

/** How the catalogue uses a term. */
export type TermStatistics = {
  getRarity: GetRarity;
  /** Returns, by company prefix, the share of the term's products that have that prefix. */
  getCompanyShares: (term: string) => Map<string, number>;
};

/** A term that no product has may be a truncation or a misspelling of several. */
function listSpellings(index: CatalogIndex, term: string): string[] {
  if (index.listPositions(term).length > 0) return [term];
  return index
    .listTermsWithInitial(term.charAt(0))
    .filter(
      (otherTerm) =>
        getPrintedTermSimilarity(term, otherTerm) >= MIN_SAME_WORD_SIMILARITY,
    );
}

function computeCompanyShares(
  index: CatalogIndex,
  term: string,
): Map<string, number> {
  const prefixes = listSpellings(index, term)
    .flatMap((spelling) => index.listPositions(spelling))
    .map((position) => index.getCompanyPrefixAt(position))
    .filter((prefix) => prefix !== null);
  const productShare = 1 / (prefixes.length + SHARE_SMOOTHING);
  const shares = new Map<string, number>();
  for (const prefix of prefixes)
    shares.set(prefix, (shares.get(prefix) ?? 0) + productShare);
  return shares;
}

/** The result caches what it reads, so it serves one line and must not outlive a change to `index`. */
export function createTermStatistics(index: CatalogIndex): TermStatistics {
  const logProductCount = Math.log(
    Math.max(index.positionCount, MIN_REFERENCE_PRODUCT_COUNT) + 1,
  );
  const getWordRarity = (word: string) =>
    1 - Math.log(index.listPositions(word).length || 1) / logProductCount;
  return {
    getRarity: memoize((term: string) =>
      Math.max(...term.split(" ").map(getWordRarity)),
    ),
    getCompanyShares: memoize((term: string) =>
      computeCompanyShares(index, term),
    ),
  };
}
