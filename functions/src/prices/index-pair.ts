import { getCellId } from "@notinha/domain/geography/cells";
import {
  getOrderKeyLimit,
  type Observation,
} from "@notinha/domain/prices/observation";
import type { LocalDate } from "@notinha/domain/primitives";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { cloneDeep, isEqual, uniq } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import { getYear, limitEntries, listMonths } from "./cell-entries";
import {
  type CellDocument,
  getCellDocumentId,
  getCellReference,
  getPriceHistoryCollection,
  getStorePriceCollection,
} from "./collections";
import {
  type CellDocuments,
  deriveIndex,
  type PairState,
  RECENT_OBSERVATION_COUNT,
} from "./derive-index";
import { prepareKindCellUpdate } from "./kind-cells";
import {
  findSparseDocuments,
  type Pair,
  queryVisibleObservations,
} from "./queries";

/** Twenty years of one product's history in one cell, if it is still stored by month. */
const MAX_PERIOD_COUNT = 240;

export type IndexedPair = {
  /** Visible, newest first. */
  observations: Observation[];
  /** The store's cell, and the one that it has left. */
  cellIds: string[];
};

async function readObservations(
  firestore: Firestore,
  transaction: Transaction,
  pair: Pair,
  dates: LocalDate[],
): Promise<Observation[]> {
  const query = queryVisibleObservations(firestore, pair);
  const { docs } = await transaction.get(query.limit(RECENT_OBSERVATION_COUNT));
  const recent = listData(docs);
  if (docs.length < RECENT_OBSERVATION_COUNT) return recent;

  const missingDates = dates.filter(
    (date) =>
      !recent.some(({ observedAt, edited }) => observedAt === date && !edited),
  );
  const observations = [...recent];
  for (const date of missingDates) {
    const lastOfDay = await transaction.get(
      query
        .where("edited", "==", false)
        .where("orderKey", ">", date)
        .where("orderKey", "<", getOrderKeyLimit(date))
        .limit(1),
    );
    observations.push(...listData(lastOfDay.docs));
  }
  return observations;
}

/**
 * Reads the documents that `deriveIndex` can change. When the store has moved or has lost
 * its last price, that includes every year.
 */
async function readCellDocuments(
  firestore: Firestore,
  transaction: Transaction,
  { productId, cellId, dates, observations }: PairState,
  indexedCellId: string | null,
): Promise<CellDocument[]> {
  const cellIds = uniq([cellId, indexedCellId ?? cellId]);
  const latestKeys = cellIds.map((id) => ({
    productId,
    cellId: id,
    period: null,
  }));
  const yearKeys = uniq(dates.map(getYear)).map((period) => ({
    productId,
    cellId,
    period,
  }));
  const references = [...latestKeys, ...yearKeys].map((key) =>
    getCellReference(firestore, key),
  );
  const snapshots = await transaction.getAll(...references);
  if (
    indexedCellId &&
    (indexedCellId !== cellId || observations.length === 0)
  ) {
    const history = await transaction.get(
      getPriceHistoryCollection(firestore)
        .where("productId", "==", productId)
        .where("cellId", "in", cellIds)
        .limit(MAX_PERIOD_COUNT * cellIds.length),
    );
    snapshots.push(...history.docs);
  }
  const documents = listData(snapshots);
  const storedIds = documents.map(getCellDocumentId);
  // Only a transaction that holds a year's document changes its months, so they need no lock.
  const months = await findSparseDocuments(
    getPriceHistoryCollection(firestore),
    yearKeys
      .filter((key) => !storedIds.includes(getCellDocumentId(key)))
      .flatMap(({ period: year }) =>
        listMonths(year).map((period) =>
          getCellDocumentId({ productId, cellId, period }),
        ),
      ),
  );
  return [...documents, ...months.documents];
}

function writeChangedDocuments(
  firestore: Firestore,
  transaction: Transaction,
  storedDocuments: CellDocuments,
  documents: CellDocuments,
): void {
  for (const [id, document] of documents) {
    if (isEqual(document.entries, storedDocuments.get(id)?.entries ?? {}))
      continue;
    const reference = getCellReference(firestore, document);
    if (Object.keys(document.entries).length === 0)
      transaction.delete(reference);
    else transaction.set(reference, limitEntries(document));
  }
}

/**
 * Brings the index of one product at one store up to date, with the history of `dates`, in one transaction.
 * `family` is that of the product's kind.
 */
export function indexPair(
  firestore: Firestore,
  store: StoreSummary,
  {
    productId,
    family,
    dates,
  }: { productId: string; family: string | null; dates: LocalDate[] },
): Promise<IndexedPair> {
  const storeId = store.id;
  const priceReference = getStorePriceCollection(firestore, storeId).doc(
    productId,
  );
  return firestore.runTransaction(async (transaction) => {
    const storedPrice = (await transaction.get(priceReference)).data() ?? null;
    const observations = await readObservations(
      firestore,
      transaction,
      { productId, storeId },
      dates,
    );
    const pair = {
      productId,
      storeId,
      cellId: getCellId(store),
      dates,
      observations,
    };
    const cellDocuments = await readCellDocuments(
      firestore,
      transaction,
      pair,
      storedPrice?.cellId ?? null,
    );
    const storedDocuments = new Map(
      cellDocuments.map((document) => [getCellDocumentId(document), document]),
    );

    const documents = cloneDeep(storedDocuments);
    const price = deriveIndex(documents, pair);

    const kindUpdates = [];
    for (const { cellId, period, entries } of documents.values())
      if (family && !period)
        kindUpdates.push(
          await prepareKindCellUpdate(
            firestore,
            transaction,
            { family, cellId },
            { productId, entries },
          ),
        );

    for (const update of kindUpdates) update.write();
    writeChangedDocuments(firestore, transaction, storedDocuments, documents);
    if (!isEqual(price, storedPrice)) {
      if (price) transaction.set(priceReference, price);
      else transaction.delete(priceReference);
    }
    const cellIds = uniq([pair.cellId, storedPrice?.cellId ?? pair.cellId]);
    return { observations, cellIds };
  });
}
