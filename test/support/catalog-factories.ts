import { randomUUID } from "node:crypto";

import { describeProduct } from "@notinha/domain/products/describe-product";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { FunctionServices } from "@notinha/functions/core/services";
import { createBatchWriter } from "@notinha/functions/prices/batch-writer";
import { writeProduct } from "@notinha/functions/products/collections";
import {
  getStoreCollection,
  type Store,
} from "@notinha/functions/stores/collections";
import { prepareStoreSave } from "@notinha/functions/stores/save-store";
import { writeStoreCells } from "@notinha/functions/stores/store-cells";

import { buildStore } from "./store-factories";

/** The brand, category, size and kind follow `canonicalName` unless they are given. */
export function buildProduct(
  overrides: Partial<ProductSummary> = {},
): ProductSummary {
  const { canonicalName = "Arroz Branco Camil 5 kg", unit = "un" } = overrides;
  return {
    id: randomUUID(),
    canonicalName,
    unit,
    barcode: null,
    imageUrl: null,
    ...describeProduct(canonicalName, unit),
    ...overrides,
  };
}

export async function addProduct(
  { firestore }: FunctionServices,
  overrides: Partial<ProductSummary> = {},
): Promise<ProductSummary> {
  const product = buildProduct(overrides);
  const batch = firestore.batch();
  writeProduct(firestore, batch, { ...product, mergedIntoId: null });
  await batch.commit();
  return product;
}

function buildStoreDocument(
  { clock }: FunctionServices,
  overrides: Partial<Store>,
): Store {
  return {
    ...buildStore(),
    taxId: null,
    nameSource: "confirmed",
    addressSource: "confirmed",
    readings: [],
    isPinConfirmed: false,
    isListed: true,
    isImported: false,
    createdFrom: null,
    creatorId: null,
    createdAt: clock.getTime(),
    ...overrides,
  };
}

/** Stores of one cell contend for its document, so add them one after another. */
export function addStore(
  services: FunctionServices,
  overrides: Partial<Store> = {},
): Promise<StoreSummary> {
  const store = buildStoreDocument(services, overrides);
  return services.firestore.runTransaction(async (transaction) => {
    const save = await prepareStoreSave(services, transaction, store, null);
    save.write();
    return save.result;
  });
}

/** `addStore` rewrites a cell for each store, which is too slow for thousands. */
export async function addStoresInBulk(
  services: FunctionServices,
  stores: StoreSummary[],
): Promise<void> {
  const { firestore } = services;
  const writer = createBatchWriter(firestore);
  const documents = stores.map((store) => buildStoreDocument(services, store));
  for (const store of documents)
    await writer.set(getStoreCollection(firestore).doc(store.id), store);
  await writer.flush();
  await writeStoreCells(firestore, documents);
}
