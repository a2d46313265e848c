import { groupBy, medianBy, orderBy, round } from "es-toolkit";

import {
  findProductHistory,
  type ProductHistory,
  type PurchaseHistory,
} from "../purchases/purchase-history";
import { isKindIncluded } from "./item-kind";
import { getAnyBrandItemId, type ListSubject } from "./list-item";
import type { PurchaseHabits } from "./usual-purchase";

/** Returns the kinds and sizes that the user buys, the most often bought first. */
export function listOwnKinds({
  products,
}: PurchaseHistory): PurchaseHabits["own"] {
  const purchases = products.flatMap(
    ({ product: { kind, size, unit, category }, purchases }) =>
      kind
        ? purchases.map(({ qty }) => ({ kind, size, unit, category, qty }))
        : [],
  );
  const groups = orderBy(
    Object.values(groupBy(purchases, getAnyBrandItemId)),
    ["length"],
    ["desc"],
  );
  return groups.flatMap((group) =>
    // A weighed amount such as 1,235 kg is an accident of the scale.
    group.slice(0, 1).map((kind) => ({
      ...kind,
      qty: Math.max(
        round(
          medianBy(group, ({ qty }) => qty),
          1,
        ),
        0.1,
      ),
    })),
  );
}

/** Returns the product that the user last bought for `subject`. */
export function findLastPurchase(
  history: PurchaseHistory,
  subject: ListSubject,
): ProductHistory | undefined {
  const { unit } = subject;
  switch (subject.type) {
    case "product":
      return findProductHistory(history, {
        id: subject.productId,
        barcode: null,
        canonicalName: subject.name,
        unit,
      });
    case "anyBrand":
      return history.products.find(({ product }) =>
        isKindIncluded(subject.kind, product.kind),
      );
    case "freeText":
      return findProductHistory(history, {
        id: null,
        barcode: null,
        canonicalName: subject.freeText,
        unit,
      });
  }
}
