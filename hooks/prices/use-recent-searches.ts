import { normalizeText } from "@notinha/domain/text";
import { attempt, uniqBy } from "es-toolkit";
import { useAtom } from "jotai";
import { z } from "zod";

import { createPersistedAtom } from "@/libs/storage/persisted-atom";

const MAX_RECENT_SEARCH_COUNT = 6;

const recentSearchesAtom = createPersistedAtom(
  "recent-searches",
  z.array(z.string()),
  [],
);

type RecentSearches = {
  /** Newest first. */
  recentSearches: string[];
  addRecentSearch: (text: string) => void;
  clearRecentSearches: () => void;
};

export function useRecentSearches(): RecentSearches {
  const [recentSearches, setRecentSearches] = useAtom(recentSearchesAtom);
  // A full disk must not keep the user from opening a result.
  const saveSearches = (searches: string[]) =>
    void attempt(() => setRecentSearches(searches));
  return {
    recentSearches,
    addRecentSearch(text) {
      const searches = uniqBy([text.trim(), ...recentSearches], normalizeText);
      saveSearches(searches.filter(Boolean).slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    clearRecentSearches: () => saveSearches([]),
  };
}
