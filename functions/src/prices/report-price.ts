import { addFlag } from "@notinha/domain/prices/observation";
import type { priceOperations } from "@notinha/domain/prices/operations";
import { milliseconds } from "date-fns";

import type { OperationHandler } from "../core/feature";
import { createHashId } from "../core/hash";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { requireUser } from "../core/require-user";
import { getFlagCollection, getObservationCollection } from "./collections";
import { processIndexingJob } from "./indexing-jobs";
import { writeObservationJob } from "./job-writers";
import { queryVisibleObservations } from "./queries";

export const REPORT_RATE_LIMIT: RateLimit = {
  name: "reportPrice",
  maxRequestCount: 30,
  windowMs: milliseconds({ days: 1 }),
  errorCode: "tooManyReports",
};

/** Covers the observations published since the user's screen was loaded. */
const MAX_CANDIDATE_COUNT = 10;

/** Flags the observation that the user saw. A price that is no longer visible needs no report. */
export const reportPrice: OperationHandler<
  typeof priceOperations.reportPrice
> = async (services, user, report) => {
  const { firestore, clock } = services;
  await consumeRateLimit(services, REPORT_RATE_LIMIT, user.id);

  const jobId = await firestore.runTransaction(async (transaction) => {
    await requireUser(firestore, user.id, transaction);
    const { docs } = await transaction.get(
      queryVisibleObservations(firestore, report).limit(MAX_CANDIDATE_COUNT),
    );
    const observation = docs
      .map((doc) => doc.data())
      .find(
        ({ observedAt, unitPriceCents }) =>
          observedAt === report.observedAt &&
          unitPriceCents === report.unitPriceCents,
      );
    if (!observation) return null;

    const flagReference = getFlagCollection(firestore).doc(
      createHashId(observation.id, user.id),
    );
    if ((await transaction.get(flagReference)).exists) return null;

    const flagged = addFlag(observation, report.reason);
    transaction.create(flagReference, {
      userId: user.id,
      observationId: observation.id,
      reason: report.reason,
      createdAt: clock.getTime(),
    });
    transaction.set(
      getObservationCollection(firestore).doc(observation.id),
      flagged,
    );
    return flagged.hidden
      ? writeObservationJob(services, transaction, [flagged])
      : null;
  });
  if (jobId) await processIndexingJob(services, jobId);
  return {};
};
