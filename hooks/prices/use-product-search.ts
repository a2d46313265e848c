import type { OperationOutput } from "@notinha/domain/operations";
import type { UseQueryResult } from "@tanstack/react-query";
import { milliseconds } from "date-fns";

import { useOperationQuery } from "../core/use-operation";
import { useArea } from "../accounts/use-user";
import { useDebouncedValue } from "../ui/use-debounced-value";

/** Short enough to keep the results of every keystroke out of the cache on disk. */
export const SEARCH_CACHE_TIME_MS = milliseconds({ minutes: 10 });

/** Searches as the user types. The results are always those of `text`, and never those of an earlier word. */
export function useProductSearch(
  text: string,
): UseQueryResult<OperationOutput<"searchProducts">> {
  const area = useArea();
  const query = text.trim();
  const isSettled = useDebouncedValue(query) === query;
  return useOperationQuery(
    "searchProducts",
    query !== "" && isSettled ? { query, area } : null,
    { gcTime: SEARCH_CACHE_TIME_MS },
  );
}
