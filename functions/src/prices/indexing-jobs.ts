import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Observation } from "@notinha/domain/prices/observation";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import { chunk, groupBy, uniq } from "es-toolkit";
import { type DocumentSnapshot, GrpcStatus } from "firebase-admin/firestore";

import { evaluateAlerts } from "../alerts/evaluate-alerts";
import { getDocumentsById } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { checkOutlier } from "./check-outlier";
import {
  getIndexingJobCollection,
  getObservationCollection,
  getStorePriceCollection,
  type IndexingTask,
  type PriceKey,
} from "./collections";
import { type IndexedPair, indexPair } from "./index-pair";
import { JOB_TIMEOUT_MS, writeObservationJob } from "./job-writers";

/** Different products share no index document, so their transactions do not contend. */
const CONCURRENT_PRODUCT_COUNT = 10;
const PAGE_SIZE = 200;
const MAX_RESUMED_JOB_COUNT = 50;
const MAX_RETRY_DELAY_MS = 6 * 60 * 60_000;

type TaskOf<Type> = Extract<IndexingTask, { type: Type }>;

/** Evaluates alerts when the pair's latest price is current and is one of `newObservations`. */
async function evaluateNewPrice(
  services: FunctionServices,
  { store, observations }: IndexedPair,
  newObservations: Observation[],
): Promise<void> {
  const newIds = new Set(newObservations.map(({ id }) => id));
  const [latest] = observations;
  const today = getBrasiliaDate(services.clock.getTime());
  if (!latest || !newIds.has(latest.id) || !isCurrentPrice(latest, today))
    return;
  await evaluateAlerts(services, {
    observationId: latest.id,
    productId: latest.productId,
    store,
    unitPriceCents: latest.unitPriceCents,
    observedAt: latest.observedAt,
    previousPrice: observations.find(({ id }) => !newIds.has(id)) ?? null,
  });
}

type ProductChange = {
  productId: string;
  observations: Observation[];
  previousKeys: PriceKey[];
  evaluatesAlerts: boolean;
};

async function indexProduct(
  services: FunctionServices,
  { productId, observations, previousKeys, evaluatesAlerts }: ProductChange,
): Promise<void> {
  const keysByStoreId = groupBy(
    [...previousKeys, ...observations],
    ({ storeId }) => storeId,
  );
  for (const [storeId, keys] of Object.entries(keysByStoreId)) {
    const dates = uniq(keys.map(({ observedAt }) => observedAt));
    const pair = await indexPair(
      services.firestore,
      { productId, storeId },
      dates,
    );
    if (evaluatesAlerts) await evaluateNewPrice(services, pair, observations);
  }
}

/**
 * Returns `observations` and the outliers that they confirm. The checks run one at a time: each queries the
 * collection that it writes to, and concurrent ones time out on the emulator's locks.
 */
async function checkOutliers(
  services: FunctionServices,
  observations: Observation[],
): Promise<Observation[]> {
  const changedObservations = [...observations];
  for (const observation of observations) {
    if (observation.hiddenReason === "unchecked")
      changedObservations.push(...(await checkOutlier(services, observation)));
  }
  return changedObservations;
}

async function indexObservations(
  services: FunctionServices,
  { observationIds, previousKeys }: TaskOf<"observations">,
): Promise<void> {
  const collection = getObservationCollection(services.firestore);
  const storedObservations = await getDocumentsById(collection, observationIds);
  const observations = await checkOutliers(services, [
    ...storedObservations.values(),
  ]);
  const productIds = uniq(
    [...previousKeys, ...observations].map(({ productId }) => productId),
  );
  for (const concurrentIds of chunk(productIds, CONCURRENT_PRODUCT_COUNT)) {
    await Promise.all(
      concurrentIds.map((productId) =>
        indexProduct(services, {
          productId,
          observations: observations.filter(
            (observation) => observation.productId === productId,
          ),
          previousKeys: previousKeys.filter(
            (key) => key.productId === productId,
          ),
          // A price that only moved to another store or product is not news.
          evaluatesAlerts: previousKeys.length === 0,
        }),
      ),
    );
  }
}

async function indexMovedStore(
  { firestore }: FunctionServices,
  { storeId }: TaskOf<"storeMove">,
): Promise<void> {
  const prices = getStorePriceCollection(firestore, storeId);
  for await (const page of iteratePages(prices, CONCURRENT_PRODUCT_COUNT)) {
    await Promise.all(page.map((doc) => indexPair(firestore, doc.data(), [])));
  }
}

/** Reassigns one page at a time, each with a job of its own, so that an interrupted merge resumes where it stopped. */
async function mergeProduct(
  services: FunctionServices,
  { sourceProductId, targetProductId }: TaskOf<"productMerge">,
): Promise<void> {
  const pageQuery = getObservationCollection(services.firestore)
    .where("productId", "==", sourceProductId)
    .limit(PAGE_SIZE);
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
