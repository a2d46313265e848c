import { idSchema } from "@notinha/domain/primitives";
import type { ProductSummary } from "@notinha/domain/products/product";
import { uniq } from "es-toolkit";
import { FieldPath, type Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineCollection, listData } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { loadCatalogIndex } from "../products/load-catalog";
import { scheduleCellSummaries } from "./cell-summaries";
import {
  type CellDocument,
  getCellReference,
  getPriceCellCollection,
} from "./collections";
import { getProductFamily, prepareKindCellUpdate } from "./kind-cells";

/** Copying a document takes one transaction, so a page fits well within a maintenance run. */
const PAGE_SIZE = 500;

/** `indexBackfills/kindCells`: how far the `priceCells` documents that predate `kindCells` have been copied. */
const getBackfillCollection = defineCollection(
  "indexBackfills",
  z.object({ lastDocumentId: idSchema.nullable(), isComplete: z.boolean() }),
);

/** Copies the document's entries to `family`, or removes them there when the product belongs to another family. */
function syncKindCell(
  firestore: Firestore,
  priceCell: CellDocument,
  family: string,
  isMember: boolean,
): Promise<void> {
  const { productId, cellId } = priceCell;
  return firestore.runTransaction(async (transaction) => {
    const current = isMember
      ? await transaction.get(getCellReference(firestore, priceCell))
      : null;
    const update = await prepareKindCellUpdate(
      firestore,
      transaction,
      { family, cellId },
      { productId, entries: current?.data()?.entries ?? {} },
    );
    update.write();
  });
}

/** Moves a product's prices out of the family of `previousProduct`, after its kind has changed. */
export async function moveProductFamily(
  services: FunctionServices,
  previousProduct: Pick<ProductSummary, "id" | "kind">,
): Promise<void> {
  const { firestore } = services;
  const catalog = await loadCatalogIndex(services);
  const family = getProductFamily(catalog.getStoredProduct(previousProduct.id));
  const families = uniq([getProductFamily(previousProduct), family]);
  const query = getPriceCellCollection(firestore).where(
    "productId",
    "==",
    previousProduct.id,
  );
  for await (const page of iteratePages(query, PAGE_SIZE))
    for (const priceCell of listData(page))
      for (const name of families)
        if (name)
          await syncKindCell(firestore, priceCell, name, name === family);
}

/** A maintenance task that copies one page of an index that was written before `kindCells` existed. */
export async function backfillKindCells(
  services: FunctionServices,
): Promise<void> {
  const { firestore } = services;
  const reference = getBackfillCollection(firestore).doc("kindCells");
  const state = (await reference.get()).data();
  if (state?.isComplete) return;

  const query = getPriceCellCollection(firestore)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const { docs } = await (
    state?.lastDocumentId ? query.startAfter(state.lastDocumentId) : query
  ).get();
  const catalog = await loadCatalogIndex(services);
  const priceCells = listData(docs);
  for (const priceCell of priceCells) {
    const product = catalog.getStoredProduct(priceCell.productId);
    const family = getProductFamily(product);
    if (family) await syncKindCell(firestore, priceCell, family, true);
  }
  await scheduleCellSummaries(
    services,
    priceCells.map(({ cellId }) => cellId),
  );
  await reference.set({
    lastDocumentId: docs.at(-1)?.id ?? null,
    isComplete: docs.length < PAGE_SIZE,
  });
}

export async function completeKindCellBackfill(
  firestore: Firestore,
): Promise<void> {
  await getBackfillCollection(firestore)
    .doc("kindCells")
    .set({ lastDocumentId: null, isComplete: true });
}
