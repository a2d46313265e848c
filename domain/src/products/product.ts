import { z } from "zod";

import { idSchema } from "../primitives";
import { createTextSchema } from "../text";

export const productCategorySchema = z.enum([
  "produce",
  "meat",
  "fish",
  "deli",
  "dairy",
  "eggs",
  "bakery",
  "grains",
  "pasta",
  "pantry",
  "condiments",
  "coffee",
  "snacks",
  "sweets",
  "frozen",
  "beverages",
  "alcohol",
  "cleaning",
  "personalCare",
  "pharmacy",
  "baby",
  "pet",
  "household",
  "other",
]);
export type ProductCategory = z.infer<typeof productCategorySchema>;

/** What a unit price buys: one pack, one kilogram or one litre. */
export const saleUnitSchema = z.enum(["un", "kg", "l"]);
export type SaleUnit = z.infer<typeof saleUnitSchema>;

/** The whole content of a pack: 12 × 350 ml is 4,200 ml. */
export const packSizeSchema = z.object({
  amount: z.number().positive(),
  unit: z.enum(["g", "ml", "un"]),
});
export type PackSize = z.infer<typeof packSizeSchema>;

export const MAX_PRODUCT_NAME_LENGTH = 120;
export const productNameSchema = createTextSchema(MAX_PRODUCT_NAME_LENGTH).min(
  1,
);

/** The public fields of a product. */
export const productSummarySchema = z.object({
  id: idSchema,
  canonicalName: productNameSchema,
  barcode: z.string().nullable(),
  brand: z.string().nullable(),
  unit: saleUnitSchema,
  imageUrl: z.string().nullable(),
  category: productCategorySchema,
  size: packSizeSchema.nullable(),
  /** What the product is, without brand or size, such as "Arroz Branco". */
  kind: z.string().nullable(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

/** A text match below this confidence is offered to the user instead of being applied. */
export const MIN_MATCH_CONFIDENCE = 0.6;

/** The product proposed for a receipt line. */
export const productMatchSchema = z.object({
  /** Null when publishing the line would create a product. */
  productId: idSchema.nullable(),
  productName: productNameSchema,
  category: productCategorySchema,
  /** Products for the user to confirm, best first. Empty when there is nothing to ask. */
  candidates: z.array(
    productSummarySchema
      .pick({ id: true, canonicalName: true, category: true })
      .extend({
        /** True for the one candidate, if any, that is likelier than all others and a new product together. */
        isLikely: z.boolean().default(false),
      }),
  ),
});
export type ProductMatch = z.infer<typeof productMatchSchema>;

/** A set of interchangeable products: one kind in one size, of any brand. */
export type ProductKind = Pick<ProductSummary, "size" | "unit" | "category"> & {
  kind: string;
};
