import {
  type FittedStoreLevel,
  type StoreLevel,
  toStoreLevel,
} from "@notinha/domain/estimates/store-level";
import type { Area } from "@notinha/domain/geography/area";
import { timestampSchema } from "@notinha/domain/primitives";
import type { ProductKind } from "@notinha/domain/products/product";
import { groupBy, orderBy, sumBy, uniq } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineCollection, findData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { type AreaStores, loadAreaStores } from "./area-prices";
import { findSparseDocuments } from "./queries";

export type PopularKind = ProductKind & { priceCount: number };
export type LevelEntry = [storeId: string, level: FittedStoreLevel];

/** `cellSummaries/{cellId}`: what is derived from all prices of a cell together. */
const cellSummarySchema = z.object({
  /** `LevelEntry[]` */
  levelsJson: z.string(),
  /** `PopularKind[]` */
  kindsJson: z.string(),
  /** Grows with every change of the cell's prices, so that a refresh notices one that arrives while it runs. */
  revision: z.int(),
  /** A new price brings `refreshAt` forward, but not before this. */
  minRefreshAt: timestampSchema,
  refreshAt: timestampSchema,
});
type CellSummary = z.infer<typeof cellSummarySchema>;

export const getCellSummaryCollection = defineCollection(
  "cellSummaries",
  cellSummarySchema,
);

const EMPTY_SUMMARY: CellSummary = {
  levelsJson: "[]",
  kindsJson: "[]",
  revision: 0,
  minRefreshAt: 0,
  refreshAt: 0,
};

/** Tells maintenance that prices in `cellIds` have changed. */
export async function scheduleCellSummaries(
  { firestore }: Pick<FunctionServices, "firestore">,
  cellIds: string[],
): Promise<void> {
  for (const cellId of uniq(cellIds)) {
    const reference = getCellSummaryCollection(firestore).doc(cellId);
    await firestore.runTransaction(async (transaction) => {
      const summary =
        findData(await transaction.get(reference)) ?? EMPTY_SUMMARY;
      transaction.set(reference, {
        ...summary,
        revision: summary.revision + 1,
        refreshAt: summary.minRefreshAt,
      });
    });
  }
}

async function readSummaries(
  firestore: Firestore,
  { storesByCellId }: AreaStores,
): Promise<CellSummary[]> {
  const { documents } = await findSparseDocuments(
    getCellSummaryCollection(firestore),
    Object.keys(storesByCellId),
  );
  return documents;
}

/** Returns the levels of the stores in the area's cells, however few prices they rest on, by store id. */
export async function readFittedLevels(
  firestore: Firestore,
  areaStores: AreaStores,
): Promise<Map<string, FittedStoreLevel>> {
  const summaries = await readSummaries(firestore, areaStores);
  return new Map(
    summaries.flatMap(
      ({ levelsJson }) => JSON.parse(levelsJson) as LevelEntry[],
    ),
  );
}

/** Returns the levels to show, by store id, in one read for each cell. A store with too few prices has none. */
export async function readStoreLevels(
  firestore: Firestore,
  areaStores: AreaStores,
): Promise<Map<string, StoreLevel>> {
  const fittedLevels = await readFittedLevels(firestore, areaStores);
  return new Map(
    areaStores.stores.flatMap(({ id }): [string, StoreLevel][] => {
      const fitted = fittedLevels.get(id);
      const level = fitted && toStoreLevel(fitted);
      return level ? [[id, level]] : [];
    }),
  );
}

/** Adds up the counts of equal kinds and sizes. Returns the kind with most prices first. */
export function mergePopularKinds(kinds: PopularKind[]): PopularKind[] {
  const groups = groupBy(kinds, ({ kind, size, unit }) =>
    [kind, unit, size?.amount, size?.unit].join(),
  );
  const merged = Object.values(groups).flatMap(([first, ...others]) =>
    first
      ? {
          ...first,
          priceCount: sumBy([first, ...others], (kind) => kind.priceCount),
        }
      : [],
  );
  return orderBy(merged, ["priceCount", "kind"], ["desc", "asc"]);
}

/** Returns the kinds and sizes that have most recent prices in the area's cells, most first. */
export async function listPopularKinds(
  services: FunctionServices,
  area: Area,
): Promise<PopularKind[]> {
  const summaries = await readSummaries(
    services.firestore,
    await loadAreaStores(services, area),
  );
  return mergePopularKinds(
    summaries.flatMap(
      ({ kindsJson }) => JSON.parse(kindsJson) as PopularKind[],
    ),
  );
}
