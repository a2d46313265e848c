import { MAX_SEARCH_QUERY_LENGTH } from "@notinha/domain/prices/operations";
import {
  createProductChoice,
  type ProductChoice,
} from "@notinha/domain/review/review-draft";
import { keepPreviousData } from "@tanstack/react-query";

import { useOperationQuery } from "../core/use-operation";
import { useArea } from "../session/use-user";
import { useDebouncedValue } from "../ui/use-debounced-value";

/** Returns the catalogue's products for `text`. There are none offline, where a typed name still works. */
export function useProductSuggestions(text: string): ProductChoice[] {
  const area = useArea();
  const query = useDebouncedValue(
    text.trim().slice(0, MAX_SEARCH_QUERY_LENGTH),
  );
  const { data } = useOperationQuery(
    "searchProducts",
    query ? { query, area } : null,
    { placeholderData: keepPreviousData },
  );
  return data?.results.map(({ product }) => createProductChoice(product)) ?? [];
}
