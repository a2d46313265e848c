import { getAlertCollection } from "../alerts/collections";
import type { FunctionServices } from "../core/services";
import { prepareProductRemoval } from "../products/remove-product";
import { getObservationCollection } from "../prices/collections";

/** Takes a product that no observation names and no alert watches out of the catalogue. */
export function removeUnusedProduct(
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
