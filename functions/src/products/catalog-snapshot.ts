import { randomUUID } from "node:crypto";
import { gunzipSync, gzipSync } from "node:zlib";

import type { CatalogProduct } from "@notinha/domain/products/catalog-index";
import { repairProductName } from "@notinha/domain/products/stored-product";
import { chunk, range } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";

import { getDocumentsById } from "../core/collection";
import { deleteMatchingDocuments } from "../core/delete-documents";
import {
  getCatalogManifestCollection,
  getCatalogPageCollection,
} from "./collections";

/** About 100 KB a page, compressed. */
const PRODUCTS_PER_PAGE = 2000;

/** `products` has every change that was committed before `syncedAt`. */
export type CatalogSnapshot = { products: CatalogProduct[]; syncedAt: number };

function getManifestReference(firestore: Firestore) {
  return getCatalogManifestCollection(firestore).doc("current");
}

export async function getSnapshotTime(firestore: Firestore): Promise<number> {
  return (await getManifestReference(firestore).get()).data()?.syncedAt ?? 0;
}

/** A page is not validated, for the sake of cold starts, so the one fault that version 1 allowed is repaired here. */
function parsePage(content: string): CatalogProduct[] {
  const products = JSON.parse(
    gunzipSync(Buffer.from(content, "base64")).toString(),
  ) as CatalogProduct[];
  return products.map((product) => ({
    ...product,
    canonicalName: repairProductName(product.canonicalName),
  }));
}

/** Returns an empty snapshot when there is none or a page is missing, so that the products themselves are read. */
export async function readCatalogSnapshot(
  firestore: Firestore,
): Promise<CatalogSnapshot> {
  const emptySnapshot = { products: [], syncedAt: 0 };
  const manifest = (await getManifestReference(firestore).get()).data();
  if (!manifest) return emptySnapshot;
  const pageIds = range(manifest.pageCount).map(
    (pageIndex) => `${manifest.snapshotId}-${pageIndex}`,
  );
  const pages = await getDocumentsById(
    getCatalogPageCollection(firestore),
    pageIds,
  );
  if (pages.size < manifest.pageCount) return emptySnapshot;
  const products = [...pages.values()].flatMap((page) =>
    parsePage(page.products),
  );
  return { products, syncedAt: manifest.syncedAt };
}

/** Writes the pages before the manifest, and keeps the previous snapshot for instances that are still loading it. */
export async function writeCatalogSnapshot(
  firestore: Firestore,
  { products, syncedAt }: CatalogSnapshot,
): Promise<void> {
  const collection = getCatalogPageCollection(firestore);
  const previousSyncedAt = await getSnapshotTime(firestore);
  const snapshotId = randomUUID();
  const pages = chunk(products, PRODUCTS_PER_PAGE);
  for (const [pageIndex, pageProducts] of pages.entries())
    await collection.doc(`${snapshotId}-${pageIndex}`).set({
      syncedAt,
      products: gzipSync(JSON.stringify(pageProducts)).toString("base64"),
    });

  await getManifestReference(firestore).set({
    snapshotId,
    pageCount: pages.length,
    syncedAt,
  });
  await deleteMatchingDocuments(
    collection.where("syncedAt", "<", Math.min(previousSyncedAt, syncedAt)),
  );
}
