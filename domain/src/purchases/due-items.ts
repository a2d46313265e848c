import { groupBy, median, orderBy, uniq, windowed } from "es-toolkit";

import { countDaysBetween } from "../calendar";
import { createProductSubject, type ListSubject } from "../lists/list-item";
import type { LocalDate } from "../primitives";
import type { ProductHistory } from "./purchase-history";
import type { PurchasedProduct } from "./purchase-month";

/** Two intervals are the least that shows a rhythm. */
const MIN_PURCHASE_DATE_COUNT = 3;
const MAX_PURCHASE_DATE_COUNT = 8;
/** An item is due a little before its interval ends, because a list is written ahead of the shop. */
const DUE_INTERVAL_RATIO = 0.85;
/** Later than this, the household has stopped buying it. */
const LAPSED_INTERVAL_RATIO = 3;

export type DueItem = {
  /** The product that was bought last. */
  history: ProductHistory;
  subject: ListSubject;
  qty: number;
  intervalDayCount: number;
  elapsedDayCount: number;
};

export function createPurchaseSubject(product: PurchasedProduct): ListSubject {
  const { id, canonicalName, kind, size, category, unit } = product;
  if (id) return createProductSubject({ ...product, id });
  if (kind) return { type: "anyBrand", kind, size, category, unit };
  return { type: "freeText", freeText: canonicalName, category, unit };
}

function findDueItem(
  histories: ProductHistory[],
  today: LocalDate,
): DueItem | null {
  const [history] = histories;
  const dates = uniq(
    histories.flatMap(({ purchases }) => purchases.map(({ date }) => date)),
  )
    .sort()
    .slice(-MAX_PURCHASE_DATE_COUNT);
  if (!history || dates.length < MIN_PURCHASE_DATE_COUNT) return null;

  const intervalDayCount = Math.round(
    median(
      windowed(dates, 2).map(([earlier = today, later = today]) =>
        countDaysBetween(earlier, later),
      ),
    ),
  );
  const [{ date, qty }] = history.purchases;
  const elapsedDayCount = countDaysBetween(date, today);
  const ratio = elapsedDayCount / intervalDayCount;
  if (ratio < DUE_INTERVAL_RATIO || ratio > LAPSED_INTERVAL_RATIO) return null;
  // A weighed amount such as 1,235 kg is an accident of the scale.
  const roundedQty =
    history.product.unit === "un"
      ? qty
      : Math.max(0.1, Math.round(qty * 10) / 10);
  return {
    history,
    subject: createPurchaseSubject(history.product),
    qty: roundedQty,
    intervalDayCount,
    elapsedDayCount,
  };
}

/** Brands of one kind share a rhythm. `products` are newest first. The most often bought item comes first. */
export function listDueItems(
  products: ProductHistory[],
  today: LocalDate,
): DueItem[] {
  const groups = groupBy(products, ({ key, product }) => product.kind ?? key);
  const items = Object.values(groups).flatMap(
    (histories) => findDueItem(histories, today) ?? [],
  );
  return orderBy(items, ["intervalDayCount"], ["asc"]);
}
