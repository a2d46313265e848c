import { z } from "zod";

import { idSchema } from "../primitives";
import { withMigrations } from "../stored-format";
import { cleanText } from "../text";
import { describeProduct } from "./describe-product";
import {
  addNameReading,
  chooseName,
  createReading,
  type NameReading,
  nameReadingSchema,
} from "./name-readings";
import { MAX_PRODUCT_NAME_LENGTH, productSummarySchema } from "./product";
import { FALLBACK_NAME } from "./product-name";

/** Version 1 accepted names without a visible character. */
export function repairProductName(name: unknown): string {
  const text = typeof name === "string" ? cleanText(name) : "";
  return text.slice(0, MAX_PRODUCT_NAME_LENGTH) || FALLBACK_NAME;
}

export const storedProductSchema = withMigrations(
  productSummarySchema.extend({
    mergedIntoId: idSchema.nullable(),
    /** The texts that `canonicalName` is chosen from. */
    readings: z.array(nameReadingSchema).default([]),
    /** True once a moderator has named the product. */
    isNameFinal: z.boolean().default(false),
    /** True for the blank document that tells each instance's index of a removal. */
    isRemoved: z.boolean().default(false),
  }),
  [
    (product) => ({
      ...product,
      canonicalName: repairProductName(product.canonicalName),
    }),
  ],
);
export type StoredProduct = z.infer<typeof storedProductSchema>;

type ProductIdentity = Pick<StoredProduct, "id" | "barcode" | "unit">;

/** Derives the name from the readings, and the brand, category, size and kind from the name. */
export function deriveProduct(product: StoredProduct): StoredProduct {
  const canonicalName =
    (product.isNameFinal ? null : chooseName(product.readings)) ??
    product.canonicalName;
  return {
    ...product,
    canonicalName,
    ...describeProduct(canonicalName, product.unit),
  };
}

/** `canonicalName` applies when there are no `readings`. */
export function createStoredProduct(
  identity: ProductIdentity,
  canonicalName: string,
  readings: NameReading[] = [],
): StoredProduct {
  return deriveProduct({
    ...identity,
    ...describeProduct(canonicalName, identity.unit),
    canonicalName,
    imageUrl: null,
    mergedIntoId: null,
    readings,
    isNameFinal: false,
    isRemoved: false,
  });
}

/** Returns the product under the best of its readings and `newReadings`. */
export function improveName(
  product: StoredProduct,
  newReadings: NameReading[],
): StoredProduct {
  if (product.isNameFinal || newReadings.length === 0) return product;
  const readings =
    product.readings.length > 0
      ? product.readings
      : [createReading(product.canonicalName, "stored")];
  return deriveProduct({
    ...product,
    readings: newReadings.reduce(addNameReading, readings),
  });
}
