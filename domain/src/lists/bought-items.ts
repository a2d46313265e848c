import { milliseconds } from "date-fns";
import { maxBy } from "es-toolkit";

import { describeProduct } from "../products/describe-product";
import type { SaleUnit } from "../products/product";
import { normalizeText } from "../text";
import { isNarrowerKind } from "./item-kind";
import type { ListItem, ShoppingList } from "./shopping-list";

/** An item that was checked earlier than this belongs to another trip. */
const MAX_TRIP_AGE_MS = milliseconds({ days: 1 });

/** A product that was scanned or is on a receipt. `productId` is null when the catalogue lacks it. */
export type TakenProduct = {
  productId: string | null;
  productName: string;
  unit: SaleUnit;
};

/** Returns the items that `product` fulfils, the exact ones first. */
export function findProductItems(
  items: ListItem[],
  product: TakenProduct,
): ListItem[] {
  const { kind } = describeProduct(product.productName, product.unit);
  const name = normalizeText(product.productName);
  return [
    ...items.filter(
      ({ subject }) =>
        subject.type === "product" && subject.productId === product.productId,
    ),
    ...items.filter(
      ({ subject }) =>
        subject.type === "freeText" && normalizeText(subject.freeText) === name,
    ),
    ...items.filter(
      ({ subject }) =>
        subject.type === "anyBrand" && isNarrowerKind(subject.kind, kind),
    ),
  ];
}

function listBoughtItems(
  { items }: ShoppingList,
  products: TakenProduct[],
  now: number,
): ListItem[] {
  const receiptItems = new Set(
    products.flatMap((product) => findProductItems(items, product).slice(0, 1)),
  );
  return items.filter(
    (item) =>
      receiptItems.has(item) ||
      (item.checked &&
        now - (item.checkedAt ?? item.editedAt) < MAX_TRIP_AGE_MS),
  );
}

/** Returns the list that a receipt most likely came from, with its items that are on the receipt or were just checked. */
export function findBoughtItems(
  lists: ShoppingList[],
  products: TakenProduct[],
  now: number,
): { list: ShoppingList; items: ListItem[] } | null {
  const candidates = lists
    .map((list) => ({ list, items: listBoughtItems(list, products, now) }))
    .filter(({ items }) => items.length > 0);
  return maxBy(candidates, ({ items }) => items.length) ?? null;
}
