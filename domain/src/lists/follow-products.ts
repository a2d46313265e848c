import { isEqual } from "es-toolkit";

import type { ProductSummary } from "../products/product";
import { createProductSubject, mergeItems } from "./list-item";
import type { ShoppingList } from "./shopping-list";
import { writeItems } from "./write-items";

/**
 * Returns `list` with its products as the catalogue has them now, or `list` itself when none changed.
 * `getProduct` gives the target of a merged product, and two rows of one target become one.
 */
export function followProducts(
  list: ShoppingList,
  getProduct: (productId: string) => ProductSummary | null,
  now: number,
): ShoppingList {
  let currentList = list;
  for (const item of list.items) {
    const { id, subject: oldSubject } = item;
    if (oldSubject.type !== "product") continue;
    const product = getProduct(oldSubject.productId);
    const subject = product ? createProductSubject(product) : oldSubject;
    if (isEqual(subject, oldSubject)) continue;

    if (subject.productId === oldSubject.productId) {
      // A new name is not an edit, so it must not win over one that a member has queued.
      const items = currentList.items.map((other) =>
        other.id === id ? { ...other, subject } : other,
      );
      currentList = { ...currentList, items };
    } else {
      const mergedItem = mergeItems(currentList.items, { ...item, subject });
      currentList = writeItems(currentList, [mergedItem], [id], now);
    }
  }
  return currentList;
}
