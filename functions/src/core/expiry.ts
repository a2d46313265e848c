import type { CollectionGetter } from "./collection";
import type { MaintenanceTask } from "./feature";
import { deleteMatchingDocuments } from "./delete-documents";

/** Returns a task that deletes the collection's documents whose `expiresAt` has passed. */
export function createExpiryTask<Data extends { expiresAt: number }>(
  getCollection: CollectionGetter<Data>,
): MaintenanceTask {
  return ({ firestore, clock }) =>
    deleteMatchingDocuments(
      getCollection(firestore).where("expiresAt", "<=", clock.getTime()),
    );
}
