import type { ItemSuggestion } from "@notinha/domain/lists/operations";
import { searchSavedSubjects } from "@notinha/domain/lists/saved-subjects";

import { useArea } from "../accounts/use-user";
import { useIsOnline } from "../core/use-is-online";
import { useOperationQuery } from "../core/use-operation";
import { SEARCH_CACHE_TIME_MS } from "../prices/use-product-search";
import { useDebouncedValue } from "../ui/use-debounced-value";
import { useLists } from "./use-lists";

export type ItemSuggestions = {
  suggestions: ItemSuggestion[];
  /** `saved` are the matches in the user's own lists, which are shown until the server responds. */
  source: "server" | "saved";
  isLoading: boolean;
  error: Error | null;
  refetch: () => unknown;
};

/** The suggestions are always those of `text`, and never those of an earlier word. */
export function useItemSuggestions(text: string): ItemSuggestions {
  const area = useArea();
  const lists = useLists().data ?? [];
  const isOnline = useIsOnline();
  const query = text.trim();
  const isSettled = useDebouncedValue(query) === query;
  const { data, error, refetch } = useOperationQuery(
    "suggestListItems",
    query !== "" && isSettled ? { query, area } : null,
    { gcTime: SEARCH_CACHE_TIME_MS },
  );

  if (data)
    return {
      ...data,
      source: "server",
      isLoading: false,
      error: null,
      refetch,
    };
  return {
    suggestions: searchSavedSubjects(lists, query).map((subject) => ({
      subject,
      lowestPriceCents: null,
    })),
    source: "saved",
    isLoading: query !== "" && isOnline && !error,
    error,
    refetch,
  };
}
