import { isNotNil, meanBy, sortBy, sumBy, uniqBy } from "es-toolkit";

import type { LocalDate } from "../primitives";
import {
  type ChainStore,
  fitStoreLevels,
  UNKNOWN_STORE_LEVEL,
} from "./fit-store-levels";
import {
  createItemEstimator,
  type EstimatedLine,
  type ItemEstimator,
  type ItemOption,
} from "./item-estimator";
import { isPriceSample } from "./price-sample";
import type { LeveledStore } from "./product-estimator";
import { type FittedStoreLevel, MIN_LEVEL_PRICE_COUNT } from "./store-level";

/** In standard deviations. The lowest of many estimates is too low more often than too high. */
const RANGE = { below: 1, above: 1.7 };
/** The share of the items that a recommendation needs prices for: at the store itself, unless its level is known. */
export const MIN_PRICED_SHARE = 0.5;

export type EstimateInput<Store extends ChainStore> = {
  /** For each item, the products that serve it. */
  optionsByItem: ItemOption[][];
  stores: Store[];
  /** By store id. */
  levels: Map<string, FittedStoreLevel>;
  today: LocalDate;
};

export type EstimatedCart<Store> = {
  store: Store;
  /** One for each item; null for an item that has no price at any store. */
  lines: (EstimatedLine | null)[];
  totalCents: number;
  minTotalCents: number;
  /** Allows an average line for each item that `totalCents` leaves out. */
  maxTotalCents: number;
  /** Whether the total rests on enough prices to recommend the store. */
  hasEnoughEvidence: boolean;
};

/** Fits levels on the given prices alone, for stores that the server has no levels for. */
export function fitOptionLevels(
  options: Omit<ItemOption, "quantity">[],
  stores: ChainStore[],
  today: LocalDate,
): Map<string, FittedStoreLevel> {
  return fitStoreLevels(
    uniqBy(options, ({ product }) => product.id).map(({ product, prices }) => ({
      category: product.category,
      prices: prices
        .filter((price) => isPriceSample(price, today))
        .map(({ store, unitPriceCents }) => ({
          storeId: store.id,
          unitPriceCents,
        })),
    })),
    stores,
  );
}

function toLeveledStore(
  { id, chainId }: ChainStore,
  levels: Map<string, FittedStoreLevel>,
): LeveledStore {
  return {
    id,
    chainId: chainId ?? id,
    logRatio: levels.get(id)?.logRatio ?? 0,
  };
}

export function createItemEstimators({
  optionsByItem,
  stores,
  levels,
  today,
}: EstimateInput<ChainStore>): (ItemEstimator | null)[] {
  const storesById = new Map(
    stores.map((store) => [store.id, toLeveledStore(store, levels)]),
  );
  return optionsByItem.map((options) =>
    createItemEstimator(options, storesById, today),
  );
}

/** The lines' errors are independent, and the error of the store's level applies to them all. */
function getDeviationCents(lines: EstimatedLine[], levelError: number): number {
  const lineVariance = sumBy(
    lines,
    ({ totalCents, variance }) => totalCents ** 2 * variance,
  );
  const levelErrorCents = levelError * sumBy(lines, (line) => line.totalCents);
  return Math.sqrt(lineVariance + levelErrorCents ** 2);
}

/** Returns the total of a store's `lines` and its range. A null line is an item without a price. */
export function sumEstimatedLines(
  lines: (EstimatedLine | null)[],
  level: FittedStoreLevel = UNKNOWN_STORE_LEVEL,
): Pick<
  EstimatedCart<unknown>,
  "totalCents" | "minTotalCents" | "maxTotalCents"
> {
  const pricedLines = lines.filter(isNotNil);
  const totalCents = sumBy(pricedLines, (line) => line.totalCents);
  const deviationCents = getDeviationCents(pricedLines, level.standardError);
  const unpricedCents =
    pricedLines.length &&
    (lines.length - pricedLines.length) *
      meanBy(pricedLines, (line) => line.totalCents);
  return {
    totalCents,
    minTotalCents: Math.round(totalCents - RANGE.below * deviationCents),
    maxTotalCents: Math.round(
      totalCents + RANGE.above * deviationCents + unpricedCents,
    ),
  };
}

export function estimateCart<Store extends ChainStore>(
  estimators: (ItemEstimator | null)[],
  store: Store,
  levels: Map<string, FittedStoreLevel>,
): EstimatedCart<Store> {
  const level = levels.get(store.id) ?? UNKNOWN_STORE_LEVEL;
  const leveledStore = toLeveledStore(store, levels);
  const lines = estimators.map(
    (estimator) => estimator?.estimateLine(leveledStore) ?? null,
  );
  const pricedLines = lines.filter(isNotNil);
  const ownPriceCount = pricedLines.filter(({ lastPrice }) => lastPrice).length;
  const evidenceCount =
    level.priceCount >= MIN_LEVEL_PRICE_COUNT
      ? pricedLines.length
      : ownPriceCount;
  return {
    store,
    lines,
    ...sumEstimatedLines(lines, level),
    hasEnoughEvidence: evidenceCount >= lines.length * MIN_PRICED_SHARE,
  };
}

/**
 * Returns the total of each store about which something is known: those with enough evidence first, then by total.
 * Ties keep the order of `stores`.
 */
export function estimateCarts<Store extends ChainStore>(
  input: EstimateInput<Store>,
): EstimatedCart<Store>[] {
  const { optionsByItem, stores, levels, today } = input;
  const estimators = createItemEstimators(input);
  if (!estimators.some(isNotNil)) return [];
  const pricedStoreIds = new Set(
    optionsByItem
      .flat()
      .flatMap(({ prices }) => prices)
      .filter((price) => isPriceSample(price, today))
      .map(({ store }) => store.id),
  );
  const carts = stores
    .filter(({ id }) => levels.has(id) || pricedStoreIds.has(id))
    .map((store) => estimateCart(estimators, store, levels));
  return sortBy(carts, [
    (cart) => Number(!cart.hasEnoughEvidence),
    "totalCents",
  ]);
}
