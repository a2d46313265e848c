import type {
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from "firebase-admin/firestore";

const PAGE_SIZE = 200;

/** Runs `write` on each result, a page per transaction. The write must take the document out of `query`. */
export async function drainQuery<Data>(
  query: Query<Data>,
  write: (
    transaction: Transaction,
    snapshot: QueryDocumentSnapshot<Data>,
  ) => void,
): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await query.firestore.runTransaction(
      async (transaction) => {
        const page = await transaction.get(query.limit(PAGE_SIZE));
        page.forEach((snapshot) => write(transaction, snapshot));
        return page.size;
      },
    );
  } while (documentCount === PAGE_SIZE);
}
