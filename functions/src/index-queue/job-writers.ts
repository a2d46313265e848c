import type { Observation } from "@notinha/domain/prices/observation";
import { uniq } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { addJob } from "../core/jobs";
import type { FunctionServices } from "../core/services";
import { getIndexingJobCollection, type IndexingTask } from "./collections";

/** Returns the id of the new job. */
export function writeIndexingJob(
  services: Pick<FunctionServices, "firestore" | "clock">,
  transaction: Transaction,
  task: IndexingTask,
): string {
  return addJob(services, transaction, getIndexingJobCollection, task);
}

/** `previousObservations` are the versions from before a correction, a merge or a deletion. `receiptId` names a receipt whose owner awaits the job. */
export function writeObservationJob(
  services: Pick<FunctionServices, "firestore" | "clock">,
  transaction: Transaction,
  observations: Observation[],
  previousObservations: Observation[] = [],
  receiptId: string | null = null,
): string {
  const allVersions = [...observations, ...previousObservations];
  return writeIndexingJob(services, transaction, {
    type: "observations",
    observationIds: uniq(allVersions.map(({ id }) => id)),
    receiptId,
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
  services: Pick<FunctionServices, "firestore" | "clock">,
  transaction: Transaction,
  storeId: string,
): void {
  writeIndexingJob(services, transaction, { type: "storeMove", storeId });
}
