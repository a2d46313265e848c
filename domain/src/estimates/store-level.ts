import { mapValues, pickBy } from "es-toolkit";
import { z } from "zod";

import {
  type ProductCategory,
  productCategorySchema,
} from "../products/product";

/** A price differs from its store's level by about 17%, so fewer prices leave an error above 4%. */
export const MIN_LEVEL_PRICE_COUNT = 15;
/** A category starts from its store's level, which leaves about the same error with fewer prices. */
const MIN_CATEGORY_PRICE_COUNT = 8;

/** How a store's prices compare with the typical ones, as the natural logarithm of their ratio. */
export type FittedLevel = {
  logRatio: number;
  /** The latest prices behind it. Only products that another store also sells count. */
  priceCount: number;
};

export type FittedStoreLevel = FittedLevel & {
  /** Of `logRatio`. */
  standardError: number;
  categories: Partial<Record<ProductCategory, FittedLevel>>;
};

const levelSchema = z.object({
  /** 0.94 is 6% below typical. */
  level: z.number().positive(),
  priceCount: z.int(),
});

/** A store's price level as users see it. */
export const storeLevelSchema = levelSchema.extend({
  categories: z.partialRecord(productCategorySchema, levelSchema),
});
export type StoreLevel = z.infer<typeof storeLevelSchema>;

function toLevel({
  logRatio,
  priceCount,
}: FittedLevel): z.infer<typeof levelSchema> {
  return { level: Number(Math.exp(logRatio).toFixed(3)), priceCount };
}

/** Returns null for a store with too few prices, and leaves out the categories with too few. */
export function toStoreLevel(fitted: FittedStoreLevel): StoreLevel | null {
  if (fitted.priceCount < MIN_LEVEL_PRICE_COUNT) return null;
  const categories = pickBy(
    fitted.categories,
    (level) => (level?.priceCount ?? 0) >= MIN_CATEGORY_PRICE_COUNT,
  ) as Record<ProductCategory, FittedLevel>;
  return { ...toLevel(fitted), categories: mapValues(categories, toLevel) };
}
