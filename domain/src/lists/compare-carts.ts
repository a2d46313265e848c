import { isNotNil, minBy, orderBy, sum, sumBy, zip } from "es-toolkit";

import type { CartLine } from "../estimates/cart-line";
import { findBestPair, type LineTotals } from "./best-pair";
import type {
  Cart,
  ComparisonItem,
  CurrentComparison,
  NearbyStore,
  RankedStore,
  StoreBreakdown,
  StorePair,
} from "./comparison";
import { getItemId } from "./list-item";

/** `lines` has one entry for each item, null where the store has no price. */
export type StoreLines = NearbyStore & { lines: (CartLine | null)[] };

type StoreCart = RankedStore & StoreLines;

function listLineTotals({ lines }: StoreLines): LineTotals {
  return lines.map((line) => line?.totalCents ?? null);
}

function sumCart(lineTotals: LineTotals): Cart {
  const pricedTotals = lineTotals.filter(isNotNil);
  return {
    totalCents: sum(pricedTotals),
    pricedItemCount: pricedTotals.length,
  };
}

/** Full coverage first, by total; then partial coverage, by coverage and total. The nearer store wins a tie. */
function rankStores(stores: StoreLines[]): StoreCart[] {
  const carts = stores.map((store) => ({
    ...store,
    ...sumCart(listLineTotals(store)),
  }));
  return orderBy(
    carts.filter(({ pricedItemCount }) => pricedItemCount > 0),
    ["pricedItemCount", "totalCents", "distanceMeters"],
    ["desc", "asc", "asc"],
  );
}

/** Returns the two stores that together price the most items at the lowest total, when they beat every single store. */
export function findStorePair(ranking: StoreLines[]): StorePair | null {
  const indexes = findBestPair(ranking.map(listLineTotals));
  const [first, second] = indexes?.map((index) => ranking[index]) ?? [];
  if (!first || !second) return null;

  const cart = sumCart(
    zip(listLineTotals(first), listLineTotals(second)).map(
      (totals) => minBy(totals.filter(isNotNil), (total) => total) ?? null,
    ),
  );
  return { ...cart, stores: [first, second] };
}

/** A pair is offered when it prices more items than the first store, or the whole list for less. */
function findUsefulPair(
  ranking: StoreCart[],
  itemCount: number,
): StorePair | null {
  const pair = findStorePair(ranking);
  if (!pair) return null;
  const isComplete = pair.pricedItemCount === itemCount;
  const addsItems = pair.pricedItemCount > (ranking[0]?.pricedItemCount ?? 0);
  return isComplete || addsItems ? pair : null;
}

function getSavingCents(
  ranking: StoreCart[],
  itemCount: number,
): number | null {
  const [cheapest, ...others] = ranking.filter(
    ({ pricedItemCount }) => pricedItemCount === itemCount,
  );
  const mostExpensive = others.at(-1);
  return cheapest && mostExpensive
    ? mostExpensive.totalCents - cheapest.totalCents
    : null;
}

export function compareCarts(
  stores: StoreLines[],
  itemCount: number,
): CurrentComparison {
  const ranking = rankStores(stores);
  return {
    ranking,
    savingCents: getSavingCents(ranking, itemCount),
    bestPair: findUsefulPair(ranking, itemCount),
  };
}

export function createBreakdown(
  items: ComparisonItem[],
  storeLines: StoreLines,
): StoreBreakdown {
  const lines = items.flatMap(({ subject }, index) => {
    const line = storeLines.lines[index];
    return line ? { ...line, itemId: getItemId(subject) } : [];
  });
  const totalCents = sumBy(lines, (line) => line.totalCents);
  return { ...storeLines, totalCents, lines };
}

/** Assigns each item to the cheapest of `stores`, and to the first of them on a tie. */
export function splitCart(
  items: ComparisonItem[],
  stores: StoreLines[],
): StoreBreakdown[] {
  const cheapestStores = items.map((_item, index) =>
    minBy(stores, ({ lines }) => lines[index]?.totalCents ?? Infinity),
  );
  return stores.map((store) =>
    createBreakdown(items, {
      ...store,
      lines: store.lines.map((line, index) =>
        cheapestStores[index] === store ? line : null,
      ),
    }),
  );
}
