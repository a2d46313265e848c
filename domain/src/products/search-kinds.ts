import { groupBy, sortBy } from "es-toolkit";

import { filterByQuery, getQueryWords } from "../search/filter-by-query";
import { getTypedWordSimilarity } from "../search/word-similarity";
import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { findBaseKind } from "./describe-product";
import { formatPackSize } from "./pack-size";
import type { ProductKind } from "./product";
import { getKindRelevance } from "./query-kind";
import { normalizeQuerySize } from "./search-names";

type KindOption = ProductKind & { productCount: number };

function formatAmount({
  size,
  unit,
}: Pick<ProductKind, "size" | "unit">): string {
  return size ? formatPackSize(size) : unit;
}

/** Packs of unknown size are not interchangeable, except produce that is sold by the piece. */
function hasKnownAmount({ size, unit, category }: CatalogProduct): boolean {
  return size !== null || unit !== "un" || category === "produce";
}

function listKindOptions(index: CatalogIndex, kind: string): KindOption[] {
  const productsByAmount = groupBy(
    index.listProductsOfKind(kind).filter(hasKnownAmount),
    formatAmount,
  );
  return Object.values(productsByAmount).flatMap((products) =>
    products.slice(0, 1).map(({ size, unit, category }) => ({
      kind,
      size,
      unit,
      category,
      productCount: products.length,
    })),
  );
}

/** Suggests kinds with their sizes: first the one that the query names, then those that begin with the query's first word, then those with most brands. */
export function searchProductKinds(
  index: CatalogIndex,
  query: string,
  limit: number,
): ProductKind[] {
  const normalizedQuery = normalizeQuerySize(query);
  const kindQuery = normalizedQuery.replace(/\d.*/, "");
  const [firstWord] = getQueryWords(kindQuery);
  if (!firstWord) return [];
  const options = filterByQuery(
    index.listKinds(),
    kindQuery,
    (kind) => kind,
  ).flatMap((kind) => listKindOptions(index, kind));
  const matches = filterByQuery(
    options,
    normalizedQuery,
    (option) => `${option.kind} ${formatAmount(option)}`,
  );
  const queryKind = findBaseKind(query);
  return sortBy(matches, [
    ({ kind }) => -getKindRelevance(queryKind, kind),
    ({ kind }) =>
      -getTypedWordSimilarity(firstWord, getQueryWords(kind)[0] ?? ""),
    ({ productCount }) => -productCount,
  ])
    .slice(0, limit)
    .map(({ productCount, ...option }) => option);
}
