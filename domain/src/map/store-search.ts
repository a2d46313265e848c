import { findBaseKind } from "../products/describe-product";
import { filterByQuery, getQueryWords } from "../search/filter-by-query";
import { normalizeText } from "../text";
import type { MapStore } from "./map-store";

const MIN_QUERY_LENGTH = 3;

/**
 * Returns the stores that `query` names, with or without their neighbourhood, closest spelling first and otherwise in
 * their given order. A neighbourhood alone finds none, and a product's name finds only a store that spells it.
 */
export function findStoresByName(
  stores: MapStore[],
  query: string,
): MapStore[] {
  if (normalizeText(query).length < MIN_QUERY_LENGTH) return [];
  if (findBaseKind(query))
    return stores.filter(({ name }) =>
      ` ${normalizeText(name)}`.includes(` ${normalizeText(query)}`),
    );
  const [firstWord = ""] = getQueryWords(query);
  return filterByQuery(
    filterByQuery(stores, firstWord, ({ name }) => name),
    query,
    ({ name, branchName }) => `${name} ${branchName ?? ""}`,
  );
}
