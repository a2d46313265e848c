import { z } from "zod";

import { areaSchema } from "../geography/area";
import { type OperationContracts } from "../operation";
import { idSchema, localDateSchema, priceCentsSchema } from "../primitives";
import {
  productNameSchema,
  productSummarySchema,
  saleUnitSchema,
} from "../products/product";
import { storeSummarySchema } from "../stores/store";
import { historyDayCountSchema, historyPointSchema } from "./history";
import { flagReasonSchema } from "./observation";
import { areaPriceSchema, priceSchema } from "./price";
import { trendSchema } from "./trend";

export const PRICE_ERROR_CODES = ["tooManyReports"] as const;

export const MAX_SEARCH_QUERY_LENGTH = 100;
const searchQuerySchema = z.string().trim().max(MAX_SEARCH_QUERY_LENGTH);

const productAreaSchema = z.object({ productId: idSchema, area: areaSchema });

const productOfferSchema = z.object({
  product: productSummarySchema,
  /** The cheapest current price nearby, or else the newest stale one. */
  bestPrice: areaPriceSchema.nullable(),
});
export type ProductOffer = z.infer<typeof productOfferSchema>;

const productPricesSchema = z.object({
  /** Its id differs from `productId` after a merge. */
  product: productSummarySchema,
  /** Every store's price, in the order of `sortPrices`, nearest first among equals. */
  prices: z.array(priceSchema.extend({ storeId: idSchema })),
  /** The stores of the first prices only. Map already has the others. */
  stores: z.array(storeSummarySchema),
});

const shelfSubjectSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("barcode"),
    barcode: z.string().regex(/^\d{8,14}$/),
  }),
  z.object({ type: z.literal("product"), productId: idSchema }),
  z.object({ type: z.literal("kind"), kind: productNameSchema }),
]);
export type ShelfSubject = z.infer<typeof shelfSubjectSchema>;

/** A price per kilogram of a very small pack can exceed the limit of a price. */
const shelfReferenceSchema = z.object({
  unitPriceCents: z.int().positive(),
  observedAt: localDateSchema,
});

/** For a search that names a kind: its cheapest products by price per kilogram, litre or piece. */
const kindOffersSchema = z.object({
  kind: z.string(),
  offers: z.array(productOfferSchema),
});
export type KindOffers = z.infer<typeof kindOffersSchema>;

const priceDropSchema = z.object({
  product: productSummarySchema,
  price: areaPriceSchema,
  previousUnitPriceCents: priceCentsSchema,
});
export type PriceDrop = z.infer<typeof priceDropSchema>;

const storeItemSchema = priceSchema.extend({ product: productSummarySchema });
export type StoreItem = z.infer<typeof storeItemSchema>;

const storeCursorSchema = z.object({
  observedAt: localDateSchema,
  productId: idSchema,
});
export type StoreCursor = z.infer<typeof storeCursorSchema>;

/** A report names the price as the user saw it, so that no response needs an observation's id. */
export const priceReportSchema = z.object({
  productId: idSchema,
  storeId: idSchema,
  observedAt: localDateSchema,
  unitPriceCents: priceCentsSchema,
  reason: flagReasonSchema,
});
export type PriceReport = z.infer<typeof priceReportSchema>;

/**
 * - `alreadyReviewed`: a moderator restored the price after the caller's earlier report.
 * - `notShown`: the price was hidden, corrected or withdrawn meanwhile.
 */
export const reportOutcomeSchema = z.enum([
  "recorded",
  "alreadyReported",
  "alreadyReviewed",
  "notShown",
]);
export type ReportOutcome = z.infer<typeof reportOutcomeSchema>;

export const priceOperations = {
  searchProducts: {
    access: "user",
    dependsOn: ["prices", "products"],
    input: z.object({ query: searchQuerySchema.min(1), area: areaSchema }),
    output: z.object({
      results: z.array(productOfferSchema),
      kindOffers: kindOffersSchema.nullable(),
    }),
  },
  getProductPrices: {
    access: "user",
    dependsOn: ["prices", "products", "stores"],
    input: productAreaSchema,
    output: productPricesSchema,
  },
  getPriceHistory: {
    access: "user",
    dependsOn: ["prices"],
    input: productAreaSchema.extend({ dayCount: historyDayCountSchema }),
    output: z.object({
      points: z.array(historyPointSchema),
      trend: trendSchema.nullable(),
    }),
  },
  listCheaperEquivalents: {
    access: "user",
    dependsOn: ["prices", "products"],
    input: productAreaSchema,
    output: z.object({ equivalents: z.array(productOfferSchema) }),
  },
  getShelfPrices: {
    access: "user",
    dependsOn: ["prices", "products", "stores"],
    input: z.object({ subject: shelfSubjectSchema, area: areaSchema }),
    output: z.object({
      /** Null for a kind and for an unknown barcode. */
      productPrices: productPricesSchema.nullable(),
      productReferences: z.array(shelfReferenceSchema),
      kindReferences: z.array(
        shelfReferenceSchema.extend({ unit: saleUnitSchema }),
      ),
      kindOffers: z.array(productOfferSchema),
    }),
  },
  listPriceDrops: {
    access: "user",
    dependsOn: ["prices", "products"],
    input: z.object({ area: areaSchema }),
    output: z.object({ drops: z.array(priceDropSchema) }),
  },
  listStorePrices: {
    access: "user",
    dependsOn: ["prices", "products", "stores"],
    input: z.object({
      storeId: idSchema,
      query: searchQuerySchema,
      cursor: storeCursorSchema.nullable(),
    }),
    output: z.object({
      store: storeSummarySchema,
      items: z.array(storeItemSchema),
      nextCursor: storeCursorSchema.nullable(),
    }),
  },
} satisfies OperationContracts;
