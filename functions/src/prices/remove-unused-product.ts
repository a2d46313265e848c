import type { FunctionServices } from "../core/services";
import { prepareProductRemoval } from "../products/remove-product";
import { getObservationCollection } from "./collections";

/** Takes a product that no observation names out of the catalogue. */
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
    const removal = await prepareProductRemoval(
      services,
      transaction,
      productId,
    );
    removal.write();
  });
}
