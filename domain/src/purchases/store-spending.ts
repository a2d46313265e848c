import { groupBy, orderBy, sumBy } from "es-toolkit";

import { addLocalDays } from "../calendar";
import type { LocalDate } from "../primitives";
import type { StoreMatch } from "../stores/store";
import { normalizeText } from "../text";
import type { PurchaseMonth } from "./purchase-month";

const WINDOW_DAY_COUNT = 365;

export type StoreSpending = {
  key: string;
  store: StoreMatch;
  receiptCount: number;
  totalCents: number;
};

/** A store has no id until someone shares a price there, so its earlier receipts are joined to it by name and address. */
function getPrintedKey({ name, address }: StoreMatch): string {
  return normalizeText(`${name} ${address}`);
}

/** The last year's spending, largest first. */
export function listStoreSpending(
  months: PurchaseMonth[],
  today: LocalDate,
): StoreSpending[] {
  const firstDate = addLocalDays(today, -WINDOW_DAY_COUNT);
  const receipts = orderBy(
    months.flatMap((month) => month.receipts),
    ["date"],
    ["desc"],
  ).flatMap(({ store, date, totalCents }) =>
    store && date >= firstDate ? { store, date, totalCents } : [],
  );
  const storeIds = new Map(
    receipts.flatMap(({ store }) =>
      store.id ? [[getPrintedKey(store), store.id]] : [],
    ),
  );
  const groups = groupBy(
    receipts,
    ({ store }) =>
      store.id ?? storeIds.get(getPrintedKey(store)) ?? getPrintedKey(store),
  );
  const stores = Object.entries(groups).flatMap(([key, group]) =>
    group[0]
      ? {
          key,
          store: group[0].store,
          receiptCount: group.length,
          totalCents: sumBy(group, ({ totalCents }) => totalCents),
        }
      : [],
  );
  return orderBy(stores, ["totalCents"], ["desc"]);
}
