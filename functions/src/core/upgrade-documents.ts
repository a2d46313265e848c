import type { CollectionGetter } from "./collection";
import { drainQuery } from "./drain-query";
import type { MaintenanceTask } from "./feature";

/** Returns a task that rewrites the documents of earlier format versions, for a collection that is queried by a migrated field. */
export function createUpgradeTask<Data>(
  getCollection: CollectionGetter<Data>,
): MaintenanceTask {
  return ({ firestore }) =>
    drainQuery(
      getCollection(firestore).where(
        "formatVersion",
        "<",
        getCollection.formatVersion,
      ),
      (transaction, snapshot) => transaction.set(snapshot.ref, snapshot.data()),
    );
}
