import type { Area } from "@notinha/domain/geography/area";
import { getCellId } from "@notinha/domain/geography/cells";
import type {
  AreaStore,
  LocationPrecision,
} from "@notinha/domain/stores/store";
import {
  isStoreInArea,
  listAreaCellIds,
} from "@notinha/domain/stores/store-area";
import { getChainId } from "@notinha/domain/stores/tax-id";
import { chunk, groupBy, sortBy, uniq } from "es-toolkit";
import type {
  Firestore,
  QuerySnapshot,
  Transaction,
} from "firebase-admin/firestore";

import { listData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getStoreCellCollection, type Store } from "./collections";

/** A row is about 130 bytes and at most 950, so a page always fits Firestore's 1 MiB. A fuller cell gets more pages. */
export const STORES_PER_PAGE = 1000;
const MAX_PAGE_COUNT = 100;

/** Rows in one JSON string need no index entries, and decode faster than a Firestore map. */
type StoreRow = [
  id: string,
  name: string,
  address: string,
  cityId: string,
  lat: number,
  lng: number,
  locationPrecision: LocationPrecision,
  chainId?: string | null,
];

function encodeStores(stores: AreaStore[]): string {
  return JSON.stringify(
    stores.map((store): StoreRow => [
      store.id,
      store.name,
      store.address,
      store.cityId,
      store.lat,
      store.lng,
      store.locationPrecision,
      store.chainId,
    ]),
  );
}

function decodePages(
  pages: QuerySnapshot<{ pageIndex: number; storesJson: string }>,
): AreaStore[] {
  return sortBy(listData(pages.docs), ["pageIndex"])
    .flatMap(({ storesJson }) => JSON.parse(storesJson) as StoreRow[])
    .map(
      ([
        id,
        name,
        address,
        cityId,
        lat,
        lng,
        locationPrecision,
        chainId = null,
      ]) => ({
        id,
        name,
        address,
        cityId,
        lat,
        lng,
        locationPrecision,
        chainId,
      }),
    );
}

export async function listStoresInCells(
  firestore: Firestore,
  cellIds: string[],
): Promise<AreaStore[]> {
  const pages = await getStoreCellCollection(firestore)
    .where("cellId", "in", cellIds)
    .limit(MAX_PAGE_COUNT)
    .get();
  return decodePages(pages);
}

export async function listStoresInArea(
  { firestore }: FunctionServices,
  area: Area,
): Promise<AreaStore[]> {
  const stores = await listStoresInCells(firestore, listAreaCellIds(area));
  return stores.filter((store) => isStoreInArea(store, area));
}

export async function listStoresInCity(
  firestore: Firestore,
  cityId: string,
  transaction?: Transaction,
): Promise<AreaStore[]> {
  const query = getStoreCellCollection(firestore)
    .where("cityIds", "array-contains", cityId)
    .limit(MAX_PAGE_COUNT);
  const pages = await (transaction ? transaction.get(query) : query.get());
  return decodePages(pages).filter((store) => store.cityId === cityId);
}

/** Reads a cell, and returns a function that writes it with the current state of `stores`, wherever they now are. */
export async function prepareCellUpdate(
  firestore: Firestore,
  transaction: Transaction,
  cellId: string,
  stores: Store[],
): Promise<() => void> {
  const collection = getStoreCellCollection(firestore);
  const oldPages = await transaction.get(
    collection.where("cellId", "==", cellId).limit(MAX_PAGE_COUNT),
  );
  const storesById = new Map(
    decodePages(oldPages).map((store) => [store.id, store]),
  );
  for (const store of stores)
    if (store.isListed)
      storesById.set(store.id, { ...store, chainId: getChainId(store.taxId) });
    else storesById.delete(store.id);
  const cellStores = [...storesById.values()].filter(
    (store) => getCellId(store) === cellId,
  );
  const newPages = chunk(cellStores, STORES_PER_PAGE).map(
    (pageStores, pageIndex) => ({
      cellId,
      pageIndex,
      cityIds: uniq(pageStores.map(({ cityId }) => cityId)),
      storesJson: encodeStores(pageStores),
    }),
  );

  return function writeCell() {
    const oldPageTexts = oldPages.docs.map((page) => page.data().storesJson);
    for (const page of newPages.filter(
      ({ storesJson }) => !oldPageTexts.includes(storesJson),
    ))
      transaction.set(collection.doc(`${cellId}-${page.pageIndex}`), page);
    for (const page of oldPages.docs)
      if (page.data().pageIndex >= newPages.length)
        transaction.delete(page.ref);
  };
}

/** Writes many stores that did not change cell, with one transaction per cell. */
export async function writeStoreCells(
  firestore: Firestore,
  stores: Store[],
): Promise<void> {
  for (const [cellId, cellStores] of Object.entries(groupBy(stores, getCellId)))
    await firestore.runTransaction(async (transaction) => {
      const writeCell = await prepareCellUpdate(
        firestore,
        transaction,
        cellId,
        cellStores,
      );
      writeCell();
    });
}
