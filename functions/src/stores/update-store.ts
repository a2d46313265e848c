import type { Coordinates } from "@notinha/domain/geography/area";
import type { StoreSummary } from "@notinha/domain/stores/store";

import { requireData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getStoreCollection, type Store } from "./collections";
import { prepareStoreSave } from "./save-store";

/** A null field stays as it is. */
type StoreChanges = {
  name: string | null;
  address: string | null;
  pin: Coordinates | null;
};

/** Applies a moderator's correction. The pin that a moderator places is confirmed. */
export function updateStore(
  services: FunctionServices,
  storeId: string,
  { name, address, pin }: StoreChanges,
): Promise<StoreSummary> {
  const reference = getStoreCollection(services.firestore).doc(storeId);
  return services.firestore.runTransaction(async (transaction) => {
    const store = requireData(await transaction.get(reference));
    const updatedStore: Store = {
      ...store,
      name: name ?? store.name,
      address: address ?? store.address,
      ...(pin && { ...pin, locationPrecision: "exact", isPinConfirmed: true }),
    };
    const save = await prepareStoreSave(
      services,
      transaction,
      updatedStore,
      store,
    );
    save.write();
    return save.result;
  });
}
