import { uniq } from "es-toolkit";

import { getQueryWords } from "../search/filter-by-query";
import { getTypedWordSimilarity } from "../search/word-similarity";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { formatPackSize } from "./pack-size";
import { splitPrintedSize } from "./printed-size";
import { formatProductName } from "./product-name";
import {
  scoreProducts,
  selectBest,
  type ScoredProduct,
  type TermScores,
} from "./score-products";

const MAX_QUERY_WORD_COUNT = 8;

const LEADING_WORD_BONUS = 0.5;
const EXTRA_TERM_PENALTY = 0.02;

/** Reordering by the leading word reads each name, so it is applied to the best matches only. */
const SHORTLIST_SIZE = 1000;

function scoreTerms(index: CatalogIndex, typedWord: string): TermScores {
  const termScores: TermScores = new Map();
  for (const term of index.listTerms()) {
    const similarity = getTypedWordSimilarity(typedWord, term);
    if (similarity > 0) termScores.set(term, similarity);
  }
  return termScores;
}

/** Rewrites a size in the form that names have, so that "2000ml" and "2 litros" find "2 L". */
export function normalizeQuerySize(query: string): string {
  const { size, remainder } = splitPrintedSize(query);
  return size ? `${remainder} ${formatPackSize(size.item)}` : query;
}

/** Returns the products that have every word of `query`. "Leite" ranks milk above "Doce de Leite". */
function findProducts(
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

/** Searches for the query as typed, and then as a product would be named, so that "aipim" finds "Mandioca". */
export function searchProductNames(
  index: CatalogIndex,
  query: string,
  limit: number,
): CatalogProduct[] {
  const products = findProducts(index, query, limit);
  const name = formatProductName(query);
  const typedWords = getQueryWords(normalizeQuerySize(query));
  const isRephrased =
    typedWords.length > 0 &&
    getQueryWords(name).some((word) => !typedWords.includes(word));
  if (products.length === limit || !isRephrased) return products;
  return uniq([...products, ...findProducts(index, name, limit)]).slice(
    0,
    limit,
  );
}
