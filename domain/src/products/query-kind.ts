import { partition } from "es-toolkit";

import { findBaseKind, getStoredBaseKind } from "./describe-product";
import type { Kind } from "./vocabulary/lexicon";

const NARROWER_KIND_RELEVANCE = 0.9;

/** Returns 1 for a stored kind of `queryKind`, a little less for a narrower one, and 0 for any other. */
export function getKindRelevance(
  queryKind: Kind | null,
  kind: string | null,
): number {
  const baseKind = queryKind && kind ? getStoredBaseKind(kind) : null;
  if (!baseKind) return 0;
  if (baseKind === queryKind) return 1;
  return baseKind.broaderKind === queryKind ? NARROWER_KIND_RELEVANCE : 0;
}

/**
 * Separates the results of the kind that `query` names from those that only share a word with it, as tomato paste does
 * with "tomate". When none has that kind, all count as direct.
 */
export function partitionByQueryKind<Result>(
  query: string,
  results: Result[],
  getKind: (result: Result) => string | null,
): [direct: Result[], related: Result[]] {
  const queryKind = findBaseKind(query);
  const [direct, related] = partition(
    results,
    (result) => getKindRelevance(queryKind, getKind(result)) > 0,
  );
  return direct.length > 0 ? [direct, related] : [related, []];
}

/** Returns the products that can be among `resultCount` results. Direct ones are listed first, so enough of them exclude the related ones. */
export function selectResultCandidates<Product extends { kind: string | null }>(
  query: string,
  products: Product[],
  resultCount: number,
): Product[] {
  const [direct] = partitionByQueryKind(query, products, ({ kind }) => kind);
  return direct.length >= resultCount ? direct : products;
}
