import { updateDocument } from "../core/collection";
import { drainQuery } from "../core/drain-query";
import type { FunctionServices } from "../core/services";
import {
  getPinVoteCollection,
  getStoreCollection,
  getStoreNameProposalCollection,
} from "./collections";

/** Keeps the stores and their pins, and removes their links to the user and the user's receipts. */
export async function anonymizeUserStores(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  await drainQuery(
    getStoreCollection(firestore).where("creatorId", "==", userId),
    (transaction, snapshot) =>
      updateDocument(transaction, snapshot, {
        creatorId: null,
        createdFrom: null,
      }),
  );
  await drainQuery(
    getPinVoteCollection(firestore).where("userId", "==", userId),
    (transaction, { ref }) => transaction.delete(ref),
  );
  await drainQuery(
    getStoreNameProposalCollection(firestore).where("userId", "==", userId),
    (transaction, { ref }) => transaction.delete(ref),
  );
}
