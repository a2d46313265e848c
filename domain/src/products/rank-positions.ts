import type { CatalogIndex } from "./catalog-index";

/** The index's terms that can stand for one word of a query, each with what it adds to a product's score. */
export type TermScores = Map<string, number>;

export type ScoredPosition = {
  position: number;
  score: number;
  matchedWordCount: number;
};

/** Gives each product the sum, over the query's words, of its best-scoring term. Omits products that match no word. */
export function scorePositions(
  index: CatalogIndex,
  wordTermScores: TermScores[],
): ScoredPosition[] {
  const resultsByPosition = new Array<
    (ScoredPosition & { lastWordIndex: number }) | undefined
  >(index.positionCount);
  const results: ScoredPosition[] = [];
  wordTermScores.forEach((termScores, wordIndex) => {
    for (const [term, score] of [...termScores].sort(
      (first, second) => second[1] - first[1],
    )) {
      for (const position of index.listPositions(term)) {
        const result = resultsByPosition[position];
        if (!result) {
          const newResult = {
            position,
            score,
            matchedWordCount: 1,
            lastWordIndex: wordIndex,
          };
          resultsByPosition[position] = newResult;
          results.push(newResult);
        } else if (result.lastWordIndex !== wordIndex) {
          result.score += score;
          result.matchedWordCount += 1;
          result.lastWordIndex = wordIndex;
        }
      }
    }
  });
  return results;
}

/** Returns the `limit` items with the highest scores, best first, without sorting the rest. */
export function selectBest<Item>(
  items: Item[],
  limit: number,
  getScore: (item: Item) => number,
): Item[] {
  const best: { item: Item; score: number }[] = [];
  for (const item of items) {
    const score = getScore(item);
    if (best.length === limit && score <= (best.at(-1)?.score ?? Infinity))
      continue;
    best.splice(best.findLastIndex((entry) => entry.score >= score) + 1, 0, {
      item,
      score,
    });
    if (best.length > limit) best.pop();
  }
  return best.map(({ item }) => item);
}
