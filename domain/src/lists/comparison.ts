import { z } from "zod";

import {
  centsSchema,
  idSchema,
  localDateSchema,
  priceCentsSchema,
  quantitySchema,
} from "../primitives";
import { storeSummarySchema } from "../stores/store";
import { comparableSubjectSchema, type ItemContent } from "./list-item";

/** Keeps a response below 100 KB, even when every name and address has the maximum length. */
export const RANKING_PAGE_SIZE = 50;

export const comparisonItemSchema = z.object({
  subject: comparableSubjectSchema,
  qty: quantitySchema,
});
export type ComparisonItem = z.infer<typeof comparisonItemSchema>;

/** A store's cheapest current price for an item. For an any-brand item, `productId` is the chosen product. */
export const offerSchema = z.object({
  productId: idSchema,
  unitPriceCents: priceCentsSchema,
  observedAt: localDateSchema,
});
export type Offer = z.infer<typeof offerSchema>;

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

export const comparisonSchema = z.object({
  itemCount: z.int(),
  ranking: z.array(rankedStoreSchema),
  nextPageIndex: z.int().nullable(),
  /** The highest full-coverage total minus the lowest. Null with fewer than two such stores. */
  savingCents: centsSchema.nullable(),
  bestPair: storePairSchema.nullable(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

const breakdownLineSchema = offerSchema.extend({
  itemId: z.string(),
  productName: z.string(),
  totalCents: centsSchema,
});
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
