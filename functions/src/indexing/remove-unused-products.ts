import { getAlertCollection } from "../alerts/collections";
import { getDocumentsById } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { prepareProductRemoval } from "../products/remove-product";
import { getObservationCollection } from "../prices/collections";
import { getSampleCollection } from "../prices/price-samples";

/** Takes a product that no observation names and no alert watches out of the catalogue. */
function removeUnusedProduct(
  services: FunctionServices,
  productId: string,
): Promise<void> {
  const { firestore } = services;
  return firestore.runTransaction(async (transaction) => {
    const observations = await transaction.get(
      getObservationCollection(firestore)
        .where("productId", "==", productId)
        .limit(1),
    );
    if (!observations.empty) return;
    const alerts = await transaction.get(
      getAlertCollection(firestore)
        .where("productIds", "array-contains", productId)
        .limit(1),
    );
    if (!alerts.empty) return;
    const removal = await prepareProductRemoval(
      services,
      transaction,
      productId,
    );
    removal.write();
  });
}

/** Call it after the outlier check: a product that still has samples then has observations, and needs no transaction. */
export async function removeUnusedProducts(
  services: FunctionServices,
  productIds: string[],
): Promise<void> {
  const samples = await getDocumentsById(
    getSampleCollection(services.firestore),
    productIds,
  );
  for (const productId of productIds)
    if (!samples.has(productId)) await removeUnusedProduct(services, productId);
}
