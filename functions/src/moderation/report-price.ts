import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { moderationOperations } from "@notinha/domain/moderation/operations";
import {
  addFlags,
  isRejected,
  type Observation,
} from "@notinha/domain/prices/observation";
import type {
  PriceReport,
  ReportOutcome,
} from "@notinha/domain/prices/operations";
import { milliseconds } from "date-fns";
import type { Transaction } from "firebase-admin/firestore";

import { getDocumentsById, listData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { createHashId } from "../core/hash";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { requireUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { getProducts } from "../products/get-products";
import {
  getFlagCollection,
  getObservationCollection,
} from "../prices/collections";
import { processIndexingJob } from "../indexing/indexing-jobs";
import { writeObservationJob } from "../index-queue/job-writers";
import { queryCoveredObservations } from "../prices/queries";

export const REPORT_RATE_LIMIT: RateLimit = {
  name: "reportPrice",
  maxRequestCount: 30,
  windowMs: milliseconds({ days: 1 }),
  errorCode: "tooManyReports",
};

/** Flags the observations that the report covers and that the user has not flagged yet. */
async function recordReport(
  services: FunctionServices,
  transaction: Transaction,
  userId: string,
  report: PriceReport,
): Promise<{ outcome: ReportOutcome; jobId?: string }> {
  const { firestore, clock } = services;
  const now = clock.getTime();
  const { docs } = await transaction.get(
    queryCoveredObservations(firestore, report, getBrasiliaDate(now)),
  );
  const observations = listData(docs).filter(
    (observation) => !isRejected(observation),
  );
  if (observations.every(({ hidden }) => hidden))
    return { outcome: "notShown" };

  const flagCollection = getFlagCollection(firestore);
  const getFlagId = ({ id }: Observation): string => createHashId(id, userId);
  const earlierFlags = await getDocumentsById(
    flagCollection,
    observations.map(getFlagId),
    transaction,
  );
  const flagged = addFlags(
    observations.filter((item) => !earlierFlags.has(getFlagId(item))),
    report.reason,
  );
  if (flagged.length === 0) {
    const isPending = observations.some(({ flags }) => flags > 0);
    return { outcome: isPending ? "alreadyReported" : "alreadyReviewed" };
  }

  for (const observation of flagged) {
    transaction.create(flagCollection.doc(getFlagId(observation)), {
      userId,
      observationId: observation.id,
      reason: report.reason,
      createdAt: now,
    });
    transaction.set(
      getObservationCollection(firestore).doc(observation.id),
      observation,
    );
  }
  if (!flagged.some(isRejected)) return { outcome: "recorded" };
  const jobId = writeObservationJob(services, transaction, flagged);
  return { outcome: "recorded", jobId };
}

export const reportPrice: OperationHandler<
  typeof moderationOperations.reportPrice
> = async (services, user, report) => {
  const { firestore } = services;
  await consumeRateLimit(services, REPORT_RATE_LIMIT, user.id);
  // A merged product's observations have the id of the product that stays.
  const product = (await getProducts(services, [report.productId])).get(
    report.productId,
  );
  if (!product) return { outcome: "notShown" };

  const { outcome, jobId } = await firestore.runTransaction(
    async (transaction) => {
      await requireUser(firestore, user.id, transaction);
      return recordReport(services, transaction, user.id, {
        ...report,
        productId: product.id,
      });
    },
  );
  if (jobId) await processIndexingJob(services, jobId);
  return { outcome };
};
