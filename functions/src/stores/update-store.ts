import type { Coordinates } from "@notinha/domain/geography/area";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { renameNeutralStore } from "@notinha/domain/stores/store-texts";

import { requireData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getStoreCollection, type Store } from "./collections";
import { requireCity } from "./find-store";
import { improveLocation } from "./locate-store";
import { listProposals, writeProposal } from "./name-proposals";
import { prepareStoreSave } from "./save-store";

/** A null field stays as it is. */
type StoreChanges = {
  name: string | null;
  address: string | null;
  pin: Coordinates | null;
};

/** Applies a moderator's correction, which is final and answers the users' proposals for the same field. */
export function updateStore(
  services: FunctionServices,
  storeId: string,
  { name, address, pin }: StoreChanges,
): Promise<StoreSummary> {
  const { firestore } = services;
  const reference = getStoreCollection(firestore).doc(storeId);
  return firestore.runTransaction(async (transaction) => {
    const store = requireData(await transaction.get(reference));
    const proposals = await listProposals(firestore, transaction, storeId);
    const correctedStore: Store = {
      ...store,
      ...(name !== null && { name, nameSource: "moderator" }),
      ...(address !== null && { address, addressSource: "moderator" }),
      ...(pin && { ...pin, locationPrecision: "exact", isPinConfirmed: true }),
    };
    const save = await prepareStoreSave(
      services,
      transaction,
      await improveLocation(
        firestore,
        renameNeutralStore(correctedStore, requireCity(store.cityId)),
        store,
      ),
      store,
    );
    save.write();
    for (const proposal of proposals)
      writeProposal(firestore, transaction, {
        ...proposal,
        name: name === null ? proposal.name : null,
        address: address === null ? proposal.address : null,
      });
    return save.result;
  });
}
