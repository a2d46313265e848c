import { getQueryWords } from "../search/filter-by-query";
import { getTypedWordSimilarity } from "../search/word-similarity";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { splitPrintedSize } from "./printed-size";
import {
  scoreProducts,
  selectBest,
  type ScoredProduct,
  type TermScores,
} from "./score-products";
import { formatPackSize } from "./pack-size";
import { KIND_WORD_READINGS } from "./vocabulary/lexicon";

const MAX_QUERY_WORD_COUNT = 8;
const ABBREVIATION_SCORE = 0.8;
const LEADING_WORD_BONUS = 0.5;
const EXTRA_TERM_PENALTY = 0.02;

/** Reordering by the leading word reads each name, so it is applied to the best matches only. */
const SHORTLIST_SIZE = 1000;

function scoreTerms(index: CatalogIndex, typedWord: string): TermScores {
  const termScores: TermScores = new Map(
    KIND_WORD_READINGS.get(typedWord)?.map((term) => [
      term,
      ABBREVIATION_SCORE,
    ]),
  );
  for (const term of index.listTerms()) {
    const similarity = getTypedWordSimilarity(typedWord, term);
    if (similarity > 0)
      termScores.set(term, Math.max(similarity, termScores.get(term) ?? 0));
  }
  return termScores;
}

/** Rewrites a size in the form that names have, so that "2000ml" and "2 litros" find "2 L". */
export function normalizeQuerySize(query: string): string {
  const { size, remainder } = splitPrintedSize(query);
  return size ? `${remainder} ${formatPackSize(size.item)}` : query;
}

/** Returns the products that have every word of `query`. "Leite" ranks milk above "Doce de Leite". */
export function searchProductNames(
  index: CatalogIndex,
  query: string,
  limit: number,
): CatalogProduct[] {
  const words = getQueryWords(normalizeQuerySize(query)).slice(
    0,
    MAX_QUERY_WORD_COUNT,
  );
  const wordTermScores = words.map((word) => scoreTerms(index, word));
  const matches = scoreProducts(index, wordTermScores).filter(
    ({ matchedWordCount }) => matchedWordCount === words.length,
  );
  const getScore = ({ score, termCount }: ScoredProduct) =>
    score - EXTRA_TERM_PENALTY * termCount;
  const shortlist = selectBest(
    matches,
    Math.max(limit, SHORTLIST_SIZE),
    getScore,
  );
  return selectBest(shortlist, limit, (match) => {
    const [leadingTerm = ""] = getQueryWords(match.product.canonicalName);
    const leadingScore = Math.max(
      ...wordTermScores.map((termScores) => termScores.get(leadingTerm) ?? 0),
    );
    return getScore(match) + LEADING_WORD_BONUS * leadingScore;
  }).map(({ product }) => product);
}
