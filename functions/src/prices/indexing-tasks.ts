import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Observation } from "@notinha/domain/prices/observation";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import { chunk, groupBy, uniq } from "es-toolkit";

import { evaluateAlerts } from "../alerts/evaluate-alerts";
import { getDocumentsById } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { getStoreCollection } from "../stores/collections";
import { signalPriceChange } from "./cell-revisions";
import { checkOutlier } from "./check-outlier";
import {
  getObservationCollection,
  getStorePriceCollection,
  type IndexingTaskOf,
  type PriceKey,
} from "./collections";
import { type IndexedPair, indexPair } from "./index-pair";

/** Different products share no index document, so their transactions do not contend. */
const CONCURRENT_PRODUCT_COUNT = 10;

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

export async function indexObservations(
  services: FunctionServices,
  { observationIds, previousKeys }: IndexingTaskOf<"observations">,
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
          // A price that moved to another store or product is not a new price.
          evaluatesAlerts: previousKeys.length === 0,
        }),
      ),
    );
  }
  const stores = await getDocumentsById(
    getStoreCollection(services.firestore),
    [...previousKeys, ...observations].map(({ storeId }) => storeId),
  );
  await signalPriceChange(services.firestore, [...stores.values()]);
}

export async function indexMovedStore(
  { firestore }: FunctionServices,
  { storeId }: IndexingTaskOf<"storeMove">,
): Promise<void> {
  const prices = getStorePriceCollection(firestore, storeId);
  for await (const page of iteratePages(prices, CONCURRENT_PRODUCT_COUNT)) {
    await Promise.all(page.map((doc) => indexPair(firestore, doc.data(), [])));
  }
}
