import { listData, updateDocument } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { writeObservationJob } from "../index-queue/job-writers";
import { getObservationCollection } from "../prices/collections";

const PAGE_SIZE = 200;

type ProductMerge = { sourceProductId: string; targetProductId: string };

/** Gives a page of the source's observations to the target. Returns the id of the job that indexes them, or null when none is left. */
export function reassignObservationPage(
  services: Pick<FunctionServices, "firestore" | "clock">,
  { sourceProductId, targetProductId }: ProductMerge,
): Promise<string | null> {
  const pageQuery = getObservationCollection(services.firestore)
    .where("productId", "==", sourceProductId)
    .limit(PAGE_SIZE);
  return services.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(pageQuery);
    if (docs.length === 0) return null;
    for (const snapshot of docs)
      updateDocument(transaction, snapshot, { productId: targetProductId });
    const observations = listData(docs);
    return writeObservationJob(
      services,
      transaction,
      observations,
      observations,
    );
  });
}
