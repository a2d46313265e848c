import { z } from "zod";

import { cartLineSchema } from "../estimates/cart-line";
import { centsSchema, quantitySchema } from "../primitives";
import { storeSummarySchema } from "../stores/store";
import {
  comparableSubjectSchema,
  type ItemContent,
  itemIdSchema,
} from "./list-item";

/** Keeps a response below 100 KB, even when every name and address has the maximum length. */
export const RANKING_PAGE_SIZE = 50;

const MIN_SAVING_ITEM_SHARE = 0.5;

export const comparisonItemSchema = z.object({
  subject: comparableSubjectSchema,
  qty: quantitySchema,
});
export type ComparisonItem = z.infer<typeof comparisonItemSchema>;

const nearbyStoreSchema = z.object({
  store: storeSummarySchema,
  distanceMeters: z.number(),
});
export type NearbyStore = z.infer<typeof nearbyStoreSchema>;

const cartSchema = z.object({
  totalCents: centsSchema,
  pricedItemCount: z.int(),
});
export type Cart = z.infer<typeof cartSchema>;

const rankedStoreSchema = nearbyStoreSchema.extend(cartSchema.shape);
export type RankedStore = z.infer<typeof rankedStoreSchema>;

const storePairSchema = cartSchema.extend({
  /** In ranking order. */
  stores: z.tuple([nearbyStoreSchema, nearbyStoreSchema]),
});
export type StorePair = z.infer<typeof storePairSchema>;

const currentComparisonSchema = z.object({
  ranking: z.array(rankedStoreSchema),
  /** The highest full-coverage total minus the lowest. Null with fewer than two such stores. */
  savingCents: centsSchema.nullable(),
  bestPair: storePairSchema.nullable(),
});
export type CurrentComparison = z.infer<typeof currentComparisonSchema>;

export const totalRangeSchema = z.object({
  totalCents: centsSchema,
  minTotalCents: centsSchema,
  maxTotalCents: centsSchema,
});
export type TotalRange = z.infer<typeof totalRangeSchema>;

const estimatedStoreSchema = nearbyStoreSchema.extend({
  ...totalRangeSchema.shape,
  /** How many lines have a current price, an older one, or none of the store's own. */
  priceCounts: z.object({
    current: z.int(),
    older: z.int(),
    estimated: z.int(),
  }),
  hasEnoughEvidence: z.boolean(),
});
export type EstimatedStore = z.infer<typeof estimatedStoreSchema>;

const estimatedComparisonSchema = z.object({
  /** The stores with enough evidence first, each part by total. */
  ranking: z.array(estimatedStoreSchema),
  /** The items that have no price at any store, and that the totals therefore leave out. */
  unpricedItemIds: z.array(itemIdSchema),
  /** The median total of the stores with enough evidence. Null with fewer than two. */
  typicalTotalCents: centsSchema.nullable(),
  bestPair: storePairSchema.nullable(),
});
export type EstimatedComparison = z.infer<typeof estimatedComparisonSchema>;

/** Both rankings are paged together. */
export const storeComparisonSchema = z.object({
  current: currentComparisonSchema,
  estimate: estimatedComparisonSchema,
  /** Whether the estimate rests on the user's own purchases, whose stores and products may be private. */
  isFromOwnPrices: z.boolean(),
  nextPageIndex: z.int().nullable(),
});
export type StoreComparison = z.infer<typeof storeComparisonSchema>;

/** What a free user may know of an estimate: no store, and no total. */
export const comparisonPreviewSchema = z.object({
  /** The stores with enough evidence. */
  storeCount: z.int(),
  pricedItemCount: z.int(),
  /** The best store's saving against the typical total, rounded down. Null with fewer than two such stores. */
  savingCents: centsSchema.nullable(),
});
export type ComparisonPreview = z.infer<typeof comparisonPreviewSchema>;

export const comparisonViewSchema = z.enum(["estimate", "current"]);
export type ComparisonView = z.infer<typeof comparisonViewSchema>;

const breakdownLineSchema = cartLineSchema.extend({ itemId: itemIdSchema });
export type BreakdownLine = z.infer<typeof breakdownLineSchema>;

/** What to buy at one store. */
export const storeBreakdownSchema = nearbyStoreSchema.extend({
  totalCents: centsSchema,
  lines: z.array(breakdownLineSchema),
});
export type StoreBreakdown = z.infer<typeof storeBreakdownSchema>;

/** Free-text items have no prices, so they count for neither total nor coverage. */
export function getComparisonItems(items: ItemContent[]): ComparisonItem[] {
  return items.flatMap(({ subject, qty }) =>
    subject.type === "freeText" ? [] : [{ subject, qty }],
  );
}

/** Comparison opens on current prices when a store has one for every item. */
export function getDefaultView(
  { current }: StoreComparison,
  itemCount: number,
): ComparisonView {
  const isCovered = current.ranking[0]?.pricedItemCount === itemCount;
  return isCovered ? "current" : "estimate";
}

/** A saving on less than half of the items says nothing about the list. */
export function isSavingRepresentative(
  comparedItemCount: number,
  itemCount: number,
): boolean {
  return comparedItemCount >= itemCount * MIN_SAVING_ITEM_SHARE;
}

/** Returns whether each total is within the other's range. */
export function areTotalsAlike(first: TotalRange, second: TotalRange): boolean {
  const includes = (range: TotalRange, cents: number): boolean =>
    range.minTotalCents <= cents && cents <= range.maxTotalCents;
  return (
    includes(first, second.totalCents) && includes(second, first.totalCents)
  );
}
