import type { Observation } from "@notinha/domain/prices/observation";
import { milliseconds } from "date-fns";
import type { Transaction } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { getIndexingJobCollection, type IndexingTask } from "./collections";

export const INDEXING_TIMEOUT_SECONDS = 300;

/** A job that is older than its function's timeout is no longer running. */
export const JOB_TIMEOUT_MS = milliseconds({
  seconds: INDEXING_TIMEOUT_SECONDS,
});

/** Returns the id of the new job. */
export function writeIndexingJob(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  task: IndexingTask,
): string {
  const reference = getIndexingJobCollection(firestore).doc();
  transaction.create(reference, {
    task,
    retryAt: clock.getTime() + JOB_TIMEOUT_MS,
    retryCount: 0,
    isClaimed: false,
  });
  return reference.id;
}

/** `previousObservations` are the versions from before a change of product or store. */
export function writeObservationJob(
  services: FunctionServices,
  transaction: Transaction,
  observations: Observation[],
  previousObservations: Observation[] = [],
): string {
  return writeIndexingJob(services, transaction, {
    type: "observations",
    observationIds: observations.map(({ id }) => id),
    previousKeys: previousObservations.map(
      ({ productId, storeId, observedAt }) => ({
        productId,
        storeId,
        observedAt,
      }),
    ),
  });
}

/** Call it in the transaction that moves the store to another cell. */
export function writeStoreMoveJob(
  services: FunctionServices,
  transaction: Transaction,
  storeId: string,
): void {
  writeIndexingJob(services, transaction, { type: "storeMove", storeId });
}
