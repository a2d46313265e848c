import { z } from "zod";

import { parsePriceInput, parseQuantityInput } from "../../decimal-input";
import { productNameSchema, saleUnitSchema } from "../../products/product";

/** The line editor's fields, from typed text to stored values. */
export const lineFormSchema = z.object({
  productName: productNameSchema,
  qty: z.string().transform(parseQuantityInput).pipe(z.number()),
  unit: saleUnitSchema,
  unitPriceCents: z.string().transform(parsePriceInput).pipe(z.number()),
});
