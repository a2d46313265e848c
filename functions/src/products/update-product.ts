import { AppError } from "@notinha/domain/errors";
import { describeProduct } from "@notinha/domain/products/describe-product";
import type { ProductSummary } from "@notinha/domain/products/product";
import { collapseWhitespace } from "@notinha/domain/spelling";

import { requireData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getProductCollection, writeProduct } from "./collections";
import { toProductSummary } from "./get-products";

/** The brand, category, size and kind follow the new name. */
export function renameProduct(
  { firestore }: FunctionServices,
  productId: string,
  name: string,
): Promise<ProductSummary> {
  return firestore.runTransaction(async (transaction) => {
    const product = requireData(
      await transaction.get(getProductCollection(firestore).doc(productId)),
    );
    const canonicalName = collapseWhitespace(name);
    const renamedProduct = {
      ...product,
      canonicalName,
      ...describeProduct(canonicalName, product.unit),
    };
    writeProduct(firestore, transaction, renamedProduct);
    return toProductSummary(renamedProduct);
  });
}

/** From now on the source's id, barcode and learned matches lead to the target. Repeating a merge changes nothing. */
export function markProductMerged(
  { firestore }: FunctionServices,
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
