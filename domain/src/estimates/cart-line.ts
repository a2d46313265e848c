import { z } from "zod";

import { priceSchema } from "../prices/price";
import { centsSchema } from "../primitives";
import { productSummarySchema } from "../products/product";

/**
 * What a line's price rests on: the store's own `current` or `older` price, the prices at its `chain`'s
 * other stores, or only the typical price and the store's price `level`.
 */
const priceSourceSchema = z.enum(["current", "older", "chain", "level"]);

/** What to buy for one item at one store. `quantity` counts whole packs, or kilograms or litres of loose goods. */
export const cartLineSchema = z.object({
  product: productSummarySchema,
  quantity: z.number().positive(),
  unitPriceCents: centsSchema,
  totalCents: centsSchema,
  source: priceSourceSchema,
  /** The store's own latest price, when the line rests on one. */
  lastPrice: priceSchema
    .pick({ unitPriceCents: true, observedAt: true })
    .nullable(),
});
export type CartLine = z.infer<typeof cartLineSchema>;
