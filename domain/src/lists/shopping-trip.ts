import { sumBy } from "es-toolkit";

import type { CartLine } from "../estimates/cart-line";
import { isCurrentPrice } from "../prices/price";
import { type LocalDate, multiplyPrice } from "../primitives";
import { normalizeText } from "../text";
import type { BreakdownLine } from "./comparison";
import { getPurchaseQuantity } from "./item-amount";
import { splitProductName } from "./list-text";
import type { ListItem } from "./shopping-list";

export type TripTotal = {
  totalCents: number;
  /** False when a price in the total is not one that was seen at the store this week. */
  isExact: boolean;
  unpricedCount: number;
};

/** Returns each item's line, by item id, for the quantity that the item has now. So an edit needs no connection. */
export function priceTripItems(
  items: ListItem[],
  storeLines: BreakdownLine[],
  today: LocalDate,
): Map<string, CartLine> {
  return new Map(
    items.flatMap(({ id, subject, qty }) => {
      const line = storeLines.find(({ itemId }) => itemId === id);
      if (!line || subject.type === "freeText") return [];
      const quantity = getPurchaseQuantity(subject, qty, line.product);
      if (quantity === null) return [];
      // A saved copy can outlive its prices.
      const isOutdated =
        line.lastPrice && !isCurrentPrice(line.lastPrice, today);
      const source = isOutdated ? "older" : line.source;
      const totalCents = multiplyPrice(quantity, line.unitPriceCents);
      return [[id, { ...line, source, quantity, totalCents }]];
    }),
  );
}

export function sumTripItems(
  items: ListItem[],
  linesByItemId: Map<string, CartLine>,
): TripTotal {
  const lines = items.flatMap(({ id }) => linesByItemId.get(id) ?? []);
  return {
    totalCents: sumBy(lines, ({ totalCents }) => totalCents),
    isExact:
      lines.length === items.length &&
      lines.every(({ source }) => source === "current"),
    unpricedCount: items.length - lines.length,
  };
}

/** Returns the words of a product's name that `itemName` lacks, which are mostly its brand: "Campo Sereno". */
export function getDistinctWords(
  productName: string,
  itemName: string,
): string {
  const itemWords = new Set(itemName.split(/\s/).map(normalizeText));
  const { name, size } = splitProductName(productName);
  const words = name
    .split(" ")
    .filter((word) => !itemWords.has(normalizeText(word)));
  const hasSize = normalizeText(itemName).includes(normalizeText(size));
  return [...words, ...(hasSize ? [] : [size])].join(" ");
}
