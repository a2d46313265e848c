import { z } from "zod";

import { cartLineSchema } from "../estimates/cart-line";
import { areaSchema } from "../geography/area";
import type { OperationContracts } from "../operation";
import { centsSchema, idSchema } from "../primitives";
import { saleUnitSchema } from "../products/product";
import {
  comparisonItemSchema,
  comparisonPreviewSchema,
  storeComparisonSchema,
  comparisonViewSchema,
  storeBreakdownSchema,
  totalRangeSchema,
} from "./comparison";
import { ownPricesSchema } from "./own-prices";
import { MAX_LIST_ITEM_COUNT } from "./shopping-list";

/** The request carries the items, so that edits which are still queued are compared too. */
const cartInputSchema = z.object({
  items: z.array(comparisonItemSchema).min(1).max(MAX_LIST_ITEM_COUNT),
  area: areaSchema,
});

const comparisonInputSchema = cartInputSchema.extend({
  /** In the order of `items`. The phone has the user's purchases, so sending them costs no reads. */
  ownPrices: z.array(ownPricesSchema).max(MAX_LIST_ITEM_COUNT).default([]),
});

/** Names no store, because which store to choose is a Premium answer. */
const itemPricesSchema = z.object({
  /** The cheapest way to buy the item at a current price nearby. */
  lowestOffer: cartLineSchema.nullable(),
  /** What the whole item typically costs nearby, and its price per kilogram, litre or piece. */
  estimate: z
    .object({
      typicalCents: centsSchema,
      measurePrice: z
        .object({ cents: centsSchema, unit: saleUnitSchema })
        .nullable(),
    })
    .nullable(),
});
export type ItemPrices = z.infer<typeof itemPricesSchema>;

export const comparisonOperations = {
  getLowestPrices: {
    access: "user",
    dependsOn: ["prices", "products"],
    input: cartInputSchema,
    /** In the order of `items`. */
    output: z.object({ itemPrices: z.array(itemPricesSchema) }),
  },
  /** The estimate at one store that the user chose. An item without any price nearby has no line. */
  getStoreCart: {
    access: "user",
    dependsOn: ["prices", "stores"],
    input: comparisonInputSchema.extend({ storeId: idSchema }),
    output: storeBreakdownSchema,
  },
  previewComparison: {
    access: "user",
    dependsOn: ["prices", "stores"],
    input: comparisonInputSchema,
    output: comparisonPreviewSchema,
  },
  compareStores: {
    access: "premium",
    dependsOn: ["prices", "stores"],
    input: comparisonInputSchema.extend({
      pageIndex: z.int().min(0).max(1000),
    }),
    output: storeComparisonSchema,
  },
  getCartBreakdown: {
    access: "premium",
    dependsOn: ["prices", "stores"],
    input: comparisonInputSchema.extend({
      storeIds: z.array(idSchema).min(1).max(2),
      view: comparisonViewSchema,
    }),
    output: z.object({
      stores: z.array(storeBreakdownSchema),
      /** Of the sum of `stores`. Null for current prices. */
      range: totalRangeSchema.nullable(),
      isFromOwnPrices: z.boolean(),
    }),
  },
} satisfies OperationContracts;
