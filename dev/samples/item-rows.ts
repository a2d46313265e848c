import {
  parsePriceInput,
  parseQuantityInput,
} from "@notinha/domain/decimal-input";

import type { SampleItem } from "../receipt-generator/sample-receipt";
import { SEED_PRODUCTS } from "../seed/products";

const FIRST_STORE_CODE = 5001;

export function formatItemRows(items: SampleItem[]): string {
  return items
    .map(
      ({ description, qty, unitPriceCents }) =>
        `${description}; ${qty}; ${(unitPriceCents / 100).toFixed(2)}`,
    )
    .join("\n");
}

function parseItemRow(row: string, rowIndex: number): SampleItem {
  const [name = "", quantityText = "", priceText = ""] = row.split(";");
  const description = name.trim().toUpperCase();
  const qty = parseQuantityInput(quantityText);
  const unitPriceCents = parsePriceInput(priceText);
  if (!description || qty === null || unitPriceCents === null)
    throw new Error(
      `Row ${rowIndex + 1} is not "description; quantity; price".`,
    );

  const product = SEED_PRODUCTS.find(
    (candidate) => candidate.description === description,
  );
  const unit = product?.unit ?? (Number.isInteger(qty) ? "un" : "kg");
  return {
    code: product?.code ?? String(FIRST_STORE_CODE + rowIndex),
    description,
    qty,
    unit: unit.toUpperCase(),
    unitPriceCents,
  };
}

/** Parses the composer's `description; quantity; price` rows. A seeded product gets its own code and unit. */
export function parseItemRows(text: string): SampleItem[] {
  return text.trim().split(/\n+/).map(parseItemRow);
}
