import { runJob } from "../core/jobs";
import type { FunctionServices } from "../core/services";
import {
  getIndexingJobCollection,
  type IndexingTask,
  type IndexingTaskOf,
} from "../index-queue/collections";
import { indexMovedStore, indexObservations } from "./indexing-tasks";
import { reassignObservationPage } from "./reassign-observations";
import { markReceiptIndexed } from "../receipts/mark-receipt-indexed";

/** Each page has a job of its own, so that an interrupted merge resumes where it stopped. */
async function mergeProduct(
  services: FunctionServices,
  task: IndexingTaskOf<"productMerge">,
): Promise<void> {
  while (true) {
    const jobId = await reassignObservationPage(services, task);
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
