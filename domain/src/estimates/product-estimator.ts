import { clamp, countBy, groupBy, memoize, sumBy } from "es-toolkit";

import { countDaysBetween } from "../calendar";
import { type DatedPrice, isCurrentPrice } from "../prices/price";
import type { LocalDate } from "../primitives";
import type { CartLine } from "./cart-line";

/*
 * log price = product level + store level + residual. The constants are fitted to the shelf prices that
 * docs/comparison.md describes.
 */
const RESIDUAL_VARIANCE = 0.03;
const OWN_CORRELATION = { initial: 0.92, final: 0.3, decayDayCount: 22 };
/** Against a weight of 1 for a residual of zero. */
const BRANCH_WEIGHT = { initial: 0.8, final: 0.45, decayDayCount: 10 };
const TYPICAL_PRICE_WEIGHT = { initial: 1, final: 0, decayDayCount: 70 };
/** The part of the residual's variance that a chain's branches have in common. */
const CHAIN_VARIANCE_SHARE = 0.6;
const MAX_BRANCH_RESIDUAL = 0.25;

type Decay = { initial: number; final: number; decayDayCount: number };

/** `chainId` is the store's own id when it belongs to no known chain. `logRatio` is its price level. */
export type LeveledStore = { id: string; chainId: string; logRatio: number };
type StorePrice = DatedPrice & { store: LeveledStore };

/** `variance` is that of the price's logarithm. */
export type PriceEstimate = Pick<
  CartLine,
  "unitPriceCents" | "source" | "lastPrice"
> & { variance: number };

export type ProductEstimator = {
  /** The price at a store of typical level. */
  typicalCents: number;
  estimatePrice: (store: LeveledStore) => PriceEstimate;
};

const getAgeCounter = memoize((today: LocalDate) =>
  memoize((date: LocalDate) => Math.max(countDaysBetween(date, today), 0)),
);

/** `samples` has the product's latest price at each of one or more stores. */
export function createProductEstimator(
  samples: StorePrice[],
  today: LocalDate,
): ProductEstimator {
  function applyDecay(decay: Decay, { observedAt }: StorePrice): number {
    const age = getAgeCounter(today)(observedAt);
    const remainingShare = Math.exp(-age / decay.decayDayCount);
    return decay.final + (decay.initial - decay.final) * remainingShare;
  }
  const getLeveledLog = ({ unitPriceCents, store }: StorePrice): number =>
    Math.log(unitPriceCents) - store.logRatio;

  // Branches repeat each other, so a chain counts for less than as many independent stores.
  const branchCounts = countBy(samples, ({ store }) => store.chainId);
  const getTypicalWeight = (sample: StorePrice): number =>
    applyDecay(TYPICAL_PRICE_WEIGHT, sample) /
    (1 + (branchCounts[sample.store.chainId] ?? 0));
  const productLevel =
    sumBy(
      samples,
      (sample) => getTypicalWeight(sample) * getLeveledLog(sample),
    ) / sumBy(samples, getTypicalWeight);

  const residuals = samples.map((sample) => {
    const value = getLeveledLog(sample) - productLevel;
    const weight = applyDecay(BRANCH_WEIGHT, sample);
    const weightedValue =
      weight * clamp(value, -MAX_BRANCH_RESIDUAL, MAX_BRANCH_RESIDUAL);
    return { sample, value, weight, weightedValue };
  });
  const residualsByStoreId = new Map(
    residuals.map((residual) => [residual.sample.store.id, residual]),
  );
  const chainSums = new Map(
    Object.entries(
      groupBy(residuals, ({ sample }) => sample.store.chainId),
    ).map(([chainId, branches]) => [
      chainId,
      {
        weight: sumBy(branches, ({ weight }) => weight),
        weightedValue: sumBy(branches, ({ weightedValue }) => weightedValue),
      },
    ]),
  );

  function estimatePrice(store: LeveledStore): PriceEstimate {
    const own = residualsByStoreId.get(store.id);
    const chain = chainSums.get(store.chainId);
    const chainWeight = (chain?.weight ?? 0) - (own?.weight ?? 0);
    const chainResidual =
      ((chain?.weightedValue ?? 0) - (own?.weightedValue ?? 0)) /
      (chainWeight + 1);
    // The mean of a log-normal price is above the exponential of its mean logarithm.
    const getMeanCents = (residual: number, variance: number): number =>
      Math.round(
        Math.exp(productLevel + store.logRatio + residual + variance / 2),
      );

    if (!own) {
      const chainShare = chainWeight / (chainWeight + 1);
      const variance =
        RESIDUAL_VARIANCE *
        (1 -
          CHAIN_VARIANCE_SHARE * chainShare +
          (1 - chainShare) / samples.length);
      return {
        unitPriceCents: getMeanCents(chainResidual, variance),
        variance,
        source: chain ? "chain" : "level",
        lastPrice: null,
      };
    }

    const { unitPriceCents, observedAt } = own.sample;
    const lastPrice = { unitPriceCents, observedAt };
    const correlation = applyDecay(OWN_CORRELATION, own.sample);
    const variance = RESIDUAL_VARIANCE * (1 - correlation ** 2);
    if (isCurrentPrice(lastPrice, today))
      return { unitPriceCents, variance, source: "current", lastPrice };
    const residual = chainResidual + correlation * (own.value - chainResidual);
    return {
      unitPriceCents: getMeanCents(residual, variance),
      variance,
      source: "older",
      lastPrice,
    };
  }

  return { typicalCents: Math.round(Math.exp(productLevel)), estimatePrice };
}
