import { clamp, groupBy, mapValues, meanBy, sumBy } from "es-toolkit";

import type { ProductCategory } from "../products/product";
import type { AreaStore } from "../stores/store";
import { normalizeText } from "../text";
import type { FittedStoreLevel } from "./store-level";

/*
 * log price = product level + store level + noise, and a store's level = its format's + its chain's + its own part.
 * The constants are natural logarithms, rounded from the shelf prices that docs/comparison.md describes. The
 * deviation of a category is assumed.
 */
const CASH_AND_CARRY_LEVEL = -0.1;
const CASH_AND_CARRY_PATTERN = /\b(atacad\w+|atacarejo|assai)\b/;
const CHAIN_DEVIATION = 0.06;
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

export type ChainStore = Pick<AreaStore, "id" | "name" | "chainId">;

type Branch = { id: string; chainId: string; formatLevel: number };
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

function getFormatLevel({ name }: ChainStore): number {
  return CASH_AND_CARRY_PATTERN.test(normalizeText(name))
    ? CASH_AND_CARRY_LEVEL
    : 0;
}

/** Shrinks each branch's mean residual toward the chain's, and the chain's toward its format's level. A branch without prices has its chain's level. */
function fitChain(
  branches: Branch[],
  residualsByStoreId: Record<string, Residual[]>,
): [string, Level][] {
  const means = branches.map(({ id, formatLevel }) => {
    const residuals = residualsByStoreId[id] ?? [];
    const priceCount = residuals.length;
    const variance = BRANCH_DEVIATION ** 2 + NOISE_DEVIATION ** 2 / priceCount;
    const mean =
      priceCount && meanBy(residuals, ({ value }) => value - formatLevel);
    return { id, formatLevel, priceCount, mean, variance };
  });
  const chainVariance =
    1 / (CHAIN_DEVIATION ** -2 + sumBy(means, ({ variance }) => 1 / variance));
  const chainLevel =
    chainVariance * sumBy(means, ({ mean, variance }) => mean / variance);
  return means.map(({ id, formatLevel, priceCount, mean, variance }) => {
    const ownShare = BRANCH_DEVIATION ** 2 / variance;
    const standardError = Math.sqrt(
      (1 - ownShare) * BRANCH_DEVIATION ** 2 +
        (1 - ownShare) ** 2 * chainVariance,
    );
    const logRatio = formatLevel + chainLevel + ownShare * (mean - chainLevel);
    return [id, { logRatio, standardError, priceCount }];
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

/** Returns the level of each store whose chain shares a product with another store, by store id. */
export function fitStoreLevels(
  products: ProductSamples[],
  stores: ChainStore[],
): Map<string, FittedStoreLevel> {
  const sharedProducts = products.filter(({ prices }) => prices.length > 1);
  const branches = stores.map((store) => ({
    id: store.id,
    chainId: store.chainId ?? store.id,
    formatLevel: getFormatLevel(store),
  }));
  const chains = Object.values(groupBy(branches, ({ chainId }) => chainId));
  let levels = new Map<string, Level>();
  let residualsByStoreId: Record<string, Residual[]> = {};
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    residualsByStoreId = groupBy(
      listResiduals(sharedProducts, levels),
      ({ storeId }) => storeId,
    );
    levels = new Map(
      chains.flatMap((chain) =>
        chain.some(({ id }) => id in residualsByStoreId)
          ? fitChain(chain, residualsByStoreId)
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
