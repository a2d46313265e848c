import type { Query } from "firebase-admin/firestore";

import { drainQuery } from "./drain-query";

export function deleteMatchingDocuments(query: Query<unknown>): Promise<void> {
  // An empty projection keeps large fields, such as images, out of memory.
  return drainQuery(query.select(), (transaction, { ref }) =>
    transaction.delete(ref),
  );
}
