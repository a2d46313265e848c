import { getCellId } from "@notinha/domain/geography/cells";
import type { Observation } from "@notinha/domain/prices/observation";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { groupBy, uniq } from "es-toolkit";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { loadCatalogIndex } from "../products/load-catalog";
import { requireStore } from "../stores/find-store";
import { createBatchWriter } from "./batch-writer";
import { limitEntries } from "./cell-entries";
import {
  getCellReference,
  getObservationCollection,
  getPriceCellCollection,
  getPriceHistoryCollection,
  getStorePriceCollection,
  STORE_PRICE_COLLECTION_ID,
} from "./collections";
import { type CellDocuments, deriveIndex } from "./derive-index";
import {
  createKindCell,
  getKindCellCollection,
  getKindCellId,
  getKindCellReference,
  getProductFamily,
  type KindCellKey,
  type ProductEntries,
} from "./kind-cells";
import {
  buildSampleDocument,
  getSampleCollection,
  selectStoredSamples,
} from "./price-samples";
import { refreshCellSummary } from "./refresh-cell-summaries";
import { completeKindCellBackfill } from "./sync-kind-cells";

const PAGE_SIZE = 5000;

export const INDEX_COLLECTION_IDS = [
  getPriceCellCollection.collectionId,
  getPriceHistoryCollection.collectionId,
  getKindCellCollection.collectionId,
  getSampleCollection.collectionId,
  STORE_PRICE_COLLECTION_ID,
];

/** Yields each product's id with its observations, newest first. */
async function* iterateProducts(
  firestore: Firestore,
): AsyncGenerator<[string, Observation[]]> {
  const query = getObservationCollection(firestore)
    .orderBy("productId")
    .orderBy("orderKey", "desc");
  let product: [string, Observation[]] | null = null;
  for await (const page of iteratePages(query, PAGE_SIZE)) {
    for (const observation of listData(page)) {
      if (product && product[0] !== observation.productId) {
        yield product;
        product = null;
      }
      product ??= [observation.productId, []];
      product[1].push(observation);
    }
  }
  if (product) yield product;
}

/** Returns the index's documents by path, without their contents. */
async function listIndexReferences(
  firestore: Firestore,
): Promise<Map<string, DocumentReference>> {
  const references = new Map<string, DocumentReference>();
  for (const collectionId of INDEX_COLLECTION_IDS) {
    const query = firestore.collectionGroup(collectionId).select();
    for await (const page of iteratePages(query, PAGE_SIZE))
      for (const { ref } of page) references.set(ref.path, ref);
  }
  return references;
}

/**
 * Derives the whole index from the observations and deletes every other index document.
 * It uses no transactions, so a price that changes while it runs needs another run.
 */
export async function rebuildPriceIndex(
  services: Pick<FunctionServices, "firestore" | "clock">,
): Promise<void> {
  const { firestore } = services;
  const catalog = await loadCatalogIndex(services);
  const familyEntries: (KindCellKey & ProductEntries)[] = [];
  const obsoleteReferences = await listIndexReferences(firestore);
  const writer = createBatchWriter(firestore);
  const stores = new Map<string, StoreSummary>();
  async function loadStore(storeId: string): Promise<StoreSummary> {
    const store =
      stores.get(storeId) ?? (await requireStore(firestore, storeId));
    stores.set(storeId, store);
    return store;
  }

  async function writeDocument<Data extends object>(
    reference: DocumentReference<Data>,
    data: Data,
  ): Promise<void> {
    obsoleteReferences.delete(reference.path);
    await writer.set(reference, data);
  }

  for await (const [productId, productObservations] of iterateProducts(
    firestore,
  )) {
    const documents: CellDocuments = new Map();
    const observationsByStoreId = groupBy(
      productObservations,
      ({ storeId }) => storeId,
    );
    for (const [storeId, storeObservations] of Object.entries(
      observationsByStoreId,
    )) {
      const observations = storeObservations.filter(({ hidden }) => !hidden);
      const price = deriveIndex(documents, {
        productId,
        storeId,
        cellId: getCellId(await loadStore(storeId)),
        dates: uniq(observations.map(({ observedAt }) => observedAt)),
        observations,
      });
      if (price)
        await writeDocument(
          getStorePriceCollection(firestore, storeId).doc(productId),
          price,
        );
    }
    for (const document of documents.values())
      if (Object.keys(document.entries).length > 0)
        await writeDocument(
          getCellReference(firestore, document),
          limitEntries(document),
        );
    const samples = selectStoredSamples(productObservations, stores);
    if (samples.length > 0)
      await writeDocument(
        getSampleCollection(firestore).doc(productId),
        buildSampleDocument(samples),
      );
    const family = getProductFamily(catalog.getStoredProduct(productId));
    for (const { cellId, period, entries } of documents.values())
      if (family && !period)
        familyEntries.push({ family, cellId, productId, entries });
  }

  for (const products of Object.values(groupBy(familyEntries, getKindCellId))) {
    const cell = products[0] && createKindCell(products[0], products);
    if (cell) await writeDocument(getKindCellReference(firestore, cell), cell);
  }

  for (const reference of obsoleteReferences.values())
    await writer.delete(reference);
  await writer.flush();
  await completeKindCellBackfill(firestore);
  for (const cellId of uniq(familyEntries.map((entries) => entries.cellId)))
    await refreshCellSummary(services, cellId);
}
