import { timestampSchema } from "@notinha/domain/primitives";
import { milliseconds } from "date-fns";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { type CollectionGetter, findData, updateDocument } from "./collection";
import type { MaintenanceTask } from "./feature";
import type { FunctionServices } from "./services";
import { createUpgradeTask } from "./upgrade-documents";

export const JOB_TIMEOUT_SECONDS = 300;

/** Longer than a worker's timeout, so an expired lease means that its worker has stopped. */
export const LEASE_DURATION_MS = milliseconds({
  seconds: JOB_TIMEOUT_SECONDS + 30,
});

const IMMEDIATE_RETRY_COUNT = 3;
const MAX_RETRY_DELAY_MS = milliseconds({ hours: 6 });
const MAX_RESUMED_JOB_COUNT = 100;

/** The fields of every job, beside its `task`. */
export const jobStateSchema = z.object({
  /** Only a `ready` job can be claimed. A `waiting` one starts at `retryAt`. */
  status: z.enum(["ready", "running", "waiting"]),
  attemptCount: z.int().nonnegative(),
  /** When maintenance starts the job again. */
  retryAt: timestampSchema,
});

export type Job<Task> = z.infer<typeof jobStateSchema> & { task: Task };

/** A collection of jobs. Creating a document in it triggers its worker, which calls `runJob`. */
export type JobQueue<Task> = CollectionGetter<Job<Task>>;

/** Writes a job with the change that needs it, and returns its id. With `delayMs`, maintenance starts it. */
export function addJob<Task>(
  { firestore, clock }: Pick<FunctionServices, "firestore" | "clock">,
  transaction: Transaction,
  getQueue: JobQueue<Task>,
  task: NoInfer<Task>,
  delayMs?: number,
): string {
  const reference = getQueue(firestore).doc();
  transaction.create(reference, {
    task,
    status: delayMs ? "waiting" : "ready",
    attemptCount: 0,
    retryAt: clock.getTime() + (delayMs || LEASE_DURATION_MS),
  });
  return reference.id;
}

function getRetryDelayMs(attemptCount: number): number {
  const delayedRetryCount = Math.max(0, attemptCount - IMMEDIATE_RETRY_COUNT);
  return Math.min(
    LEASE_DURATION_MS * 2 ** delayedRetryCount,
    MAX_RETRY_DELAY_MS,
  );
}

/** Returns null when the job is finished or another worker has it. */
function claimJob<Task>(
  { firestore, clock }: FunctionServices,
  reference: DocumentReference<Job<Task>>,
): Promise<Job<Task> | null> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const job = snapshot.data();
    if (job?.status !== "ready") return null;
    const attemptCount = job.attemptCount + 1;
    updateDocument(transaction, snapshot, {
      status: "running",
      attemptCount,
      retryAt: clock.getTime() + getRetryDelayMs(attemptCount),
    });
    return { ...job, attemptCount };
  });
}

/** Moves the job to a new document, whose creation triggers the worker. It does nothing once a later attempt has begun. */
function restartJob<Task>(
  { firestore, clock }: FunctionServices,
  reference: DocumentReference<Job<Task>>,
  attemptCount: number,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const job = findData(await transaction.get(reference));
    if (job?.attemptCount !== attemptCount) return;
    transaction.delete(reference);
    transaction.create(reference.parent.doc(), {
      ...job,
      status: "ready",
      retryAt: clock.getTime() + LEASE_DURATION_MS,
    });
  });
}

/** Makes one attempt, unless another worker has the job. `runTask` must be idempotent: a job repeats until it returns. */
export async function runJob<Task>(
  services: FunctionServices,
  getQueue: JobQueue<Task>,
  jobId: string,
  runTask: (task: Task, attemptCount: number) => Promise<void>,
): Promise<void> {
  const reference = getQueue(services.firestore).doc(jobId);
  const job = await claimJob(services, reference);
  if (!job) return;
  try {
    await runTask(job.task, job.attemptCount);
  } catch (error) {
    if (job.attemptCount <= IMMEDIATE_RETRY_COUNT)
      await restartJob(services, reference, job.attemptCount);
    throw error;
  }
  await reference.delete();
}

/** Returns a task that restarts the jobs that are due: delayed, failed, or left by a lost trigger or a stopped worker. */
export function createResumeTask<Task>(
  getQueue: JobQueue<Task>,
): MaintenanceTask {
  return async (services) => {
    await createUpgradeTask(getQueue)(services);
    const { docs } = await getQueue(services.firestore)
      .where("retryAt", "<=", services.clock.getTime())
      .orderBy("retryAt")
      .limit(MAX_RESUMED_JOB_COUNT)
      .get();
    for (const snapshot of docs)
      await restartJob(services, snapshot.ref, snapshot.get("attemptCount"));
  };
}
