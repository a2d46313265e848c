import { getQueryWords } from "../search/filter-by-query";
import { getTypedWordSimilarity } from "../search/word-similarity";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { splitPrintedSize } from "./printed-size";
import { scorePositions, selectBest, type TermScores } from "./rank-positions";
import { formatPackSize } from "./unit-price";
import { KIND_WORD_READINGS } from "./vocabulary/lexicon";

const MAX_QUERY_WORD_COUNT = 8;
const ABBREVIATION_SCORE = 0.8;
const LEADING_WORD_BONUS = 0.5;
const EXTRA_TERM_PENALTY = 0.02;

/** Reordering by the leading word reads each name, so it is applied to this many times the limit. */
const SHORTLIST_FACTOR = 20;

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
  const matches = scorePositions(index, wordTermScores).flatMap(
    ({ position, score, matchedWordCount }) => {
      const product =
        matchedWordCount === words.length && index.getProductAt(position);
      return product
        ? [
            {
              product,
              score:
                score - EXTRA_TERM_PENALTY * index.getTermCountAt(position),
            },
          ]
        : [];
    },
  );
  const shortlist = selectBest(
    matches,
    limit * SHORTLIST_FACTOR,
    ({ score }) => score,
  );
  return selectBest(shortlist, limit, ({ product, score }) => {
    const [leadingTerm = ""] = getQueryWords(product.canonicalName);
    return (
      score +
      LEADING_WORD_BONUS *
        Math.max(
          ...wordTermScores.map(
            (termScores) => termScores.get(leadingTerm) ?? 0,
          ),
        )
    );
  }).map(({ product }) => product);
}
