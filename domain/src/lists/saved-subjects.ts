import { uniqBy } from "es-toolkit";

import { partitionByQueryKind } from "../products/query-kind";
import { filterByQuery, getQueryWords } from "../search/filter-by-query";
import { type ComparableSubject, getItemId } from "./list-item";
import type { ShoppingList } from "./shopping-list";
import { getSearchText } from "./typed-items";

const MAX_RESULT_COUNT = 10;

/** Searches the products and any-brand items that are on `lists`. The kind that `query` names comes first. */
export function searchSavedSubjects(
  lists: ShoppingList[],
  query: string,
): ComparableSubject[] {
  if (getQueryWords(query).length === 0) return [];
  const subjects = lists
    .flatMap(({ items }) => items.map(({ subject }) => subject))
    .filter((subject) => subject.type !== "freeText");
  const matches = filterByQuery(
    uniqBy(subjects, getItemId),
    query,
    (subject) => (subject.type === "product" ? subject.name : subject.kind),
  );
  return partitionByQueryKind(query, matches, getSearchText)
    .flat()
    .slice(0, MAX_RESULT_COUNT);
}
