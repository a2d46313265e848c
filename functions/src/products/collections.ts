import { idSchema } from "@notinha/domain/primitives";
import { learnedMatchSchema } from "@notinha/domain/products/learned-match";
import { productNameSchema } from "@notinha/domain/products/product";
import {
  type StoredProduct,
  storedProductSchema,
} from "@notinha/domain/products/stored-product";
import {
  type DocumentReference,
  FieldValue,
  type Firestore,
} from "firebase-admin/firestore";
import { z } from "zod";

import { defineCollection } from "../core/collection";

/** Documents also have `updatedAt`, which only `writeProduct` sets and only queries read. */
export const getProductCollection = defineCollection(
  "products",
  storedProductSchema,
);

export const getLearnedMatchCollection = defineCollection(
  "learnedMatches",
  learnedMatchSchema,
);

const nameProposalSchema = z.object({
  id: idSchema,
  productId: idSchema,
  userId: idSchema,
  name: productNameSchema,
  createdAt: z.int(),
});
export type ProductNameProposal = z.infer<typeof nameProposalSchema>;

/** A typed name that only its author sees, until a second user types it or a moderator approves it. */
export const getProductNameProposalCollection = defineCollection(
  "productNameProposals",
  nameProposalSchema,
);

/** The operator's catalogue, by barcode. An entry is no product, so Search never sees it. */
export const getCatalogEntryCollection = defineCollection(
  "catalogEntries",
  z.object({ name: productNameSchema }),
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
    reference: DocumentReference<StoredProduct>,
    product: StoredProduct,
  ) => unknown;
};

/** `updatedAt` is the database's time, because it is compared with the read times of other instances. */
export function writeProduct(
  firestore: Firestore,
  writer: ProductWriter,
  product: z.input<typeof storedProductSchema>,
): void {
  const stampedProduct = {
    ...storedProductSchema.parse(product),
    updatedAt: FieldValue.serverTimestamp(),
  };
  writer.set(getProductCollection(firestore).doc(product.id), stampedProduct);
}
