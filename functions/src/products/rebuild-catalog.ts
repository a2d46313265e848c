import { saleUnitSchema } from "@notinha/domain/products/product";
import {
  createStoredProduct,
  deriveProduct,
  repairProductName,
  type StoredProduct,
} from "@notinha/domain/products/stored-product";
import { idSchema } from "@notinha/domain/primitives";
import { isEqual } from "es-toolkit";
import type {
  Firestore,
  QueryDocumentSnapshot,
} from "firebase-admin/firestore";
import { z } from "zod";

import { findData } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { getProductCollection, writeProduct } from "./collections";
import { rewriteCatalogSnapshot } from "./load-catalog";
import { changeProduct } from "./update-product";

const PAGE_SIZE = 1000;

const recoverableFieldsSchema = z.object({
  barcode: z.string().nullable().catch(null),
  unit: saleUnitSchema.catch("un"),
  mergedIntoId: idSchema.nullable().catch(null),
});

/** Builds a valid product from what can be read of a document that its schema refuses. */
function recoverProduct(
  snapshot: QueryDocumentSnapshot<StoredProduct>,
): StoredProduct {
  const { mergedIntoId, ...identity } = recoverableFieldsSchema.parse({
    barcode: snapshot.get("barcode"),
    unit: snapshot.get("unit"),
    mergedIntoId: snapshot.get("mergedIntoId"),
  });
  return {
    ...createStoredProduct(
      { id: snapshot.id, ...identity },
      repairProductName(snapshot.get("canonicalName")),
    ),
    mergedIntoId,
  };
}

async function rebuildProduct(
  firestore: Firestore,
  snapshot: QueryDocumentSnapshot<StoredProduct>,
): Promise<void> {
  const product = findData(snapshot);
  if (!product) {
    const batch = firestore.batch();
    writeProduct(firestore, batch, recoverProduct(snapshot));
    await batch.commit();
  } else if (!isEqual(product, deriveProduct(product)))
    await changeProduct(firestore, snapshot.id, deriveProduct);
}

/** Reads every product again with the present vocabulary, repairs unreadable ones, writes a snapshot and returns its size. */
export async function rebuildSearchIndex({
  firestore,
}: Pick<FunctionServices, "firestore">): Promise<number> {
  for await (const snapshots of iteratePages(
    getProductCollection(firestore),
    PAGE_SIZE,
  ))
    await Promise.all(
      snapshots.map((snapshot) => rebuildProduct(firestore, snapshot)),
    );
  return rewriteCatalogSnapshot(firestore);
}
