import { getBrasiliaDate } from "@notinha/domain/calendar";
import { getCellId } from "@notinha/domain/geography/cells";
import type { Observation } from "@notinha/domain/prices/observation";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { chunk, groupBy, mapValues, uniq } from "es-toolkit";

import { evaluateAlerts } from "../alerts/evaluate-alerts";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import type { IndexingTaskOf } from "../index-queue/collections";
import { loadCatalogIndex } from "../products/load-catalog";
import { requireStore } from "../stores/find-store";
import { signalPriceChange } from "../prices/cell-revisions";
import { scheduleCellSummaries } from "../prices/cell-summaries";
import { checkOutliers } from "../prices/check-outliers";
import { getStorePriceCollection } from "../prices/collections";
import { type IndexedPair, indexPair } from "../prices/index-pair";
import { getProductFamily } from "../prices/kind-cells";
import type { PriceChange } from "../prices/price-change";
import { removeUnusedProducts } from "./remove-unused-products";
import { removeUnusedStore } from "../prices/remove-unused-store";

const CONCURRENT_FAMILY_COUNT = 10;
const STORE_PAGE_SIZE = 200;

/** For each product to index, the dates whose history is derived again. */
type DatesByProductId = Record<string, string[]>;

/** Products of one family share a kind cell and would contend, so only different families are indexed concurrently. */
async function indexPairs(
  services: FunctionServices,
  store: StoreSummary,
  datesByProductId: DatesByProductId,
): Promise<IndexedPair[]> {
  const catalog = await loadCatalogIndex(services);
  const products = Object.entries(datesByProductId).map(([id, dates]) => ({
    productId: id,
    family: getProductFamily(catalog.getStoredProduct(id)),
    dates,
  }));
  const families = Object.values(
    groupBy(products, ({ family, productId }) => family ?? productId),
  );
  const pairs: IndexedPair[] = [];
  for (const concurrentFamilies of chunk(families, CONCURRENT_FAMILY_COUNT)) {
    await Promise.all(
      concurrentFamilies.map(async (familyProducts) => {
        for (const product of familyProducts)
          pairs.push(await indexPair(services.firestore, store, product));
      }),
    );
  }
  await scheduleCellSummaries(
    services,
    pairs.flatMap(({ cellIds }) => cellIds),
  );
  return pairs;
}

/** Reads the store before and after, not in each pair's transaction, and starts again if it changed cell meanwhile. */
async function indexStorePrices(
  services: FunctionServices,
  storeId: string,
  datesByProductId: DatesByProductId,
): Promise<{ store: StoreSummary; pairs: IndexedPair[] }> {
  const store = await requireStore(services.firestore, storeId);
  const pairs = await indexPairs(services, store, datesByProductId);
  const storeAfter = await requireStore(services.firestore, storeId);
  return getCellId(storeAfter) === getCellId(store)
    ? { store, pairs }
    : indexStorePrices(services, storeId, datesByProductId);
}

/** Returns the latest prices of `pairs` that are current, as printed, and among `newObservations`. */
function listPriceChanges(
  pairs: IndexedPair[],
  newObservations: Observation[],
  today: string,
): PriceChange[] {
  const newIds = new Set(newObservations.map(({ id }) => id));
  return pairs.flatMap(({ observations }) => {
    const [latest] = observations;
    if (!latest || latest.edited || !newIds.has(latest.id)) return [];
    const previousPrice =
      observations.find(({ id, edited }) => !edited && !newIds.has(id)) ?? null;
    return isCurrentPrice(latest, today) ? { ...latest, previousPrice } : [];
  });
}

export async function indexObservations(
  services: FunctionServices,
  task: IndexingTaskOf<"observations">,
): Promise<void> {
  const { previousKeys } = task;
  const today = getBrasiliaDate(services.clock.getTime());
  const observations = await checkOutliers(services, task);
  const keysByStoreId = groupBy(
    [...previousKeys, ...observations],
    ({ storeId }) => storeId,
  );
  const stores: StoreSummary[] = [];
  for (const [storeId, keys] of Object.entries(keysByStoreId)) {
    const datesByProductId = mapValues(
      groupBy(keys, ({ productId }) => productId),
      (productKeys) => uniq(productKeys.map(({ observedAt }) => observedAt)),
    );
    const { store, pairs } = await indexStorePrices(
      services,
      storeId,
      datesByProductId,
    );
    stores.push(store);
    // A corrected or merged price is not a new price.
    if (previousKeys.length === 0)
      await evaluateAlerts(
        services,
        store,
        listPriceChanges(pairs, observations, today),
      );
  }
  for (const storeId of uniq(previousKeys.map((key) => key.storeId)))
    await removeUnusedStore(services, storeId);
  await removeUnusedProducts(
    services,
    uniq(previousKeys.map((key) => key.productId)),
  );
  await signalPriceChange(services.firestore, stores);
}

export async function indexMovedStore(
  services: FunctionServices,
  { storeId }: IndexingTaskOf<"storeMove">,
): Promise<void> {
  const { firestore } = services;
  const prices = getStorePriceCollection(firestore, storeId);
  for await (const page of iteratePages(prices, STORE_PAGE_SIZE)) {
    const datesByProductId = Object.fromEntries(page.map(({ id }) => [id, []]));
    await indexStorePrices(services, storeId, datesByProductId);
  }
  await signalPriceChange(firestore, [await requireStore(firestore, storeId)]);
}
