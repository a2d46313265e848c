import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { compareProfiles, type Comparison } from "./compare-profiles";
import {
  createLineProfile,
  createProductProfile,
  type MatchProfile,
  type Term,
} from "./match-profile";
import { areSizesEqual } from "./pack-size";
import { getTotalSize } from "./printed-size";
import {
  getPrintedTermSimilarity,
  MIN_MATCHED_SIMILARITY,
} from "./printed-term-similarity";
import type { SaleUnit } from "./product";
import { scoreProducts, selectBest, type TermScores } from "./score-products";
import { createTermStatistics, type GetRarity } from "./term-statistics";

/** Most of the time is spent per candidate, and 40 contained the right product no more often. */
const SHORTLIST_SIZE = 30;
const MINOR_TERM_WEIGHT = 0.3;
const EQUAL_SIZE_BONUS = 0.3;
const EXTRA_TERM_PENALTY = 0.03;

type Candidate = { product: CatalogProduct; comparison: Comparison };

/** A word that the vocabulary knows is looked up; any other may be a truncation or a misreading of many. */
function scoreSimilarTerms(
  index: CatalogIndex,
  { text, printedText, role }: Term,
  getRarity: GetRarity,
): TermScores {
  const weight =
    role === "optional" || role === "container" ? MINOR_TERM_WEIGHT : 1;
  const maxRarity = getRarity(text);
  const isKnown = role !== "unknown";
  const termScores: TermScores = new Map();
  for (const term of isKnown
    ? [...text.split(" "), printedText]
    : index.listTermsWithInitial(text.charAt(0))) {
    const similarity = isKnown ? 1 : getPrintedTermSimilarity(text, term);
    if (similarity >= MIN_MATCHED_SIMILARITY)
      termScores.set(
        term,
        weight * similarity * Math.min(maxRarity, getRarity(term)),
      );
  }
  return termScores;
}

function listShortlist(
  index: CatalogIndex,
  line: MatchProfile,
  unit: SaleUnit,
  getRarity: GetRarity,
): CatalogProduct[] {
  const size = line.size && getTotalSize(line.size);
  const wordTermScores = line.terms.map((term) =>
    scoreSimilarTerms(index, term, getRarity),
  );
  const results = scoreProducts(index, wordTermScores).filter(
    ({ product }) => product.unit === unit,
  );
  return selectBest(
    results,
    SHORTLIST_SIZE,
    ({ product, score, termCount }) => {
      const sizeBonus =
        size && areSizesEqual(size, product.size) ? EQUAL_SIZE_BONUS : 0;
      return score + sizeBonus - EXTRA_TERM_PENALTY * termCount;
    },
  ).map(({ product }) => product);
}

/** Shortlists the products that share rare words with a printed description, and compares each in full. */
export function findCandidates(
  index: CatalogIndex,
  rawText: string,
  unit: SaleUnit,
): Candidate[] {
  const line = createLineProfile(rawText);
  const statistics = createTermStatistics(index);
  return listShortlist(index, line, unit, statistics.getRarity).map(
    (product) => ({
      product,
      comparison: compareProfiles(
        line,
        createProductProfile(product),
        statistics,
      ),
    }),
  );
}
