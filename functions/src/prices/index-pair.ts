import { getMonth } from "@notinha/domain/calendar";
import { getCellId } from "@notinha/domain/geography/cells";
import {
  getOrderKeyLimit,
  type Observation,
} from "@notinha/domain/prices/observation";
import type { LocalDate } from "@notinha/domain/primitives";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { cloneDeep, isEqual, uniq } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { requireData } from "../core/collection";
import { getStoreCollection } from "../stores/collections";
import { limitEntries } from "./cell-entries";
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
import { type Pair, queryVisibleObservations } from "./queries";

/** Twenty years of one product's history in one cell. */
const MAX_MONTH_COUNT = 240;

export type IndexedPair = {
  store: StoreSummary;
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
  const recent = docs.map((doc) => doc.data());
  if (recent.length < RECENT_OBSERVATION_COUNT) return recent;

  const missingDates = dates.filter(
    (date) => !recent.some(({ observedAt }) => observedAt === date),
  );
  const observations = [...recent];
  for (const date of missingDates) {
    const lastOfDay = await transaction.get(
      query
        .where("orderKey", ">", date)
        .where("orderKey", "<", getOrderKeyLimit(date))
        .limit(1),
    );
    observations.push(...lastOfDay.docs.map((doc) => doc.data()));
  }
  return observations;
}

/**
 * Reads the documents that `deriveIndex` can change. When the store has moved or has lost
 * its last price, that includes every month.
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
    month: null,
  }));
  const monthKeys = uniq(dates.map(getMonth)).map((month) => ({
    productId,
    cellId,
    month,
  }));
  const references = [...latestKeys, ...monthKeys].map((key) =>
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
        .limit(MAX_MONTH_COUNT * cellIds.length),
    );
    snapshots.push(...history.docs);
  }
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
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
  { productId, storeId }: Pair,
  family: string | null,
  dates: LocalDate[],
): Promise<IndexedPair> {
  const priceReference = getStorePriceCollection(firestore, storeId).doc(
    productId,
  );
  return firestore.runTransaction(async (transaction) => {
    const store = requireData(
      await transaction.get(getStoreCollection(firestore).doc(storeId)),
    );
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
    for (const { cellId, month, entries } of documents.values())
      if (family && !month)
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
    return { store, observations, cellIds };
  });
}
