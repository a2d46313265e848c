import type { FunctionServices } from "../core/services";
import { getStoreCollection } from "../stores/collections";
import { prepareStoreSave } from "../stores/save-store";
import { getObservationCollection } from "./collections";

/** Takes a store that no observation names off the map, and removes its link to its creator. An imported store stays. */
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
    if (!observations.empty) return;
    const store = (
      await transaction.get(getStoreCollection(firestore).doc(storeId))
    ).data();
    if (!store?.isListed || store.isImported) return;
    const save = await prepareStoreSave(
      services,
      transaction,
      { ...store, isListed: false, creatorId: null, createdFrom: null },
      store,
    );
    save.write();
  });
}
