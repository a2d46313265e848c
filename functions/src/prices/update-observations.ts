import { AppError } from "@notinha/domain/errors";
import {
  applyModeratorDecision,
  type Observation,
  setHiddenReason,
} from "@notinha/domain/prices/observation";
import { isOutlier } from "@notinha/domain/prices/outliers";
import { MAX_RECEIPT_LINE_COUNT } from "@notinha/domain/reading/receipt-reading";
import type { Transaction } from "firebase-admin/firestore";

import { type PreparedWrite, requireData } from "../core/collection";
import { drainQuery } from "../core/drain-query";
import type { FunctionServices } from "../core/services";
import { getFlagCollection, getObservationCollection } from "./collections";
import { processIndexingJob } from "./indexing-jobs";
import { writeIndexingJob, writeObservationJob } from "./job-writers";

/** Applies a moderator's decision, and indexes it without waiting for the trigger. */
export async function setObservationHidden(
  services: FunctionServices,
  observationId: string,
  hidden: boolean,
): Promise<void> {
  const reference = getObservationCollection(services.firestore).doc(
    observationId,
  );
  const jobId = await services.firestore.runTransaction(async (transaction) => {
    const observation = requireData(await transaction.get(reference));
    transaction.set(reference, applyModeratorDecision(observation, hidden));
    return writeObservationJob(services, transaction, [observation]);
  });
  await processIndexingJob(services, jobId);
}

/** A confirmation holds for one store, so an outlier is checked again at the new one. */
function moveObservation(
  observation: Observation,
  storeId: string,
): Observation {
  const { unitPriceCents, medianCents, hiddenReason } = observation;
  const needsCheck =
    isOutlier(unitPriceCents, medianCents) &&
    (hiddenReason === null || hiddenReason === "outlier");
  const moved = { ...observation, storeId };
  return needsCheck ? setHiddenReason(moved, "unchecked") : moved;
}

/** Moves a published receipt's prices to a store. Indexing a long receipt can outlast a request, so the trigger does it. */
export async function prepareObservationMove(
  services: FunctionServices,
  transaction: Transaction,
  receiptId: string,
  storeId: string,
): Promise<PreparedWrite<null>> {
  const collection = getObservationCollection(services.firestore);
  const { docs } = await transaction.get(
    collection
      .where("receiptId", "==", receiptId)
      .limit(MAX_RECEIPT_LINE_COUNT),
  );
  const observations = docs
    .map((doc) => doc.data())
    .filter((observation) => observation.storeId !== storeId);
  return {
    result: null,
    write() {
      if (observations.length === 0) return;
      for (const observation of observations)
        transaction.set(
          collection.doc(observation.id),
          moveObservation(observation, storeId),
        );
      writeObservationJob(services, transaction, observations, observations);
    },
  };
}

/** Gives the source product's observations to the target, and indexes them without waiting for the trigger. */
export async function mergeProductObservations(
  services: FunctionServices,
  sourceProductId: string,
  targetProductId: string,
): Promise<void> {
  if (sourceProductId === targetProductId)
    throw new AppError(
      "invalidInput",
      "sourceProductId equals targetProductId",
    );
  const jobId = await services.firestore.runTransaction(async (transaction) =>
    writeIndexingJob(services, transaction, {
      type: "productMerge",
      sourceProductId,
      targetProductId,
    }),
  );
  await processIndexingJob(services, jobId);
}

/** Unlinks the user's observations and deletes the user's flags. Prices and flag counts stay. */
export async function anonymizeUserObservations(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  await drainQuery(
    getObservationCollection(firestore).where("userId", "==", userId),
    (transaction, { ref }) =>
      transaction.update(ref, {
        userId: null,
        receiptId: null,
        sourceLineId: null,
      }),
  );
  await drainQuery(
    getFlagCollection(firestore).where("userId", "==", userId),
    (transaction, { ref }) => transaction.delete(ref),
  );
}
