import type { ItemSuggestion } from "@notinha/domain/lists/operations";
import { searchSavedSubjects } from "@notinha/domain/lists/saved-subjects";
import { keepPreviousData } from "@tanstack/react-query";

import { useIsOnline } from "../core/use-is-online";
import { useOperationQuery } from "../core/use-operation";
import { SEARCH_CACHE_TIME_MS } from "../prices/use-product-search";
import { useArea } from "../accounts/use-user";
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

export function useItemSuggestions(text: string): ItemSuggestions {
  const area = useArea();
  const lists = useLists().data ?? [];
  const isOnline = useIsOnline();
  const query = useDebouncedValue(text.trim());
  const { data, error, refetch } = useOperationQuery(
    "suggestListItems",
    query === "" ? null : { query, area },
    { placeholderData: keepPreviousData, gcTime: SEARCH_CACHE_TIME_MS },
  );

  if (data && query !== "")
    return { ...data, source: "server", isLoading: false, error, refetch };
  return {
    suggestions: searchSavedSubjects(lists, text).map((subject) => ({
      subject,
      lowestPriceCents: null,
    })),
    source: "saved",
    isLoading: text.trim() !== "" && isOnline && !error,
    error,
    refetch,
  };
}
