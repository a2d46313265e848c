import {
  isRejected,
  type Observation,
  setHiddenReason,
} from "@notinha/domain/prices/observation";
import {
  type JudgedSample,
  judgeSamples,
  type PriceSample,
} from "@notinha/domain/prices/outliers";
import { chunk, keyBy, uniq } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getDocumentsById } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getObservationCollection } from "./collections";
import type { IndexingTaskOf } from "../index-queue/collections";
import { writeObservationJob } from "../index-queue/job-writers";
import {
  buildSampleDocument,
  createSamples,
  decodeSample,
  getSampleCollection,
  loadSamples,
  readObservationStores,
} from "./price-samples";

/** Few enough that two receipts rarely contend for a product. */
const BATCH_OBSERVATION_COUNT = 10;

/** `formerProductIds` are products that may still have a sample of one of the observations. */
type Batch = { observationIds: string[]; formerProductIds: string[] };

type ProductVerdicts = {
  productId: string;
  samples: JudgedSample[];
  /** The stored samples whose verdict changed. */
  reversedSamples: JudgedSample[];
};

function judgeProduct(
  productId: string,
  storedSamples: PriceSample[],
  newSamples: PriceSample[],
): ProductVerdicts {
  const storedById = keyBy(storedSamples, ({ id }) => id);
  const samples = judgeSamples([...storedSamples, ...newSamples]);
  const reversedSamples = samples.filter(
    ({ id, hidden }) => storedById[id]?.hidden === !hidden,
  );
  return { productId, samples, reversedSamples };
}

/** Replaces the samples of `observationIds` with those of `observations`, the ones that exist, and judges each product. */
async function judgeProducts(
  firestore: Firestore,
  transaction: Transaction,
  { observationIds, formerProductIds }: Batch,
  observations: Observation[],
): Promise<ProductVerdicts[]> {
  const productIds = uniq([
    ...observations.map(({ productId }) => productId),
    ...formerProductIds,
  ]);
  const documents = await getDocumentsById(
    getSampleCollection(firestore),
    productIds,
    transaction,
  );
  const stores = await readObservationStores(firestore, observations);
  return Promise.all(
    productIds.map(async (id) => {
      const samples = await loadSamples(firestore, id, documents.get(id));
      return judgeProduct(
        id,
        samples.filter((sample) => !observationIds.includes(sample.id)),
        createSamples(
          observations.filter(({ productId }) => productId === id),
          stores,
        ),
      );
    }),
  );
}

/** Returns the batch's observations, and the others whose verdict it reversed, as they are now. */
async function checkBatch(
  services: FunctionServices,
  transaction: Transaction,
  batch: Batch,
): Promise<Observation[]> {
  const { firestore } = services;
  const collection = getObservationCollection(firestore);
  async function readObservations(ids: string[]): Promise<Observation[]> {
    return [...(await getDocumentsById(collection, ids, transaction)).values()];
  }

  const observations = await readObservations(batch.observationIds);
  const products = await judgeProducts(
    firestore,
    transaction,
    batch,
    observations,
  );
  const reversedObservations = await readObservations(
    products.flatMap(({ reversedSamples }) =>
      reversedSamples.map(({ id }) => id),
    ),
  );
  const verdictsById = keyBy(
    products.flatMap(({ samples }) => samples),
    ({ id }) => id,
  );

  function writeVerdict(observation: Observation): Observation {
    const verdict = verdictsById[observation.id];
    if (!verdict || isRejected(observation) || observation.isApproved)
      return observation;
    const hiddenReason = verdict.hidden ? "outlier" : null;
    if (hiddenReason === observation.hiddenReason) return observation;
    const judged = setHiddenReason(
      { ...observation, medianCents: verdict.medianCents },
      hiddenReason,
    );
    transaction.set(collection.doc(judged.id), judged);
    return judged;
  }

  for (const { productId, samples } of products) {
    const reference = getSampleCollection(firestore).doc(productId);
    if (samples.length === 0) transaction.delete(reference);
    else transaction.set(reference, buildSampleDocument(samples));
  }
  // An unchecked one was corrected since its sample was taken, and its own job judges it.
  const rejudged = reversedObservations
    .filter(({ hiddenReason }) => hiddenReason !== "unchecked")
    .map(writeVerdict);
  // Their own job indexes them if this one is interrupted.
  if (rejudged.length > 0) writeObservationJob(services, transaction, rejudged);
  return [...observations.map(writeVerdict), ...rejudged];
}

/** Returns batches of the products that have a sample of one of the task's deleted, corrected or merged observations. */
async function listRemovalBatches(
  firestore: Firestore,
  { observationIds, previousKeys }: IndexingTaskOf<"observations">,
): Promise<Batch[]> {
  const documents = await getDocumentsById(
    getSampleCollection(firestore),
    previousKeys.map(({ productId }) => productId),
  );
  return chunk([...documents], BATCH_OBSERVATION_COUNT).map((entries) => ({
    observationIds: entries
      .flatMap(([, { samples }]) => samples)
      .map((text) => decodeSample(text).id)
      .filter((id) => observationIds.includes(id)),
    formerProductIds: entries.map(([productId]) => productId),
  }));
}

/**
 * Judges the task's observations, and again every other one whose evidence they change.
 * Returns the observations whose index may be out of date. Repeating it changes nothing.
 */
export async function checkOutliers(
  services: FunctionServices,
  task: IndexingTaskOf<"observations">,
): Promise<Observation[]> {
  const batches = [
    ...(await listRemovalBatches(services.firestore, task)),
    ...chunk(task.observationIds, BATCH_OBSERVATION_COUNT).map(
      (observationIds) => ({ observationIds, formerProductIds: [] }),
    ),
  ];
  const observationsById = new Map<string, Observation>();
  for (const batch of batches) {
    const observations = await services.firestore.runTransaction(
      (transaction) => checkBatch(services, transaction, batch),
    );
    for (const observation of observations)
      observationsById.set(observation.id, observation);
  }
  return [...observationsById.values()];
}

/** Returns the median that the outlier check compares `observation` with now, or null without one. */
export async function getReferenceMedianCents(
  { firestore }: FunctionServices,
  observation: Observation,
): Promise<number | null> {
  const { id, productId } = observation;
  const [document, stores] = await Promise.all([
    getSampleCollection(firestore).doc(productId).get(),
    readObservationStores(firestore, [observation]),
  ]);
  const storedSamples = await loadSamples(
    firestore,
    productId,
    document.data(),
  );
  const { samples } = judgeProduct(
    productId,
    storedSamples.filter((sample) => sample.id !== id),
    // As an edited price, it has no effect on the median.
    createSamples(
      [{ ...observation, hiddenReason: null, edited: true }],
      stores,
    ),
  );
  return samples.find((sample) => sample.id === id)?.medianCents ?? null;
}
