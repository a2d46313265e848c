import {
  listSplitLooseGoods,
  type SplitLooseGoods,
} from "@notinha/domain/products/loose-products";
import { deriveProduct } from "@notinha/domain/products/stored-product";
import { partition } from "es-toolkit";

import { syncProductAlerts } from "../alerts/sync-product-alerts";
import type { FunctionServices } from "../core/services";
import { reassignObservationPage } from "../indexing/reassign-observations";
import { resolveProducts } from "../products/get-products";
import { loadCatalogIndex } from "../products/load-catalog";
import { changeProduct, markProductMerged } from "../products/update-product";

type OperatorServices = Pick<FunctionServices, "firestore" | "clock">;

/** Returns the number of duplicates. A product that a moderator named is the target if there is one, and never a duplicate. */
async function markDuplicates(
  services: OperatorServices,
  { name, productIds }: SplitLooseGoods,
): Promise<number> {
  const products = await resolveProducts(services.firestore, productIds);
  const [moderatedIds, otherIds] = partition(
    productIds,
    (id) => products.get(id)?.isNameFinal === true,
  );
  const [targetId] = [...moderatedIds, ...otherIds];
  if (!targetId) return 0;
  // The plain name, because "Cebola Nac" would misname the other stores' onions.
  await changeProduct(services.firestore, targetId, (product) =>
    product.isNameFinal
      ? product
      : deriveProduct({ ...product, canonicalName: name, readings: [] }),
  );
  await syncProductAlerts(services, targetId);
  const duplicateIds = otherIds.filter((id) => id !== targetId);
  for (const duplicateId of duplicateIds)
    await markProductMerged(services, duplicateId, targetId);
  return duplicateIds.length;
}

/** Visits every merged product, so that a second run completes an interrupted one. */
async function completeMerges(services: OperatorServices): Promise<void> {
  const index = await loadCatalogIndex(services);
  for (const { id, mergedIntoId } of index.listProducts()) {
    const target = mergedIntoId && index.getProduct(mergedIntoId);
    if (!target) continue;
    const merge = { sourceProductId: id, targetProductId: target.id };
    while (await reassignObservationPage(services, merge));
    await syncProductAlerts(services, id);
  }
}

/**
 * Merges the products that are the same loose goods, and returns the number of duplicates. The observations have moved
 * when it returns, so a rebuild of the price index may follow at once; the deployed functions index them meanwhile.
 */
export async function mergeLooseGoods(
  services: OperatorServices,
): Promise<number> {
  const splitGoods = listSplitLooseGoods(await loadCatalogIndex(services));
  let duplicateCount = 0;
  for (const goods of splitGoods)
    duplicateCount += await markDuplicates(services, goods);
  await completeMerges(services);
  return duplicateCount;
}
