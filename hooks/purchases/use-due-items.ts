import { isKindIncluded } from "@notinha/domain/lists/item-kind";
import { getItemId } from "@notinha/domain/lists/list-item";
import {
  type DueItem,
  listDueItems,
} from "@notinha/domain/purchases/due-items";
import { useMemo } from "react";

import { useToday } from "../core/use-today";
import { useLists } from "../lists/use-lists";
import { usePurchaseHistory } from "./use-purchases";

/** What the user usually buys about now, and has on no list. */
export function useDueItems(): DueItem[] {
  const { products } = usePurchaseHistory();
  const today = useToday();
  const dueItems = useMemo(
    () => listDueItems(products, today),
    [products, today],
  );
  const listedSubjects = (useLists().data ?? []).flatMap(({ items }) =>
    items.filter(({ checked }) => !checked).map(({ subject }) => subject),
  );
  return dueItems.filter(
    ({ subject, history }) =>
      !listedSubjects.some(
        (listed) =>
          getItemId(listed) === getItemId(subject) ||
          (listed.type === "anyBrand" &&
            isKindIncluded(listed.kind, history.product.kind)),
      ),
  );
}
