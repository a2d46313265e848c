import { maxBy, range, sortBy, sum, sumBy } from "es-toolkit";

/** One store's line total for each item, in centavos. Null is an item that it has no price for. */
export type LineTotals = (number | null)[];

/*
 * A missing item costs a penalty above any total, so one number orders pairs by coverage and then by total.
 * Measured from each item's median, the cost of a pair (a, b) is
 *
 *   Σ min(a, b) = gain(a) + gain(b) + overlap(a, b)
 *
 * where gain(a) = Σ min(a, 0), and overlap(a, b) = Σ (|a| + |b| − |a − b|) / 2 has no negative term.
 * So the gains alone are a lower bound, and the overlap's sum can stop as soon as the pair has lost.
 */
type Candidate = {
  storeIndex: number;
  deviations: Float64Array;
  gain: number;
  /** One bit for each missing item. */
  missingBits: Int32Array;
};

const BITS_PER_WORD = 32;
/** Any reference value keeps the search exact, so the median is estimated from a sample. */
const MEDIAN_SAMPLE_SIZE = 101;

function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function getMissingPenalty(stores: LineTotals[], itemCount: number): number {
  const getHighestTotal = (itemIndex: number): number =>
    maxBy(stores, (totals) => totals[itemIndex] ?? 0)?.[itemIndex] ?? 0;
  return sumBy(range(itemCount), getHighestTotal) + 1;
}

function estimateMedians(
  stores: LineTotals[],
  itemCount: number,
  penalty: number,
): number[] {
  const step = Math.ceil(stores.length / MEDIAN_SAMPLE_SIZE);
  const sample = stores.filter((_totals, index) => index % step === 0);
  return range(itemCount).map((itemIndex) => {
    const costs = sample.map((totals) => totals[itemIndex] ?? penalty);
    return costs.sort((a, b) => a - b)[Math.floor(costs.length / 2)] ?? penalty;
  });
}

function createCandidate(
  totals: LineTotals,
  storeIndex: number,
  medians: number[],
  penalty: number,
): Candidate {
  const deviations = new Float64Array(totals.length);
  const missingBits = new Int32Array(Math.ceil(totals.length / BITS_PER_WORD));
  let gain = 0;
  totals.forEach((total, itemIndex) => {
    const deviation = (total ?? penalty) - (medians[itemIndex] ?? 0);
    deviations[itemIndex] = deviation;
    gain += Math.min(deviation, 0);
    if (total !== null) return;
    const wordIndex = Math.floor(itemIndex / BITS_PER_WORD);
    missingBits[wordIndex] =
      (missingBits[wordIndex] ?? 0) | (1 << (itemIndex % BITS_PER_WORD));
  });
  return { storeIndex, deviations, gain, missingBits };
}

function missesMoreItems(
  first: Candidate,
  second: Candidate,
  maxMissingCount: number,
): boolean {
  let missingCount = 0;
  for (let index = 0; index < first.missingBits.length; index++) {
    missingCount += countBits(
      (first.missingBits[index] ?? 0) & (second.missingBits[index] ?? 0),
    );
    if (missingCount > maxMissingCount) return true;
  }
  return false;
}

/** Returns the pair's cost, or a partial sum of at least `costLimit`. */
function getPairCost(
  first: Candidate,
  second: Candidate,
  costLimit: number,
): number {
  const itemCount = first.deviations.length;
  let cost = first.gain + second.gain;
  for (let index = 0; index < itemCount && cost < costLimit; index++) {
    const a = first.deviations[index] ?? 0;
    const b = second.deviations[index] ?? 0;
    cost += (Math.abs(a) + Math.abs(b) - Math.abs(a - b)) / 2;
  }
  return cost;
}

/**
 * Returns the ascending indexes of the two stores that together price the most items, at the lowest
 * total, or null when no pair beats the best single store. The result is exact. Of stores with
 * identical prices, the first is chosen.
 */
export function findBestPair(stores: LineTotals[]): [number, number] | null {
  const itemCount = stores[0]?.length ?? 0;
  const penalty = getMissingPenalty(stores, itemCount);
  const medians = estimateMedians(stores, itemCount, penalty);
  const candidates = sortBy(
    stores.map((totals, index) =>
      createCandidate(totals, index, medians, penalty),
    ),
    ["gain"],
  );
  const medianTotal = sum(medians);

  let bestPair: [number, number] | null = null;
  // A store paired with itself costs what it costs alone.
  let bestCost = Math.min(
    ...candidates.map((store) => getPairCost(store, store, Infinity)),
  );
  for (const [firstIndex, first] of candidates.entries()) {
    const maxMissingCount = Math.floor((bestCost + medianTotal) / penalty);
    for (let index = firstIndex + 1; index < candidates.length; index++) {
      const second = candidates[index];
      if (!second || first.gain + second.gain >= bestCost) break;
      if (missesMoreItems(first, second, maxMissingCount)) continue;
      const cost = getPairCost(first, second, bestCost);
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestPair = [first.storeIndex, second.storeIndex];
    }
  }
  return bestPair && [Math.min(...bestPair), Math.max(...bestPair)];
}
