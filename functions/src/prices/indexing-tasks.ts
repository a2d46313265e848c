import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Observation } from "@notinha/domain/prices/observation";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import { chunk, groupBy, uniq } from "es-toolkit";

import { evaluateAlerts } from "../alerts/evaluate-alerts";
import { getDocumentsById } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { loadCatalogIndex } from "../products/load-catalog";
import { getStoreCollection } from "../stores/collections";
import { signalPriceChange } from "./cell-revisions";
import { scheduleCellSummaries } from "./cell-summaries";
import { checkOutlier } from "./check-outlier";
import {
  getObservationCollection,
  getStorePriceCollection,
  type IndexingTaskOf,
  type PriceKey,
} from "./collections";
import { type IndexedPair, indexPair } from "./index-pair";
import { getProductFamily } from "./kind-cells";

const CONCURRENT_FAMILY_COUNT = 10;
const STORE_PAGE_SIZE = 200;

/** Products of one family share a kind cell and would contend, so only different families are indexed concurrently. */
async function indexByFamily(
  services: FunctionServices,
  productIds: string[],
  index: (productId: string, family: string | null) => Promise<IndexedPair[]>,
): Promise<void> {
  const catalog = await loadCatalogIndex(services);
  const getFamily = (productId: string): string | null =>
    getProductFamily(catalog.getStoredProduct(productId));
  const groups = Object.values(
    groupBy(productIds, (id) => getFamily(id) ?? id),
  );
  const pairs: IndexedPair[] = [];
  for (const concurrentGroups of chunk(groups, CONCURRENT_FAMILY_COUNT)) {
    await Promise.all(
      concurrentGroups.map(async (ids) => {
        for (const id of ids) pairs.push(...(await index(id, getFamily(id))));
      }),
    );
  }
  await scheduleCellSummaries(
    services,
    pairs.flatMap(({ cellIds }) => cellIds),
  );
}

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
  family: string | null;
  observations: Observation[];
  previousKeys: PriceKey[];
  evaluatesAlerts: boolean;
};

async function indexProduct(
  services: FunctionServices,
  {
    productId,
    family,
    observations,
    previousKeys,
    evaluatesAlerts,
  }: ProductChange,
): Promise<IndexedPair[]> {
  const pairs: IndexedPair[] = [];
  const keysByStoreId = groupBy(
    [...previousKeys, ...observations],
    ({ storeId }) => storeId,
  );
  for (const [storeId, keys] of Object.entries(keysByStoreId)) {
    const dates = uniq(keys.map(({ observedAt }) => observedAt));
    const pair = await indexPair(
      services.firestore,
      { productId, storeId },
      family,
      dates,
    );
    if (evaluatesAlerts) await evaluateNewPrice(services, pair, observations);
    pairs.push(pair);
  }
  return pairs;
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
  await indexByFamily(services, productIds, (productId, family) =>
    indexProduct(services, {
      productId,
      family,
      observations: observations.filter(
        (observation) => observation.productId === productId,
      ),
      previousKeys: previousKeys.filter((key) => key.productId === productId),
      // A price that moved to another store or product is not a new price.
      evaluatesAlerts: previousKeys.length === 0,
    }),
  );
  const stores = await getDocumentsById(
    getStoreCollection(services.firestore),
    [...previousKeys, ...observations].map(({ storeId }) => storeId),
  );
  await signalPriceChange(services.firestore, [...stores.values()]);
}

export async function indexMovedStore(
  services: FunctionServices,
  { storeId }: IndexingTaskOf<"storeMove">,
): Promise<void> {
  const { firestore } = services;
  const prices = getStorePriceCollection(firestore, storeId);
  for await (const page of iteratePages(prices, STORE_PAGE_SIZE)) {
    await indexByFamily(
      services,
      page.map(({ id }) => id),
      async (productId, family) => [
        await indexPair(firestore, { productId, storeId }, family, []),
      ],
    );
  }
}
