import { isNotNil, minBy, orderBy, sum, sumBy, zip } from "es-toolkit";

import { multiplyPrice } from "../primitives";
import { findBestPair, type LineTotals } from "./best-pair";
import {
  type BreakdownLine,
  type Cart,
  type Comparison,
  type ComparisonItem,
  type NearbyStore,
  type Offer,
  type RankedStore,
  RANKING_PAGE_SIZE,
  type StoreBreakdown,
  type StorePair,
} from "./comparison";
import { getItemId } from "./list-item";

/** `offers` has one entry for each item, null where the store has no current price. */
export type StoreOffers = NearbyStore & { offers: (Offer | null)[] };

type StoreCart = RankedStore & { lineTotals: LineTotals };

function sumCart(lineTotals: LineTotals): Cart {
  const pricedTotals = lineTotals.filter(isNotNil);
  return {
    totalCents: sum(pricedTotals),
    pricedItemCount: pricedTotals.length,
  };
}

/** Full coverage first, by total; then partial coverage, by coverage and total. The nearer store wins a tie. */
function rankStores(
  items: ComparisonItem[],
  stores: StoreOffers[],
): StoreCart[] {
  const carts = stores.map(({ store, distanceMeters, offers }) => {
    const lineTotals = items.map(({ qty }, index) => {
      const offer = offers[index];
      return offer ? multiplyPrice(qty, offer.unitPriceCents) : null;
    });
    return { store, distanceMeters, lineTotals, ...sumCart(lineTotals) };
  });
  return orderBy(
    carts.filter(({ pricedItemCount }) => pricedItemCount > 0),
    ["pricedItemCount", "totalCents", "distanceMeters"],
    ["desc", "asc", "asc"],
  );
}

/** A pair is offered when it prices more items than the first store, or the whole list for less. */
function findStorePair(
  ranking: StoreCart[],
  itemCount: number,
): StorePair | null {
  const indexes = findBestPair(ranking.map(({ lineTotals }) => lineTotals));
  const [first, second] = indexes?.map((index) => ranking[index]) ?? [];
  if (!first || !second) return null;

  const cart = sumCart(
    zip(first.lineTotals, second.lineTotals).map(
      (totals) => minBy(totals.filter(isNotNil), (total) => total) ?? null,
    ),
  );
  const isComplete = cart.pricedItemCount === itemCount;
  const addsItems = cart.pricedItemCount > (ranking[0]?.pricedItemCount ?? 0);
  return isComplete || addsItems ? { ...cart, stores: [first, second] } : null;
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

/** Returns one page of the ranking. Only the first page has `bestPair`. */
export function compareCarts(
  items: ComparisonItem[],
  stores: StoreOffers[],
  pageIndex: number,
): Comparison {
  const ranking = rankStores(items, stores);
  const pageEnd = (pageIndex + 1) * RANKING_PAGE_SIZE;
  return {
    itemCount: items.length,
    ranking: ranking.slice(pageEnd - RANKING_PAGE_SIZE, pageEnd),
    nextPageIndex: pageEnd < ranking.length ? pageIndex + 1 : null,
    savingCents: getSavingCents(ranking, items.length),
    bestPair: pageIndex === 0 ? findStorePair(ranking, items.length) : null,
  };
}

/** Assigns each item to the cheapest of `stores`, and to the first of them on a tie. */
export function splitCart(
  items: ComparisonItem[],
  stores: StoreOffers[],
  productNames: Map<string, string>,
): StoreBreakdown[] {
  const cheapestStores = items.map((_item, index) =>
    minBy(stores, ({ offers }) => offers[index]?.unitPriceCents ?? Infinity),
  );
  return stores.map((storeOffers) => {
    const { store, distanceMeters, offers } = storeOffers;
    const lines = items.flatMap(({ subject, qty }, index): BreakdownLine[] => {
      const offer = offers[index];
      if (!offer || cheapestStores[index] !== storeOffers) return [];
      return [
        {
          ...offer,
          itemId: getItemId(subject),
          productName: productNames.get(offer.productId) ?? "",
          totalCents: multiplyPrice(qty, offer.unitPriceCents),
        },
      ];
    });
    const totalCents = sumBy(lines, (line) => line.totalCents);
    return { store, distanceMeters, totalCents, lines };
  });
}
