import { AppError } from "@notinha/domain/errors";
import type { ProductSummary } from "@notinha/domain/products/product";
import {
  deriveProduct,
  type StoredProduct,
} from "@notinha/domain/products/stored-product";
import { cleanText } from "@notinha/domain/text";
import { isEqual } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";

import { requireData } from "../core/collection";
import { deleteMatchingDocuments } from "../core/delete-documents";
import type { FunctionServices } from "../core/services";
import { getProductCollection, writeProduct } from "./collections";
import { toProductSummary } from "./get-products";
import { queryProposals } from "./name-proposals";

/** Applies `change` to the current document, unless the product was removed, and writes only a difference. */
export function changeProduct(
  firestore: Firestore,
  productId: string,
  change: (product: StoredProduct) => StoredProduct,
): Promise<StoredProduct> {
  return firestore.runTransaction(async (transaction) => {
    const product = requireData(
      await transaction.get(getProductCollection(firestore).doc(productId)),
    );
    const changedProduct = product.isRemoved ? product : change(product);
    if (!isEqual(changedProduct, product))
      writeProduct(firestore, transaction, changedProduct);
    return changedProduct;
  });
}

/** Gives a product a moderator's name, which no reading replaces. The brand, category, size and kind follow it. */
export async function renameProduct(
  { firestore }: FunctionServices,
  productId: string,
  name: string,
): Promise<ProductSummary> {
  const renamedProduct = await changeProduct(firestore, productId, (product) =>
    deriveProduct({
      ...product,
      canonicalName: cleanText(name),
      readings: [],
      isNameFinal: true,
    }),
  );
  await deleteMatchingDocuments(
    queryProposals(firestore, "productId", productId),
  );
  return toProductSummary(renamedProduct);
}

/** From now on the source's id, barcode and learned matches lead to the target. Repeating a merge changes nothing. */
export function markProductMerged(
  { firestore }: Pick<FunctionServices, "firestore">,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const collection = getProductCollection(firestore);
  return firestore.runTransaction(async (transaction) => {
    const source = requireData(await transaction.get(collection.doc(sourceId)));
    const target = requireData(await transaction.get(collection.doc(targetId)));
    if (source.mergedIntoId === targetId) return;
    if (sourceId === targetId || source.mergedIntoId || target.mergedIntoId)
      throw new AppError(
        "invalidInput",
        `sourceId ${sourceId} and targetId ${targetId} must be different unmerged products`,
      );
    if (source.unit !== target.unit)
      throw new AppError(
        "invalidInput",
        `sourceId ${sourceId} has unit ${source.unit}, but targetId ${targetId} has unit ${target.unit}`,
      );
    writeProduct(firestore, transaction, { ...source, mergedIntoId: targetId });
  });
}
