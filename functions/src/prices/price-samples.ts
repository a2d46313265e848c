import { randomUUID } from "node:crypto";

import {
  isRejected,
  type Observation,
} from "@notinha/domain/prices/observation";
import {
  getRegionId,
  isOutlier,
  type JudgedSample,
  type PriceSample,
} from "@notinha/domain/prices/outliers";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { groupBy, orderBy } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import {
  defineCollection,
  getDocumentsById,
  listData,
  type PreparedWrite,
} from "../core/collection";
import { getStoreCollection } from "../stores/collections";
import { getObservationCollection } from "./collections";

/** For each region, of the usual prices and again of the others. 27 full regions take about 500 KB. */
export const MAX_GROUP_SAMPLE_COUNT = 50;
const MAX_INITIAL_SAMPLE_COUNT = 100;
const SEPARATOR = "|";

/** `priceSamples/{productId}`: the product's latest observations, so that an outlier check costs one read. */
export const getSampleCollection = defineCollection(
  "priceSamples",
  z.object({ samples: z.array(z.string()) }),
);

// A sample is one string, because Firestore decodes a nested map at several times the cost.
export function encodeSample(sample: PriceSample): string {
  return [
    sample.orderKey,
    sample.regionId,
    sample.storeId,
    sample.accountId,
    sample.unitPriceCents,
    Number(sample.edited),
    Number(sample.isApproved),
    Number(sample.hidden),
  ].join(SEPARATOR);
}

export function decodeSample(text: string): PriceSample {
  const [orderKey = "", regionId = "", storeId = "", accountId = "", ...rest] =
    text.split(SEPARATOR);
  const [unitPriceCents = 0, edited, isApproved, hidden] = rest.map(Number);
  const [observedAt = "", , , id = ""] = orderKey.split(" ");
  return {
    id,
    observedAt,
    orderKey,
    regionId,
    storeId,
    accountId,
    unitPriceCents,
    edited: Boolean(edited),
    isApproved: Boolean(isApproved),
    hidden: Boolean(hidden),
  };
}

/** Leaves out the rejected observations. One without a contributor counts as an account of its own. */
export function createSamples(
  observations: Observation[],
  stores: Map<string, StoreSummary>,
): JudgedSample[] {
  return observations.flatMap((observation) => {
    const store = stores.get(observation.storeId);
    if (!store || isRejected(observation)) return [];
    const accountId = observation.userId ?? observation.id;
    return { ...observation, regionId: getRegionId(store), accountId };
  });
}

/** Returns samples with the verdicts that `observations` have. An unchecked one has none, and its own job adds it. */
export function selectStoredSamples(
  observations: Observation[],
  stores: Map<string, StoreSummary>,
): JudgedSample[] {
  return createSamples(
    observations.filter(({ hiddenReason }) => hiddenReason !== "unchecked"),
    stores,
  );
}

export function readObservationStores(
  firestore: Firestore,
  observations: Observation[],
): Promise<Map<string, StoreSummary>> {
  return getDocumentsById(
    getStoreCollection(firestore),
    observations.map(({ storeId }) => storeId),
  );
}

/** Returns the samples of `document`, or reads them from the observations for a product that has none yet. */
export async function loadSamples(
  firestore: Firestore,
  productId: string,
  document: { samples: string[] } | undefined,
): Promise<PriceSample[]> {
  if (document) return document.samples.map(decodeSample);
  const { docs } = await getObservationCollection(firestore)
    .where("productId", "==", productId)
    .orderBy("orderKey", "desc")
    .limit(MAX_INITIAL_SAMPLE_COUNT)
    .get();
  const observations = listData(docs);
  return selectStoredSamples(
    observations,
    await readObservationStores(firestore, observations),
  );
}

/** Unusual prices have their own limit, so that a busy product's usual ones do not evict them or their confirmations. */
function getSampleGroup(sample: JudgedSample): string {
  const isUnusual =
    sample.hidden ||
    sample.edited ||
    isOutlier(sample.unitPriceCents, sample.medianCents);
  return `${sample.regionId} ${isUnusual}`;
}

/** Keeps the newest samples of each group. An observation that is left out keeps its last verdict. */
export function buildSampleDocument(samples: JudgedSample[]): {
  samples: string[];
} {
  const newestFirst = orderBy(samples, ["orderKey"], ["desc"]);
  return {
    samples: Object.values(groupBy(newestFirst, getSampleGroup))
      .flatMap((group) => group.slice(0, MAX_GROUP_SAMPLE_COUNT))
      .map(encodeSample)
      .sort(),
  };
}

/** Gives the user's samples a random account for each product, so that they still do not confirm each other. */
export async function prepareSampleAnonymization(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  productIds: string[],
): Promise<PreparedWrite<null>> {
  const collection = getSampleCollection(firestore);
  const documents = await getDocumentsById(collection, productIds, transaction);
  return {
    result: null,
    write() {
      for (const [productId, document] of documents) {
        const accountId = randomUUID();
        const samples = document.samples
          .map(decodeSample)
          .map((sample) =>
            sample.accountId === userId ? { ...sample, accountId } : sample,
          );
        transaction.set(collection.doc(productId), {
          samples: samples.map(encodeSample),
        });
      }
    },
  };
}
