import type { Observation } from "@notinha/domain/prices/observation";
import {
  type DatedPrice,
  getOldestCurrentDate,
  isCurrentPrice,
} from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import { chunk, sumBy } from "es-toolkit";
import {
  type CollectionReference,
  FieldPath,
  type Firestore,
  type Query,
} from "firebase-admin/firestore";

import { listData } from "../core/collection";
import { getObservationCollection } from "./collections";

/** Firestore's limit for the values of an `in` filter. */
export const MAX_IN_VALUE_COUNT = 30;

export type Pair = { productId: string; storeId: string };

export function queryPairObservations(
  firestore: Firestore,
  { productId, storeId }: Pair,
): Query<Observation> {
  return getObservationCollection(firestore)
    .where("productId", "==", productId)
    .where("storeId", "==", storeId);
}

/** Returns the query for the pair's visible observations, newest first. */
export function queryVisibleObservations(
  firestore: Firestore,
  pair: Pair,
): Query<Observation> {
  return queryPairObservations(firestore, pair)
    .where("hidden", "==", false)
    .orderBy("orderKey", "desc");
}

/** Bounds the writes of one report or decision. */
const MAX_COVERED_OBSERVATION_COUNT = 200;

/**
 * Returns the query for what a report or a decision about `price` covers: the store's observations of
 * that amount that are current, or no older than `price`. Newest first.
 */
export function queryCoveredObservations(
  firestore: Firestore,
  price: Pair & DatedPrice,
  today: LocalDate,
): Query<Observation> {
  const firstDate = isCurrentPrice(price, today)
    ? getOldestCurrentDate(today)
    : price.observedAt;
  return queryPairObservations(firestore, price)
    .where("unitPriceCents", "==", price.unitPriceCents)
    .where("orderKey", ">", firstDate)
    .orderBy("orderKey", "desc")
    .limit(MAX_COVERED_OBSERVATION_COUNT);
}

/**
 * Reads the documents that exist among `ids`. Most do not, and a query is billed for its results
 * (at least one), whereas `getAll` is billed for every id.
 */
export async function findSparseDocuments<Data>(
  collection: CollectionReference<Data>,
  ids: string[],
): Promise<{ documents: Data[]; readCount: number }> {
  const snapshots = await Promise.all(
    chunk(ids, MAX_IN_VALUE_COUNT).map((chunkIds) =>
      collection
        .where(FieldPath.documentId(), "in", chunkIds)
        .limit(chunkIds.length)
        .get(),
    ),
  );
  return {
    documents: snapshots.flatMap(({ docs }) => listData(docs)),
    readCount: sumBy(snapshots, ({ size }) => Math.max(size, 1)),
  };
}
