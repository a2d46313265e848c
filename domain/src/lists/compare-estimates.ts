import { isNotNil, medianBy } from "es-toolkit";

import type { CartLine } from "../estimates/cart-line";
import type { EstimatedCart } from "../estimates/estimate-carts";
import { findStorePair } from "./compare-carts";
import type {
  ComparisonItem,
  ComparisonPreview,
  EstimatedComparison,
  EstimatedStore,
  NearbyStore,
  StorePair,
} from "./comparison";
import { getItemId } from "./list-item";

/** A smaller estimated saving is not worth a second store. */
const MIN_PAIR_SAVING_CENTS = 200;
const MIN_PAIR_SAVING_SHARE = 0.02;
const PREVIEW_STEP_CENTS = 500;

type NearbyCart = NearbyStore & Omit<EstimatedCart<unknown>, "store">;

export function countPrices(lines: CartLine[]): EstimatedStore["priceCounts"] {
  const current = lines.filter(({ source }) => source === "current").length;
  const older = lines.filter(({ source }) => source === "older").length;
  return { current, older, estimated: lines.length - current - older };
}

function getTypicalTotalCents(carts: { totalCents: number }[]): number | null {
  return carts.length > 1
    ? Math.round(medianBy(carts, ({ totalCents }) => totalCents))
    : null;
}

function findEstimatedPair(carts: NearbyCart[]): StorePair | null {
  const pair = findStorePair(carts);
  const bestCents = carts[0]?.totalCents ?? 0;
  const minSavingCents = Math.max(
    MIN_PAIR_SAVING_CENTS,
    bestCents * MIN_PAIR_SAVING_SHARE,
  );
  return pair && bestCents - pair.totalCents >= minSavingCents ? pair : null;
}

/** `carts` are in the order of `estimateCarts`. */
export function compareEstimates(
  items: ComparisonItem[],
  carts: NearbyCart[],
): EstimatedComparison {
  const reliableCarts = carts.filter((cart) => cart.hasEnoughEvidence);
  return {
    ranking: carts.map(({ lines, ...cart }) => ({
      ...cart,
      priceCounts: countPrices(lines.filter(isNotNil)),
    })),
    unpricedItemIds: items
      .filter((_item, index) => !carts[0]?.lines[index])
      .map(({ subject }) => getItemId(subject)),
    typicalTotalCents: getTypicalTotalCents(reliableCarts),
    bestPair: findEstimatedPair(reliableCarts),
  };
}

/** `carts` are in the order of `estimateCarts`. */
export function createPreview(
  carts: EstimatedCart<unknown>[],
): ComparisonPreview {
  const reliableCarts = carts.filter((cart) => cart.hasEnoughEvidence);
  const typicalCents = getTypicalTotalCents(reliableCarts);
  const savingCents = (typicalCents ?? 0) - (carts[0]?.totalCents ?? 0);
  return {
    storeCount: reliableCarts.length,
    pricedItemCount: carts[0]?.lines.filter(isNotNil).length ?? 0,
    savingCents:
      typicalCents === null
        ? null
        : savingCents - (savingCents % PREVIEW_STEP_CENTS),
  };
}
