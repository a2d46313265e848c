import { listData, updateDocument } from "../core/collection";
import { runJob } from "../core/jobs";
import type { FunctionServices } from "../core/services";
import {
  getIndexingJobCollection,
  type IndexingTask,
  type IndexingTaskOf,
} from "../index-queue/collections";
import { getObservationCollection } from "../prices/collections";
import { indexMovedStore, indexObservations } from "./indexing-tasks";
import { writeObservationJob } from "../index-queue/job-writers";
import { markReceiptIndexed } from "../receipts/mark-receipt-indexed";

const MERGE_PAGE_SIZE = 200;

/** Reassigns one page at a time, each with a job of its own, so that an interrupted merge resumes where it stopped. */
async function mergeProduct(
  services: FunctionServices,
  { sourceProductId, targetProductId }: IndexingTaskOf<"productMerge">,
): Promise<void> {
  const pageQuery = getObservationCollection(services.firestore)
    .where("productId", "==", sourceProductId)
    .limit(MERGE_PAGE_SIZE);
  while (true) {
    const jobId = await services.firestore.runTransaction(
      async (transaction) => {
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
      },
    );
    if (!jobId) return;
    await processIndexingJob(services, jobId);
  }
}

function runTask(
  services: FunctionServices,
  task: IndexingTask,
): Promise<void> {
  switch (task.type) {
    case "observations":
      return indexObservations(services, task);
    case "storeMove":
      return indexMovedStore(services, task);
    case "productMerge":
      return mergeProduct(services, task);
  }
}

/** Repeating a job is safe: each step derives its result from the stored observations. */
export function processIndexingJob(
  services: FunctionServices,
  jobId: string,
): Promise<void> {
  return runJob(services, getIndexingJobCollection, jobId, async (task) => {
    await runTask(services, task);
    if (task.type === "observations" && task.receiptId)
      await markReceiptIndexed(services, task.receiptId);
  });
}
