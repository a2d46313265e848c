import { milliseconds } from "date-fns";
import { type DocumentSnapshot, GrpcStatus } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import {
  getIndexingJobCollection,
  getObservationCollection,
  type IndexingTask,
  type IndexingTaskOf,
} from "./collections";
import { indexMovedStore, indexObservations } from "./indexing-tasks";
import { JOB_TIMEOUT_MS, writeObservationJob } from "./job-writers";

const MERGE_PAGE_SIZE = 200;
const MAX_RESUMED_JOB_COUNT = 50;
const MAX_RETRY_DELAY_MS = milliseconds({ hours: 6 });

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
        for (const { ref } of docs)
          transaction.update(ref, { productId: targetProductId });
        const observations = docs.map((doc) => doc.data());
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

/** Returns false when another worker changed or deleted the job after `snapshot` was read. */
async function claimJob({
  ref,
  updateTime,
}: DocumentSnapshot): Promise<boolean> {
  try {
    await ref.update({ isClaimed: true }, { lastUpdateTime: updateTime });
    return true;
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (
      code === GrpcStatus.FAILED_PRECONDITION ||
      code === GrpcStatus.NOT_FOUND
    )
      return false;
    throw error;
  }
}

/** Runs the job unless another worker has it. Repeating it is safe: each step derives its result from the stored observations. */
export async function processIndexingJob(
  services: FunctionServices,
  jobId: string,
): Promise<void> {
  const snapshot = await getIndexingJobCollection(services.firestore)
    .doc(jobId)
    .get();
  const job = snapshot.data();
  if (!job || job.isClaimed || !(await claimJob(snapshot))) return;
  try {
    await runTask(services, job.task);
  } catch (error) {
    await snapshot.ref.update({ isClaimed: false });
    throw error;
  }
  await snapshot.ref.delete();
}

/** Runs the jobs whose trigger failed or never arrived. A failing job backs off and does not block the others. */
export async function resumeIndexingJobs(
  services: FunctionServices,
): Promise<void> {
  const now = services.clock.getTime();
  const { docs } = await getIndexingJobCollection(services.firestore)
    .where("retryAt", "<=", now)
    .orderBy("retryAt")
    .limit(MAX_RESUMED_JOB_COUNT)
    .get();
  const errors: unknown[] = [];
  for (const doc of docs) {
    const retryCount = doc.data().retryCount + 1;
    const delayMs = Math.min(
      JOB_TIMEOUT_MS * 2 ** retryCount,
      MAX_RETRY_DELAY_MS,
    );
    try {
      // A claim that is this old belongs to a worker that was stopped.
      await doc.ref.update({
        isClaimed: false,
        retryCount,
        retryAt: now + delayMs,
      });
      await processIndexingJob(services, doc.id);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} indexing jobs failed`);
}
