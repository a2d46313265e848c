import { addLocalDays, getMonth } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import { getCellId } from "@notinha/domain/geography/cells";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import {
  type DatedPrice,
  getOldestCurrentDate,
  type IndexedPrice,
} from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import type { AreaStore } from "@notinha/domain/stores/store";
import { groupBy, sortBy, uniq, uniqBy } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { listStoresInArea } from "../stores/store-cells";
import { decodeDayPrices, decodeLatestPrice, getYear } from "./cell-entries";
import {
  type CellDocument,
  getCellDocumentId,
  getPriceCellCollection,
  getPriceHistoryCollection,
} from "./collections";
import { findSparseDocuments } from "./queries";

/** The stores of an area. Only the cells that hold one of them are ever read. */
export type AreaStores = {
  /** Nearest first. */
  stores: AreaStore[];
  storesByCellId: Record<string, AreaStore[]>;
};

export type IndexedAreaPrice = IndexedPrice & { store: AreaStore };
type StoreDayPrice = DatedPrice & { store: AreaStore };

export async function loadAreaStores(
  services: FunctionServices,
  area: Area,
): Promise<AreaStores> {
  const storeDistances = (await listStoresInArea(services, area)).map(
    (store) => ({ store, distanceMeters: getDistanceMeters(area, store) }),
  );
  const stores = sortBy(storeDistances, ["distanceMeters"]).map(
    ({ store }) => store,
  );
  return { stores, storesByCellId: groupBy(stores, getCellId) };
}

function listDocumentIds(
  { storesByCellId }: AreaStores,
  productIds: string[],
  periods: (string | null)[],
): string[] {
  return uniq(productIds).flatMap((productId) =>
    Object.keys(storesByCellId).flatMap((cellId) =>
      periods.map((period) => getCellDocumentId({ productId, cellId, period })),
    ),
  );
}

/** Returns the prices that one product's `documents` hold for the stores of the area, nearest first. */
export function listAreaPrices(
  { stores }: AreaStores,
  documents: Pick<CellDocument, "entries">[],
): IndexedAreaPrice[] {
  const entries = new Map(
    documents.flatMap((document) => Object.entries(document.entries)),
  );
  if (entries.size === 0) return [];
  return stores
    .filter(({ id }) => entries.has(id))
    .map((store) => ({
      ...decodeLatestPrice(entries.get(store.id) ?? ""),
      store,
    }));
}

/** Returns each product's latest price at each store, nearest first, and the number of billed reads. */
export async function readLatestPrices(
  firestore: Firestore,
  areaStores: AreaStores,
  productIds: string[],
): Promise<{
  pricesByProductId: Map<string, IndexedAreaPrice[]>;
  readCount: number;
}> {
  const { documents, readCount } = await findSparseDocuments(
    getPriceCellCollection(firestore),
    listDocumentIds(areaStores, productIds, [null]),
  );
  const documentsByProductId = groupBy(documents, ({ productId }) => productId);

  return {
    pricesByProductId: new Map(
      productIds.map((id) => [
        id,
        listAreaPrices(areaStores, documentsByProductId[id] ?? []),
      ]),
    ),
    readCount,
  };
}

/** Returns the years that the dates touch, and their months, whose documents exist until indexing merges them. */
function listPeriods(firstDate: LocalDate, lastDate: LocalDate): string[] {
  const periods = new Set<string>();
  for (let date = firstDate; date <= lastDate; date = addLocalDays(date, 1))
    periods.add(getYear(date)).add(getMonth(date));
  return [...periods];
}

/** Returns each product's last unedited price for every store and day from `firstDate` through `lastDate`. */
export async function readDayPrices(
  firestore: Firestore,
  areaStores: AreaStores,
  productIds: string[],
  [firstDate, lastDate]: [LocalDate, LocalDate],
): Promise<Map<string, StoreDayPrice[]>> {
  const { documents } = await findSparseDocuments(
    getPriceHistoryCollection(firestore),
    listDocumentIds(areaStores, productIds, listPeriods(firstDate, lastDate)),
  );
  const documentsByProductId = groupBy(documents, ({ productId }) => productId);

  function listPrices({
    cellId,
    period,
    entries,
  }: CellDocument): StoreDayPrice[] {
    return (areaStores.storesByCellId[cellId] ?? []).flatMap((store) => {
      const entry = entries[store.id];
      if (!entry || !period) return [];
      return decodeDayPrices(entry, period)
        .filter(
          ({ observedAt }) => observedAt >= firstDate && observedAt <= lastDate,
        )
        .map((price) => ({ ...price, store }));
    });
  }

  return new Map(
    productIds.map((id) => [
      id,
      (documentsByProductId[id] ?? []).flatMap(listPrices),
    ]),
  );
}

/**
 * Returns, for each of `productIds`, the latest visible price at each store of the area, nearest first.
 * Stale prices are included. A merged product has none: resolve ids with `getProducts` first.
 */
export async function getAreaPrices(
  services: FunctionServices,
  productIds: string[],
  area: Area,
): Promise<Map<string, IndexedAreaPrice[]>> {
  const areaStores = await loadAreaStores(services, area);
  const { pricesByProductId } = await readLatestPrices(
    services.firestore,
    areaStores,
    productIds,
  );
  return pricesByProductId;
}

/** Returns, for each of `productIds`, the price that was current on `date` at each store of the area. */
export async function getAreaPricesOnDate(
  services: FunctionServices,
  productIds: string[],
  area: Area,
  date: LocalDate,
): Promise<Map<string, StoreDayPrice[]>> {
  const dayPrices = await readDayPrices(
    services.firestore,
    await loadAreaStores(services, area),
    productIds,
    [getOldestCurrentDate(date), date],
  );
  return new Map(
    [...dayPrices].map(([productId, prices]) => [
      productId,
      uniqBy(sortBy(prices, ["observedAt"]).reverse(), ({ store }) => store.id),
    ]),
  );
}
