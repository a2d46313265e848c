import type { Query, QueryDocumentSnapshot, Transaction } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { getPinVoteCollection, getStoreCollection } from "./collections";

const PAGE_SIZE = 200;

/** Runs `write` on each result, a page per transaction. The write must take the document out of `query`. */
export async function drainQuery<Data>(
  query: Query<Data>,
  write: (transaction: Transaction, snapshot: QueryDocumentSnapshot<Data>) => void,
): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await query.firestore.runTransaction(async (transaction) => {
      const page = await transaction.get(query.limit(PAGE_SIZE));
      page.forEach((snapshot) => write(transaction, snapshot));
      return page.size;
    });
  } while (documentCount === PAGE_SIZE);
}

/** Keeps the stores and their pins, and removes their links to the user and the user's receipts. */
export async function anonymizeUserStores({ firestore }: FunctionServices, userId: string): Promise<void> {
  await drainQuery(getStoreCollection(firestore).where("creatorId", "==", userId), (transaction, { ref }) =>
    transaction.update(ref, { creatorId: null, createdFrom: null }),
  );
  await drainQuery(getPinVoteCollection(firestore).where("userId", "==", userId), (transaction, { ref }) =>
    transaction.delete(ref),
  );
}
