import type { CollectionGetter } from "./collection";
import type { MaintenanceTask } from "./feature";

const DELETE_BATCH_SIZE = 500;

/** Returns a task that deletes the collection's documents whose `expiresAt` has passed. */
export function createExpiryTask<Data extends { expiresAt: number }>(
  getCollection: CollectionGetter<Data>,
): MaintenanceTask {
  return async function deleteExpiredDocuments({ firestore, clock }) {
    const expired = await getCollection(firestore)
      .where("expiresAt", "<=", clock.getTime())
      .limit(DELETE_BATCH_SIZE)
      .get();
    const batch = firestore.batch();
    expired.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  };
}
