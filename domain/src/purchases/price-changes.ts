import { orderBy } from "es-toolkit";

import type { ProductHistory, Purchase } from "./purchase-history";

export type PurchasePriceChange = {
  history: ProductHistory;
  purchase: Purchase;
  previous: Purchase;
  /** 0.15 for a rise of 15%. */
  rate: number;
};

/** A smaller change would show as 0%. */
const MIN_CHANGE_RATE = 0.005;

/** Compares `history.purchases[index]` with the purchase before it. Returns null without one, or without a change. */
export function findPriceChange(
  history: ProductHistory,
  index = 0,
): PurchasePriceChange | null {
  const purchase = history.purchases[index];
  const previous = history.purchases[index + 1];
  if (!purchase || !previous) return null;
  const rate = purchase.unitPriceCents / previous.unitPriceCents - 1;
  return Math.abs(rate) < MIN_CHANGE_RATE
    ? null
    : { history, purchase, previous, rate };
}

/** Returns the changes on one receipt, the one that cost or saved the most first. */
export function listReceiptPriceChanges(
  products: ProductHistory[],
  receiptId: string,
): PurchasePriceChange[] {
  const changes = products.flatMap(
    (history) =>
      findPriceChange(
        history,
        history.purchases.findIndex(
          (purchase) => purchase.receiptId === receiptId,
        ),
      ) ?? [],
  );
  return orderBy(
    changes,
    [
      ({ purchase, previous }) =>
        purchase.qty *
        Math.abs(purchase.unitPriceCents - previous.unitPriceCents),
    ],
    ["desc"],
  );
}

/** Returns each product's last change: the newest first, and of one day the largest. */
export function listLatestPriceChanges(
  products: ProductHistory[],
): PurchasePriceChange[] {
  const changes = products.flatMap((history) => findPriceChange(history) ?? []);
  return orderBy(
    changes,
    [({ purchase }) => purchase.date, ({ rate }) => Math.abs(rate)],
    ["desc", "desc"],
  );
}
