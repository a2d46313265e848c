import { addLocalDays, getBrasiliaDate } from "@notinha/domain/calendar";
import { MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import {
  MAX_QUEUE_COUNT,
  type moderationOperations,
  type QueuedPrice,
  type QueueName,
} from "@notinha/domain/moderation/operations";
import { getDailyMedians } from "@notinha/domain/prices/history";
import type { Observation } from "@notinha/domain/prices/observation";
import type { Firestore, Query } from "firebase-admin/firestore";

import { getDocumentsById, listData, requireData } from "../core/collection";
import type { OperationHandlers } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { loadAreaStores, readDayPrices } from "../prices/area-prices";
import { getReferenceMedianCents } from "../prices/check-outliers";
import { getObservationCollection } from "../prices/collections";
import {
  queryPairObservations,
  queryVisibleObservations,
} from "../prices/queries";
import { getProducts, requireProduct } from "../products/get-products";
import { getStoreCollection } from "../stores/collections";
import { requireStore } from "../stores/find-store";
import { readPage } from "./read-page";
import { runAction } from "./run-action";

const HISTORY_DAY_COUNT = 90;
/** The history extends this far past the purchase, to show whether later prices agree with it. */
const FOLLOWING_DAY_COUNT = 30;
const MAX_STORE_PRICE_COUNT = 5;

type Handlers = OperationHandlers<typeof moderationOperations>;

function queryQueue(
  firestore: Firestore,
  queue: QueueName,
): Query<Observation> {
  const collection = getObservationCollection(firestore);
  const query =
    queue === "hidden"
      ? collection.where("hiddenReason", "==", "moderator")
      : collection.where("reviewQueues", "array-contains", queue);
  return query.orderBy("publishedAt", "desc");
}

async function requireObservation(
  firestore: Firestore,
  id: string,
): Promise<Observation> {
  return requireData(await getObservationCollection(firestore).doc(id).get());
}

export const countQueuedPrices: Handlers["countQueuedPrices"] = async ({
  firestore,
}) => {
  async function countQueue(queue: QueueName): Promise<number> {
    const query = queryQueue(firestore, queue).limit(MAX_QUEUE_COUNT);
    return (await query.count().get()).data().count;
  }
  const [flagged, outlier, edited] = await Promise.all([
    countQueue("flagged"),
    countQueue("outlier"),
    countQueue("edited"),
  ]);
  return { flagged, outlier, edited };
};

async function readPricePage(
  services: FunctionServices,
  query: Query<Observation>,
  cursor: string | null,
): Promise<{ prices: QueuedPrice[]; nextCursor: string | null }> {
  const { firestore } = services;
  const { documents: observations, nextCursor } = await readPage(
    getObservationCollection(firestore),
    query,
    cursor,
  );
  const [products, stores] = await Promise.all([
    getProducts(
      services,
      observations.map(({ productId }) => productId),
    ),
    getDocumentsById(
      getStoreCollection(firestore),
      observations.map(({ storeId }) => storeId),
    ),
  ]);
  const prices = observations.flatMap((observation) => {
    const product = products.get(observation.productId);
    const store = stores.get(observation.storeId);
    return product && store ? [{ ...observation, product, store }] : [];
  });
  return { prices, nextCursor };
}

export const listQueuedPrices: Handlers["listQueuedPrices"] = (
  services,
  _moderator,
  { queue, cursor },
) => readPricePage(services, queryQueue(services.firestore, queue), cursor);

export const findPrices: Handlers["findPrices"] = (
  services,
  _moderator,
  { productId, storeId, cursor },
) => {
  const { firestore } = services;
  const query = storeId
    ? queryPairObservations(firestore, { productId, storeId })
    : getObservationCollection(firestore).where("productId", "==", productId);
  return readPricePage(services, query.orderBy("orderKey", "desc"), cursor);
};

export const getPriceContext: Handlers["getPriceContext"] = async (
  services,
  _moderator,
  { observationId },
) => {
  const { firestore, clock } = services;
  const observation = await requireObservation(firestore, observationId);
  const { productId, storeId, observedAt } = observation;
  const store = await requireStore(firestore, storeId);
  const today = getBrasiliaDate(clock.getTime());
  const periodEnd = addLocalDays(observedAt, FOLLOWING_DAY_COUNT);
  const lastDate = periodEnd < today ? periodEnd : today;
  const firstDate = addLocalDays(lastDate, 1 - HISTORY_DAY_COUNT);

  const [medianCents, areaStores, storeObservations] = await Promise.all([
    getReferenceMedianCents(services, observation),
    loadAreaStores(services, { ...store, radiusKm: MAX_RADIUS_KM }),
    queryVisibleObservations(firestore, observation)
      .limit(MAX_STORE_PRICE_COUNT + 1)
      .get(),
  ]);
  const dayPrices = await readDayPrices(
    firestore,
    areaStores,
    [productId],
    [firstDate, lastDate],
  );
  return {
    medianCents,
    firstDate,
    lastDate,
    history: getDailyMedians(dayPrices.get(productId) ?? []),
    storePrices: listData(storeObservations.docs)
      .filter(({ id }) => id !== observationId)
      .slice(0, MAX_STORE_PRICE_COUNT),
  };
};

export const setPriceHidden: Handlers["setPriceHidden"] = (
  services,
  moderator,
  { actionId, observationId, hidden },
) =>
  runAction(services, { id: actionId, moderatorId: moderator.id }, async () => {
    const { productId, storeId, unitPriceCents } = await requireObservation(
      services.firestore,
      observationId,
    );
    const [product, store] = await Promise.all([
      requireProduct(services, productId),
      requireStore(services.firestore, storeId),
    ]);
    return {
      type: hidden ? "hidePrice" : "showPrice",
      observationId,
      productName: product.canonicalName,
      storeName: store.name,
      unitPriceCents,
    };
  });
