import type { FunctionServices } from "../core/services";
import { unlistStore } from "../stores/unlist-store";
import { getObservationCollection } from "./collections";

/** Takes the store off the map when no observation names it. */
export function removeUnusedStore(
  services: FunctionServices,
  storeId: string,
): Promise<void> {
  const { firestore } = services;
  return firestore.runTransaction(async (transaction) => {
    const observations = await transaction.get(
      getObservationCollection(firestore)
        .where("storeId", "==", storeId)
        .limit(1),
    );
    if (observations.empty) await unlistStore(services, transaction, storeId);
  });
}
