import { z } from "zod";

import {
  centsSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  monthSchema,
  priceCentsSchema,
} from "../primitives";
import { productSummarySchema } from "../products/product";
import { storeMatchSchema } from "../stores/store";

/** A product as a receipt named it. `id` is null for one that was never shared. */
export const purchasedProductSchema = productSummarySchema
  .pick({
    canonicalName: true,
    barcode: true,
    unit: true,
    category: true,
    size: true,
    kind: true,
  })
  .extend({ id: idSchema.nullable() });
export type PurchasedProduct = z.infer<typeof purchasedProductSchema>;

const purchaseReceiptSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  time: localTimeSchema.nullable(),
  store: storeMatchSchema.nullable(),
  totalCents: centsSchema,
  sharedLineCount: z.int(),
  lines: z.array(
    z.object({
      /** An index of the month's `products`. */
      productIndex: z.int(),
      qty: z.number(),
      /** After the line's discount. */
      unitPriceCents: priceCentsSchema,
    }),
  ),
});
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;

/** Everything that one user bought in a month, shared or not. It is derived from their published receipts. */
export const purchaseMonthSchema = z.object({
  month: monthSchema,
  /** The `revision` of the month's spending when this was derived. */
  revision: z.string(),
  products: z.array(purchasedProductSchema),
  receipts: z.array(purchaseReceiptSchema),
});
export type PurchaseMonth = z.infer<typeof purchaseMonthSchema>;
