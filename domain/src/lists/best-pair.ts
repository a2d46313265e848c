import { maxBy, range, sortBy, sum, sumBy } from "es-toolkit";

import { type BitSet, createBitSet, setBit, sharesMoreBits } from "./bit-set";

/*
 * A missing item costs a penalty above any total, so one number orders pairs by coverage and then by total.
 * Measured from each item's median, the cost of a pair (a, b) is
 *
 *   Σ min(a, b) = gain(a) + gain(b) + overlap(a, b)
 *
 * where gain(a) = Σ min(a, 0), and overlap(a, b) = Σ (|a| + |b| − |a − b|) / 2 has no negative term.
 * Three lower bounds reject almost every pair before its overlap is summed:
 *
 * 1. the gains alone;
 * 2. the penalty for each item that both stores miss;
 * 3. `threshold` for each item where both stores are at least that far on the same side of the median.
 */

/** One store's line total for each item, in centavos. Null is an item that it has no price for. */
export type LineTotals = (number | null)[];

/** Any medians and any threshold keep the search exact: their values decide only its speed. */
type Baseline = { penalty: number; medians: number[]; threshold: number };

type Candidate = {
  storeIndex: number;
  deviations: Float64Array;
  gain: number;
  missingCount: number;
  missingItems: BitSet;
  /** Two bits for each item: at least `threshold` below its median, and at least `threshold` above. */
  distantItems: BitSet;
};

const SAMPLE_STORE_COUNT = 101;
/** For evenly spread prices, this quantile of the deviations gives the highest third bound. */
const THRESHOLD_QUANTILE = 1 / 3;

function getQuantile(values: number[], quantile: number): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.floor(values.length * quantile)] ?? 0;
}

function createBaseline(stores: LineTotals[]): Baseline {
  const itemIndexes = range(stores[0]?.length ?? 0);
  const getHighestTotal = (itemIndex: number): number =>
    maxBy(stores, (totals) => totals[itemIndex] ?? 0)?.[itemIndex] ?? 0;
  const penalty = sumBy(itemIndexes, getHighestTotal) + 1;

  const step = Math.ceil(stores.length / SAMPLE_STORE_COUNT);
  const sample = stores.filter((_totals, index) => index % step === 0);
  const costsByItem = itemIndexes.map((itemIndex) =>
    sample.map((totals) => totals[itemIndex] ?? penalty),
  );
  const medians = costsByItem.map((costs) => getQuantile(costs, 0.5));
  const distances = costsByItem.flatMap((costs, itemIndex) =>
    costs.map((cost) => Math.abs(cost - (medians[itemIndex] ?? 0))),
  );
  return {
    penalty,
    medians,
    threshold: getQuantile(distances, THRESHOLD_QUANTILE),
  };
}

function createCandidate(
  totals: LineTotals,
  storeIndex: number,
  { penalty, medians, threshold }: Baseline,
): Candidate {
  const deviations = new Float64Array(totals.length);
  const missingItems = createBitSet(totals.length);
  const distantItems = createBitSet(2 * totals.length);
  let gain = 0;
  let missingCount = 0;
  for (let index = 0; index < totals.length; index++) {
    const deviation = (totals[index] ?? penalty) - (medians[index] ?? 0);
    deviations[index] = deviation;
    gain += Math.min(deviation, 0);
    if (Math.abs(deviation) >= threshold)
      setBit(distantItems, 2 * index + Number(deviation > 0));
    if (totals[index] === null) {
      setBit(missingItems, index);
      missingCount += 1;
    }
  }
  return {
    storeIndex,
    deviations,
    gain,
    missingCount,
    missingItems,
    distantItems,
  };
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
    cost += (Math.abs(a) + Math.abs(b) - Math.abs(a - b)) * 0.5;
  }
  return cost;
}

/**
 * Returns the ascending indexes of the two stores that together price the most items, at the lowest
 * total, or null when no pair beats the best single store. The result is exact. Of stores with
 * identical prices, the first is chosen.
 */
export function findBestPair(stores: LineTotals[]): [number, number] | null {
  const baseline = createBaseline(stores);
  const { penalty, medians, threshold } = baseline;
  const candidates = sortBy(
    stores.map((totals, index) => createCandidate(totals, index, baseline)),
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
    for (const second of candidates.slice(firstIndex + 1)) {
      const overlapLimit = bestCost - first.gain - second.gain;
      if (overlapLimit <= 0) break;
      if (
        first.missingCount > maxMissingCount &&
        sharesMoreBits(first.missingItems, second.missingItems, maxMissingCount)
      )
        continue;
      const maxDistantCount = overlapLimit / threshold;
      if (
        sharesMoreBits(first.distantItems, second.distantItems, maxDistantCount)
      )
        continue;
      const cost = getPairCost(first, second, bestCost);
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestPair = [first.storeIndex, second.storeIndex];
    }
  }
  return bestPair && [Math.min(...bestPair), Math.max(...bestPair)];
}
