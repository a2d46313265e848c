import {
  CatalogIndex,
  type CatalogProduct,
} from "@notinha/domain/products/catalog-index";
import type { StoredProduct } from "@notinha/domain/products/stored-product";
import { milliseconds } from "date-fns";
import { isEqual } from "es-toolkit";
import {
  type Firestore,
  type QuerySnapshot,
  Timestamp,
} from "firebase-admin/firestore";

import { listData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import {
  getSnapshotTime,
  readCatalogSnapshot,
  writeCatalogSnapshot,
} from "./catalog-snapshot";
import { getProductCollection } from "./collections";
import { toProductSummary } from "./get-products";

const CHANGE_PAGE_SIZE = 2000;

/** `updatedAt` is taken shortly before its commit is visible, so each query repeats this much of the previous one. */
const COMMIT_DELAY_MS = milliseconds({ seconds: 10 });

/** A cold start reads at most about this many products on top of the snapshot's pages. */
const SNAPSHOT_CHANGE_COUNT = 100;

type Catalog = { index: CatalogIndex; syncedAt: number };

const catalogsByDatabase = new WeakMap<Firestore, Promise<Catalog>>();

function queryChanges(firestore: Firestore, syncedAt: number) {
  return getProductCollection(firestore)
    .where("updatedAt", ">=", Timestamp.fromMillis(syncedAt))
    .orderBy("updatedAt");
}

async function readChanges(
  firestore: Firestore,
  syncedAt: number,
): Promise<{ products: StoredProduct[]; syncedAt: number }> {
  const query = queryChanges(firestore, syncedAt).limit(CHANGE_PAGE_SIZE);
  const products: StoredProduct[] = [];
  let page: QuerySnapshot<StoredProduct> = await query.get();
  const readTime = page.readTime.toMillis();
  for (;;) {
    products.push(...listData(page.docs));
    if (page.size < CHANGE_PAGE_SIZE)
      return {
        products,
        syncedAt: Math.max(syncedAt, readTime - COMMIT_DELAY_MS),
      };
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

function toCatalogProduct(product: StoredProduct): CatalogProduct {
  return { ...toProductSummary(product), mergedIntoId: product.mergedIntoId };
}

function applyChange(index: CatalogIndex, storedProduct: StoredProduct): void {
  const product = toCatalogProduct(storedProduct);
  if (storedProduct.isRemoved) index.removeProduct(product.id);
  else if (!isEqual(index.getStoredProduct(product.id), product))
    index.setProduct(product);
}

async function openCatalog(firestore: Firestore): Promise<Catalog> {
  try {
    const { products, syncedAt } = await readCatalogSnapshot(firestore);
    return { index: new CatalogIndex(products), syncedAt };
  } catch (error) {
    catalogsByDatabase.delete(firestore);
    throw error;
  }
}

async function syncCatalog(firestore: Firestore): Promise<Catalog> {
  const pendingCatalog =
    catalogsByDatabase.get(firestore) ?? openCatalog(firestore);
  catalogsByDatabase.set(firestore, pendingCatalog);
  const catalog = await pendingCatalog;
  const changes = await readChanges(firestore, catalog.syncedAt);
  // A concurrent call may already have applied a later read.
  if (changes.syncedAt < catalog.syncedAt) return catalog;
  changes.products.forEach((product) => applyChange(catalog.index, product));
  catalog.syncedAt = changes.syncedAt;
  return catalog;
}

/** Returns this instance's index, with every product that was published before the call. */
export async function loadCatalogIndex({
  firestore,
}: Pick<FunctionServices, "firestore">): Promise<CatalogIndex> {
  return (await syncCatalog(firestore)).index;
}

/** A maintenance task that keeps cold starts cheap. */
export async function refreshCatalogSnapshot({
  firestore,
}: FunctionServices): Promise<void> {
  const changes = await queryChanges(
    firestore,
    await getSnapshotTime(firestore),
  )
    .limit(SNAPSHOT_CHANGE_COUNT)
    .count()
    .get();
  if (changes.data().count < SNAPSHOT_CHANGE_COUNT) return;
  const { index, syncedAt } = await syncCatalog(firestore);
  await writeCatalogSnapshot(firestore, {
    products: index.listProducts(),
    syncedAt,
  });
}

/** Writes a snapshot from the product documents alone, and returns their number. */
export async function rewriteCatalogSnapshot(
  firestore: Firestore,
): Promise<number> {
  const changes = await readChanges(firestore, 0);
  const products = changes.products
    .filter(({ isRemoved }) => !isRemoved)
    .map(toCatalogProduct);
  await writeCatalogSnapshot(firestore, { ...changes, products });
  catalogsByDatabase.delete(firestore);
  return products.length;
}
