import type { CatalogIndex, CatalogProduct } from "./catalog-index";

/** The index's terms that can stand for one word of a query, each with what it adds to a product's score. */
export type TermScores = Map<string, number>;

export type ScoredProduct = {
  product: CatalogProduct;
  termCount: number;
  score: number;
  matchedWordCount: number;
};

/** Gives each product the sum, over the query's words, of its best-scoring term. Omits products that match no word. */
export function scoreProducts(
  index: CatalogIndex,
  wordTermScores: TermScores[],
): ScoredProduct[] {
  const scores = new Float32Array(index.positionCount);
  const matchedWordCounts = new Uint8Array(index.positionCount);
  const lastWordIndexes = new Int8Array(index.positionCount).fill(-1);
  const matchedPositions: number[] = [];
  wordTermScores.forEach((termScores, wordIndex) => {
    const termsByDescendingScore = [...termScores].sort(
      (first, second) => second[1] - first[1],
    );
    for (const [term, score] of termsByDescendingScore) {
      for (const position of index.listPositions(term)) {
        if (lastWordIndexes[position] === wordIndex) continue;
        if (lastWordIndexes[position] === -1) matchedPositions.push(position);
        lastWordIndexes[position] = wordIndex;
        scores[position] = (scores[position] ?? 0) + score;
        matchedWordCounts[position] = (matchedWordCounts[position] ?? 0) + 1;
      }
    }
  });

  const results: ScoredProduct[] = [];
  for (const position of matchedPositions) {
    const product = index.getProductAt(position);
    if (!product) continue;
    results.push({
      product,
      termCount: index.getTermCountAt(position),
      score: scores[position] ?? 0,
      matchedWordCount: matchedWordCounts[position] ?? 0,
    });
  }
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
