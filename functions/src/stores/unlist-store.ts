import type { Transaction } from "firebase-admin/firestore";

import { findData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getStoreCollection } from "./collections";
import { listProposals, writeProposal } from "./name-proposals";
import { readPinVotes } from "./pin-votes";
import { prepareStoreSave } from "./save-store";

/** Takes a store off the map, with everything that links it to a user. An imported store stays. It writes at once. */
export async function unlistStore(
  services: FunctionServices,
  transaction: Transaction,
  storeId: string,
): Promise<void> {
  const { firestore } = services;
  const store = findData(
    await transaction.get(getStoreCollection(firestore).doc(storeId)),
  );
  if (!store?.isListed || store.isImported) return;
  const proposals = await listProposals(firestore, transaction, storeId);
  const pinVotes = await readPinVotes(firestore, transaction, storeId);
  const save = await prepareStoreSave(
    services,
    transaction,
    {
      ...store,
      isListed: false,
      readings: [],
      creatorId: null,
      createdFrom: null,
    },
    store,
  );
  save.write();
  for (const proposal of proposals)
    writeProposal(firestore, transaction, {
      ...proposal,
      name: null,
      address: null,
    });
  for (const { ref } of pinVotes) transaction.delete(ref);
}
