import { clamp, groupBy, mapValues, meanBy, sumBy } from "es-toolkit";

import type { ProductCategory } from "../products/product";
import type { FittedStoreLevel } from "./store-level";

/*
 * log price = product level + store level + noise, and a store's level = its chain's + its own part.
 * The deviations below are those of the natural logarithm, rounded from three months of shelf prices at
 * 65 supermarkets. That of a category is assumed.
 */
const CHAIN_DEVIATION = 0.08;
const BRANCH_DEVIATION = 0.02;
const CATEGORY_DEVIATION = 0.07;
const NOISE_DEVIATION = 0.2;
/** A promotion or a misread pack size counts for no more than this. */
const MAX_RESIDUAL = 0.4;
const PASS_COUNT = 8;

export const UNKNOWN_STORE_LEVEL: FittedStoreLevel = {
  logRatio: 0,
  standardError: Math.hypot(CHAIN_DEVIATION, BRANCH_DEVIATION),
  priceCount: 0,
  categories: {},
};

/** One product's latest price at each store that has one. */
export type ProductSamples = {
  category: ProductCategory;
  prices: { storeId: string; unitPriceCents: number }[];
};

type Residual = { storeId: string; category: ProductCategory; value: number };
type Level = Omit<FittedStoreLevel, "categories">;

/** Returns each price's distance from its product's level, given the stores' `levels`. */
function listResiduals(
  products: ProductSamples[],
  levels: Map<string, Level>,
): Residual[] {
  const getLogRatio = (id: string): number => levels.get(id)?.logRatio ?? 0;
  return products.flatMap(({ category, prices }) => {
    const productLevel = meanBy(
      prices,
      ({ storeId, unitPriceCents }) =>
        Math.log(unitPriceCents) - getLogRatio(storeId),
    );
    return prices.map(({ storeId, unitPriceCents }) => ({
      storeId,
      category,
      value: clamp(
        Math.log(unitPriceCents) - productLevel,
        -MAX_RESIDUAL,
        MAX_RESIDUAL,
      ),
    }));
  });
}

/** Shrinks each branch's mean residual toward the chain's, and the chain's toward typical. A branch without prices has its chain's level. */
function fitChain(branches: [string, Residual[]][]): [string, Level][] {
  const means = branches.map(([storeId, residuals]) => {
    const variance =
      BRANCH_DEVIATION ** 2 + NOISE_DEVIATION ** 2 / residuals.length;
    const mean = residuals.length && meanBy(residuals, ({ value }) => value);
    return { storeId, priceCount: residuals.length, mean, variance };
  });
  const chainVariance =
    1 / (CHAIN_DEVIATION ** -2 + sumBy(means, ({ variance }) => 1 / variance));
  const chainLevel =
    chainVariance * sumBy(means, ({ mean, variance }) => mean / variance);
  return means.map(({ storeId, priceCount, mean, variance }) => {
    const ownShare = BRANCH_DEVIATION ** 2 / variance;
    const standardError = Math.sqrt(
      (1 - ownShare) * BRANCH_DEVIATION ** 2 +
        (1 - ownShare) ** 2 * chainVariance,
    );
    const logRatio = chainLevel + ownShare * (mean - chainLevel);
    return [storeId, { logRatio, standardError, priceCount }];
  });
}

function fitCategories(
  residuals: Residual[],
  { logRatio }: Level,
): FittedStoreLevel["categories"] {
  const priorCount = (NOISE_DEVIATION / CATEGORY_DEVIATION) ** 2;
  return mapValues(
    groupBy(residuals, ({ category }) => category),
    (values) => ({
      logRatio:
        (sumBy(values, ({ value }) => value) + priorCount * logRatio) /
        (values.length + priorCount),
      priceCount: values.length,
    }),
  );
}

/**
 * Returns the level of each store whose chain shares a product with another store, by store id.
 * `chainIds` has every store's chain, or null for an independent store.
 */
export function fitStoreLevels(
  products: ProductSamples[],
  chainIds: Map<string, string | null>,
): Map<string, FittedStoreLevel> {
  const sharedProducts = products.filter(({ prices }) => prices.length > 1);
  const chains = Object.values(
    groupBy([...chainIds.keys()], (id) => chainIds.get(id) ?? id),
  );
  let levels = new Map<string, Level>();
  let residualsByStoreId: Record<string, Residual[]> = {};
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    residualsByStoreId = groupBy(
      listResiduals(sharedProducts, levels),
      ({ storeId }) => storeId,
    );
    levels = new Map(
      chains.flatMap((storeIds) =>
        storeIds.some((id) => id in residualsByStoreId)
          ? fitChain(storeIds.map((id) => [id, residualsByStoreId[id] ?? []]))
          : [],
      ),
    );
  }
  return new Map(
    [...levels].map(([storeId, level]) => [
      storeId,
      {
        ...level,
        categories: fitCategories(residualsByStoreId[storeId] ?? [], level),
      },
    ]),
  );
}
