import { getCellId } from "@notinha/domain/geography/cells";
import {
  type StoreSummary,
  storeSummarySchema,
} from "@notinha/domain/stores/store";
import { chunk, groupBy, isEqual, pick, round, uniq } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { writeStoreMoveJob } from "../index-queue/job-writers";
import { getStoreCollection, type Store } from "./collections";
import { prepareCellUpdate } from "./store-cells";

/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

/** Firestore accepts 500 writes in a transaction. */
const STORES_PER_TRANSACTION = 400;

export type StoreServices = Pick<FunctionServices, "firestore" | "clock">;

export function compactStore(store: Store): Store {
  return {
    ...store,
    lat: round(store.lat, COORDINATE_DECIMAL_COUNT),
    lng: round(store.lng, COORDINATE_DECIMAL_COUNT),
  };
}

function getCellFields(store: Store): object {
  return {
    ...storeSummarySchema.parse(store),
    ...pick(store, ["taxId", "isListed"]),
  };
}

/** Every write of a store's public fields goes through here, so that its cell and its prices follow. */
export async function prepareStoreSave(
  services: StoreServices,
  transaction: Transaction,
  newStore: Store,
  previousStore: Store | null,
): Promise<PreparedWrite<StoreSummary>> {
  const store = compactStore(newStore);
  const cellId = getCellId(store);
  const previousCellId = previousStore ? getCellId(previousStore) : cellId;
  const isCellCurrent =
    previousStore &&
    isEqual(getCellFields(store), getCellFields(previousStore));
  const cellWriters: (() => void)[] = [];
  for (const id of isCellCurrent ? [] : uniq([cellId, previousCellId]))
    cellWriters.push(
      await prepareCellUpdate(services.firestore, transaction, id, [store]),
    );
  return {
    result: storeSummarySchema.parse(store),
    write() {
      transaction.set(
        getStoreCollection(services.firestore).doc(store.id),
        store,
      );
      cellWriters.forEach((writeCell) => writeCell());
      if (previousCellId !== cellId)
        writeStoreMoveJob(services, transaction, store.id);
    },
  };
}

/** Writes many new stores, each in one transaction with its cell. */
export async function createStores(
  firestore: Firestore,
  stores: Store[],
): Promise<void> {
  for (const [cellId, cellStores] of Object.entries(groupBy(stores, getCellId)))
    for (const batch of chunk(cellStores, STORES_PER_TRANSACTION))
      await firestore.runTransaction(async (transaction) => {
        const writeCell = await prepareCellUpdate(
          firestore,
          transaction,
          cellId,
          batch,
        );
        for (const store of batch)
          transaction.set(getStoreCollection(firestore).doc(store.id), store);
        writeCell();
      });
}
