import { getBrasiliaDate } from "@notinha/domain/calendar";
import { AppError } from "@notinha/domain/errors";
import { applyModeratorDecision } from "@notinha/domain/prices/observation";
import { uniqBy } from "es-toolkit";

import { listData, requireData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getObservationCollection } from "../prices/collections";
import { processIndexingJob } from "../indexing/indexing-jobs";
import {
  writeIndexingJob,
  writeObservationJob,
} from "../index-queue/job-writers";
import { queryCoveredObservations } from "../prices/queries";

/** Applies a moderator's decision to every observation that it covers, and indexes them without waiting for the trigger. */
export async function setObservationHidden(
  services: FunctionServices,
  observationId: string,
  hidden: boolean,
): Promise<void> {
  const { firestore, clock } = services;
  const collection = getObservationCollection(firestore);
  const today = getBrasiliaDate(clock.getTime());
  const jobId = await firestore.runTransaction(async (transaction) => {
    const observation = requireData(
      await transaction.get(collection.doc(observationId)),
    );
    const { docs } = await transaction.get(
      queryCoveredObservations(firestore, observation, today),
    );
    const observations = uniqBy(
      [observation, ...listData(docs)],
      ({ id }) => id,
    );
    for (const covered of observations)
      transaction.set(
        collection.doc(covered.id),
        applyModeratorDecision(covered, hidden),
      );
    return writeObservationJob(services, transaction, observations);
  });
  await processIndexingJob(services, jobId);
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
