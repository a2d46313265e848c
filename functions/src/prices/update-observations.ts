import { getBrasiliaDate } from "@notinha/domain/calendar";
import { AppError } from "@notinha/domain/errors";
import { applyModeratorDecision } from "@notinha/domain/prices/observation";
import { uniqBy } from "es-toolkit";

import { listData, requireData, updateDocument } from "../core/collection";
import { drainQuery } from "../core/drain-query";
import type { FunctionServices } from "../core/services";
import { getFlagCollection, getObservationCollection } from "./collections";
import { processIndexingJob } from "./indexing-jobs";
import { writeIndexingJob, writeObservationJob } from "./job-writers";
import { prepareSampleAnonymization } from "./price-samples";
import { queryCoveredObservations } from "./queries";

const ANONYMIZATION_PAGE_SIZE = 50;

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

/** Unlinks the user's observations and deletes the user's flags. Prices, verdicts and flag counts stay. */
export async function anonymizeUserObservations(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  const pageQuery = getObservationCollection(firestore)
    .where("userId", "==", userId)
    .limit(ANONYMIZATION_PAGE_SIZE);
  let observationCount: number;
  do {
    observationCount = await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery);
      const samples = await prepareSampleAnonymization(
        firestore,
        transaction,
        userId,
        docs.map((doc) => doc.data().productId),
      );
      samples.write();
      for (const snapshot of docs)
        updateDocument(transaction, snapshot, {
          userId: null,
          receiptId: null,
          sourceLineId: null,
        });
      return docs.length;
    });
  } while (observationCount === ANONYMIZATION_PAGE_SIZE);
  await drainQuery(
    getFlagCollection(firestore).where("userId", "==", userId),
    (transaction, { ref }) => transaction.delete(ref),
  );
}
