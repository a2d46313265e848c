import { getBrasiliaDate } from "@notinha/domain/calendar";
import { fitStoreLevels } from "@notinha/domain/estimates/fit-store-levels";
import { isPriceSample } from "@notinha/domain/estimates/price-sample";
import {
  getCellId,
  listAdjacentCellIds,
} from "@notinha/domain/geography/cells";
import type { ProductSummary } from "@notinha/domain/products/product";
import { milliseconds } from "date-fns";
import { groupBy, orderBy } from "es-toolkit";

import { findData, listData } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { loadCatalogIndex } from "../products/load-catalog";
import { listStoresInCells } from "../stores/store-cells";
import { encodeWithinBytes } from "./bounded-json";
import { decodeLatestPrice } from "./cell-entries";
import { signalPriceChange } from "./cell-revisions";
import {
  getCellSummaryCollection,
  type LevelEntry,
  mergePopularKinds,
  type PopularKind,
} from "./cell-summaries";
import {
  decodeKindCell,
  getKindCellCollection,
  getProductFamily,
} from "./kind-cells";

const MAX_LEVELS_BYTES = 800_000;
const MAX_KINDS_BYTES = 150_000;
const KIND_CELL_PAGE_SIZE = 100;
const MAX_REFRESHED_CELL_COUNT = 20;
/** Prices age out even when none arrives. */
const MAX_REFRESH_INTERVAL_MS = milliseconds({ days: 1 });
/** The more prices a summary rests on, the less one receipt changes it, and the more a refresh costs. */
const REFRESH_INTERVAL_MS_PER_PRICE = milliseconds({ seconds: 3 });

type Sample = {
  product: ProductSummary;
  cellId: string;
  storeId: string;
  unitPriceCents: number;
};
type SummaryServices = Pick<FunctionServices, "firestore" | "clock">;

async function readSamples(
  { firestore, clock }: SummaryServices,
  cellIds: string[],
): Promise<Sample[]> {
  const today = getBrasiliaDate(clock.getTime());
  const catalog = await loadCatalogIndex({ firestore });
  const query = getKindCellCollection(firestore).where("cellId", "in", cellIds);
  const samples: Sample[] = [];
  for await (const page of iteratePages(query, KIND_CELL_PAGE_SIZE)) {
    for (const cell of listData(page)) {
      for (const { productId, entries } of decodeKindCell(cell, () => true)) {
        const product = catalog.getStoredProduct(productId);
        if (!product || getProductFamily(product) !== cell.family) continue;
        for (const [storeId, entry] of Object.entries(entries)) {
          const price = decodeLatestPrice(entry);
          if (isPriceSample(price, today))
            samples.push({ ...price, product, cellId: cell.cellId, storeId });
        }
      }
    }
  }
  return samples;
}

function listSampleKinds(samples: Sample[]): PopularKind[] {
  return mergePopularKinds(
    samples.flatMap(({ product: { kind, size, unit, category } }) =>
      kind ? { kind, size, unit, category, priceCount: 1 } : [],
    ),
  );
}

function encodeRounded(items: unknown[]): string {
  return JSON.stringify(items, (_key, value: unknown) =>
    typeof value === "number" ? Number(value.toFixed(4)) : value,
  );
}

/** The fit includes the adjacent cells, so that stores on both sides of a cell's border share their typical prices. */
async function fitLevels(
  { firestore }: SummaryServices,
  cellId: string,
  samples: Sample[],
): Promise<LevelEntry[]> {
  const stores = await listStoresInCells(
    firestore,
    listAdjacentCellIds(cellId),
  );
  const products = Object.values(groupBy(samples, ({ product }) => product.id));
  const levels = fitStoreLevels(
    products.map((prices) => ({
      category: prices[0]?.product.category ?? "other",
      prices,
    })),
    stores,
  );
  const entries = stores.flatMap((store): LevelEntry[] => {
    const level = levels.get(store.id);
    return level && getCellId(store) === cellId ? [[store.id, level]] : [];
  });
  return orderBy(entries, [([, { priceCount }]) => priceCount], ["desc"]);
}

/** Past the size bounds, the stores and kinds with fewest prices are left out. */
export async function refreshCellSummary(
  services: SummaryServices,
  cellId: string,
): Promise<void> {
  const { firestore, clock } = services;
  const reference = getCellSummaryCollection(firestore).doc(cellId);
  const startRevision = findData(await reference.get())?.revision ?? 0;
  const samples = await readSamples(services, listAdjacentCellIds(cellId));
  const cellSamples = samples.filter((sample) => sample.cellId === cellId);
  const levels = await fitLevels(services, cellId, samples);
  const kinds = listSampleKinds(cellSamples);

  const maxRefreshAt = clock.getTime() + MAX_REFRESH_INTERVAL_MS;
  const minRefreshAt = Math.min(
    clock.getTime() + cellSamples.length * REFRESH_INTERVAL_MS_PER_PRICE,
    maxRefreshAt,
  );
  await firestore.runTransaction(async (transaction) => {
    const revision = findData(await transaction.get(reference))?.revision ?? 0;
    const isCurrent = revision === startRevision;
    if (isCurrent && cellSamples.length === 0) transaction.delete(reference);
    else
      transaction.set(reference, {
        levelsJson: encodeWithinBytes(levels, encodeRounded, MAX_LEVELS_BYTES),
        kindsJson: encodeWithinBytes(kinds, encodeRounded, MAX_KINDS_BYTES),
        revision,
        minRefreshAt,
        refreshAt: isCurrent ? maxRefreshAt : minRefreshAt,
      });
  });
}

/** A maintenance task. */
export async function refreshCellSummaries(
  services: FunctionServices,
): Promise<void> {
  const { docs } = await getCellSummaryCollection(services.firestore)
    .where("refreshAt", "<=", services.clock.getTime())
    .orderBy("refreshAt")
    .limit(MAX_REFRESHED_CELL_COUNT)
    .get();
  for (const { id } of docs) {
    await refreshCellSummary(services, id);
    const stores = await listStoresInCells(services.firestore, [id]);
    await signalPriceChange(services.firestore, stores);
  }
}
