import type { ReceiptLine } from "../receipts/receipt";
import {
  addQuantities,
  getItemId,
  type ItemContent,
  type ListSubject,
} from "./list-item";

export type PurchasedLine = Pick<
  ReceiptLine,
  "productId" | "productName" | "category" | "unit" | "qty"
>;

/** A private line whose product is not in the catalogue becomes free text. */
function createLineSubject({
  productId,
  productName,
  category,
  unit,
}: PurchasedLine): ListSubject {
  return productId
    ? { type: "product", productId, name: productName, category, unit }
    : { type: "freeText", freeText: productName, category, unit };
}

/** Returns one unchecked item for each product of a receipt, with the total quantity that was bought. */
export function createReceiptItems(lines: PurchasedLine[]): ItemContent[] {
  const items = new Map<string, ItemContent>();
  for (const line of lines) {
    const subject = createLineSubject(line);
    const itemId = getItemId(subject);
    const qty = addQuantities(items.get(itemId)?.qty ?? 0, line.qty);
    items.set(itemId, { subject, qty, checked: false });
  }
  return [...items.values()];
}
