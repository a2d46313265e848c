import { getCellId } from "@notinha/domain/geography/cells";
import { collapseWhitespace } from "@notinha/domain/spelling";
import {
  type StoreSummary,
  storeSummarySchema,
} from "@notinha/domain/stores/store";
import { round, uniq } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { writeStoreMoveJob } from "../prices/job-writers";
import { getStoreCollection, type Store } from "./collections";
import { prepareCellUpdate } from "./store-cells";

/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

function compactStore(store: Store): Store {
  return {
    ...store,
    name: collapseWhitespace(store.name),
    address: collapseWhitespace(store.address),
    lat: round(store.lat, COORDINATE_DECIMAL_COUNT),
    lng: round(store.lng, COORDINATE_DECIMAL_COUNT),
  };
}

/** Every write of a store's public fields goes through here, so that its cell and its prices follow. */
export async function prepareStoreSave(
  services: FunctionServices,
  transaction: Transaction,
  newStore: Store,
  previousStore: Store | null,
): Promise<PreparedWrite<StoreSummary>> {
  const store = compactStore(newStore);
  const cellId = getCellId(store);
  const previousCellId = previousStore ? getCellId(previousStore) : cellId;
  const cellWriters: (() => void)[] = [];
  for (const id of uniq([cellId, previousCellId]))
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
