import { idSchema } from "@notinha/domain/primitives";
import type { CatalogProduct } from "@notinha/domain/products/catalog-index";
import { learnedMatchSchema } from "@notinha/domain/products/learned-match";
import { productSummarySchema } from "@notinha/domain/products/product";
import {
  type DocumentReference,
  FieldValue,
  type Firestore,
} from "firebase-admin/firestore";
import { z } from "zod";

import { defineCollection } from "../core/collection";

/** Documents also have `updatedAt`, which only `writeProduct` sets and only the index's query reads. */
export const getProductCollection = defineCollection(
  "products",
  productSummarySchema.extend({ mergedIntoId: idSchema.nullable() }),
);

export const getLearnedMatchCollection = defineCollection(
  "learnedMatches",
  learnedMatchSchema,
);

/** The one document, `current`, that names the newest complete snapshot of the products. */
export const getCatalogManifestCollection = defineCollection(
  "catalogManifests",
  z.object({ snapshotId: idSchema, pageCount: z.int(), syncedAt: z.int() }),
);

/** Up to 2,000 products of a snapshot, as gzipped JSON in Base64. */
export const getCatalogPageCollection = defineCollection(
  "catalogPages",
  z.object({ syncedAt: z.int(), products: z.string() }),
);

type ProductWriter = {
  set: (
    reference: DocumentReference<CatalogProduct>,
    product: CatalogProduct,
  ) => unknown;
};

/** `updatedAt` is the database's time, because it is compared with the read times of other instances. */
export function writeProduct(
  firestore: Firestore,
  writer: ProductWriter,
  product: CatalogProduct,
): void {
  const stampedProduct = {
    ...product,
    updatedAt: FieldValue.serverTimestamp(),
  };
  writer.set(getProductCollection(firestore).doc(product.id), stampedProduct);
}
