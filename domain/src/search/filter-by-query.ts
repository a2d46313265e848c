import { memoize, sortBy, sum } from "es-toolkit";

import { normalizeText } from "../text";
import { getTypedWordSimilarity, singularizeWord } from "./word-similarity";

export const STOP_WORDS = new Set([
  "a",
  "o",
  "e",
  "de",
  "da",
  "do",
  "das",
  "dos",
  "em",
  "ao",
  "com",
  "para",
]);

function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(/(\d)([a-z])/g, "$1 $2")
    .split(" ")
    .filter(Boolean);
}

/** Drops stop words, unless the query has nothing else yet. */
export function getQueryWords(query: string): string[] {
  const words = splitWords(query);
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).map(
    singularizeWord,
  );
}

/**
 * Returns the items whose text has every word of `query`, closest spelling first and otherwise in their given order.
 * It scans `items`, so it suits lists of up to a few thousand.
 */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const wordScorers = getQueryWords(query).map((queryWord) =>
    memoize((word: string) =>
      getTypedWordSimilarity(queryWord, singularizeWord(word)),
    ),
  );
  const matches = items.flatMap((item) => {
    const words = splitWords(getText(item));
    const scores = wordScorers.map((scoreWord) =>
      Math.max(0, ...words.map((word) => scoreWord(word))),
    );
    return scores.includes(0) ? [] : [{ item, score: sum(scores) }];
  });
  return sortBy(matches, [({ score }) => -score]).map(({ item }) => item);
}
