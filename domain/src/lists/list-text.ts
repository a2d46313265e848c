import { compact, memoize } from "es-toolkit";

import { formatPackSize } from "../products/pack-size";
import { formatProductName } from "../products/product-name";
import { getItemAmount } from "./item-amount";
import { groupItems } from "./item-groups";
import type { ItemContent, ListSubject } from "./list-item";
import type { ShoppingList } from "./shopping-list";

/** Writes a stored kind as a shopper would: "Suco de Uva" for "Suco Uva". */
export const formatKindName = memoize(formatProductName);

/** Splits "Café Serra Alta 500 g" before its size, which is empty when the name ends with none. */
export function splitProductName(productName: string): {
  name: string;
  size: string;
} {
  const [name = "", size = ""] = productName.split(
    / (?=[\d,]+ (?:k?g|ml|L|un)$)/,
  );
  return { name, size };
}

export function getSubjectTitle(subject: ListSubject): string {
  switch (subject.type) {
    case "product":
      return subject.name;
    case "anyBrand":
      return formatKindName(subject.kind);
    case "freeText":
      return subject.freeText;
  }
}

/** Writes an item in the form that `parseList` reads. */
export function formatItemText({ subject, qty, note }: ItemContent): string {
  const isCounted = subject.unit === "un";
  const size = isCounted
    ? subject.type === "anyBrand" && subject.size
    : getItemAmount({ size: null, unit: subject.unit }, qty);
  const hasCount =
    isCounted && (qty !== 1 || (subject.type === "anyBrand" && !subject.size));
  return compact([
    hasCount && `${String(qty).replace(".", ",")} ×`,
    getSubjectTitle(subject),
    size && (size.unit === "un" ? `com ${size.amount}` : formatPackSize(size)),
    note && `(obs.: ${note})`,
  ]).join(" ");
}

export function formatListText({ name, items }: ShoppingList): string {
  const rows = groupItems(items).flatMap((group) =>
    group.items.map(
      (item) => `${item.checked ? "- [x]" : "-"} ${formatItemText(item)}`,
    ),
  );
  return [`${name}:`, ...rows].join("\n");
}
