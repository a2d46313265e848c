import { uniq } from "es-toolkit";

import { getQueryWords } from "../search/filter-by-query";
import { getTypedWordSimilarity } from "../search/word-similarity";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { findBaseKind } from "./describe-product";
import { formatPackSize } from "./pack-size";
import { splitPrintedSize } from "./printed-size";
import { formatProductName } from "./product-name";
import { getKindRelevance } from "./query-kind";
import {
  scoreProducts,
  selectBest,
  type ScoredProduct,
  type TermScores,
} from "./score-products";
import { WORD_SPELLINGS } from "./vocabulary/lexicon";

const MAX_QUERY_WORD_COUNT = 8;

const KIND_BONUS = 3;
const LEADING_WORD_BONUS = 0.5;
const EXTRA_TERM_PENALTY = 0.02;

/** Reordering by the leading word reads each name, so it is applied to the best matches only. */
const SHORTLIST_SIZE = 1000;

/** A word of the vocabulary or of the catalogue is taken as meant, so that "coca" never finds "coxa". */
function scoreTerms(index: CatalogIndex, typedWord: string): TermScores {
  const isKnown =
    WORD_SPELLINGS.has(typedWord) || index.listPositions(typedWord).length > 0;
  const terms = isKnown
    ? index
        .listTermsWithInitial(typedWord.charAt(0))
        .filter((term) => term.startsWith(typedWord))
    : index.listTerms();
  const termScores: TermScores = new Map();
  for (const term of terms) {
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

/** Returns the products that have every word of `query`. "Leite" ranks milk above "Leite de Coco", and that above "Doce de Leite". */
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
  const queryKind = findBaseKind(query);
  const getScore = ({ product, score, termCount }: ScoredProduct) =>
    score +
    KIND_BONUS * getKindRelevance(queryKind, product.kind) -
    EXTRA_TERM_PENALTY * termCount;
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
