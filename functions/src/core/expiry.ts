import type { CollectionGetter } from "./collection";
import { drainQuery } from "./drain-query";
import type { MaintenanceTask } from "./feature";

/** Returns a task that deletes the collection's documents whose `expiresAt` has passed. The transaction keeps one that is renewed meanwhile. */
export function createExpiryTask<Data extends { expiresAt: number }>(
  getCollection: CollectionGetter<Data>,
): MaintenanceTask {
  return ({ firestore, clock }) =>
    drainQuery(
      getCollection(firestore).where("expiresAt", "<=", clock.getTime()),
      (transaction, { ref }) => transaction.delete(ref),
    );
}
