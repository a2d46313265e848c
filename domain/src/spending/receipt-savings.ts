import { groupBy, minBy, sumBy } from "es-toolkit";
import { z } from "zod";

import {
  centsSchema,
  idSchema,
  localDateSchema,
  roundQuantity,
} from "../primitives";
import { productCategorySchema, saleUnitSchema } from "../products/product";
import type { ReceiptLine } from "../receipts/receipt";
import { storeSummarySchema } from "../stores/store";
import { getPaidCents } from "./monthly-spending";

/** With a smaller share of the products compared, finding nothing cheaper says little about the purchase. */
const MIN_COMPARED_SHARE = 1 / 3;

const rivalPriceSchema = z.object({
  store: storeSummarySchema,
  unitPriceCents: centsSchema,
  observedAt: localDateSchema,
});
/** A price at another store nearby that was current on the purchase date. */
export type RivalPrice = z.infer<typeof rivalPriceSchema>;

const savingsItemSchema = z.object({
  productId: idSchema,
  productName: z.string(),
  category: productCategorySchema,
  qty: z.number(),
  unit: saleUnitSchema,
  /** After the lines' discounts. */
  paidUnitPriceCents: centsSchema,
  cheapest: rivalPriceSchema,
  savingsCents: centsSchema,
});
export type SavingsItem = z.infer<typeof savingsItemSchema>;

export const receiptSavingsSchema = z.object({
  outcome: z.enum(["cheaperNearby", "nothingCheaper", "tooLittleData"]),
  productCount: z.int(),
  comparedProductCount: z.int(),
  savingsCents: centsSchema,
  /** Largest saving first. */
  items: z.array(savingsItemSchema),
});
export type ReceiptSavings = z.infer<typeof receiptSavingsSchema>;

/** Compares all the lines of one product. Returns null when no other store had its price. */
function compareProduct(
  lines: ReceiptLine[],
  rivalPrices: Map<string, RivalPrice[]>,
): SavingsItem | null {
  const [line] = lines;
  if (!line?.productId) return null;
  const cheapest = minBy(
    rivalPrices.get(line.productId) ?? [],
    ({ unitPriceCents }) => unitPriceCents,
  );
  if (!cheapest) return null;

  const qty = roundQuantity(sumBy(lines, (item) => item.qty));
  const paidCents = sumBy(lines, getPaidCents);
  // Registers round or truncate a weighed line, so the same unit price can differ by a centavo in total.
  const isCheaper = lines.some(
    ({ unitPriceCents }) => unitPriceCents > cheapest.unitPriceCents,
  );
  const differenceCents = paidCents - Math.round(qty * cheapest.unitPriceCents);
  return {
    productId: line.productId,
    productName: line.productName,
    category: line.category,
    qty,
    unit: line.unit,
    paidUnitPriceCents: Math.round(paidCents / qty),
    cheapest,
    savingsCents: isCheaper ? Math.max(differenceCents, 0) : 0,
  };
}

/** `rivalPrices` is keyed by product id. */
export function computeReceiptSavings(
  lines: ReceiptLine[],
  rivalPrices: Map<string, RivalPrice[]>,
): ReceiptSavings {
  const linesByProduct = Object.values(
    groupBy(lines, (line) => `${line.productId ?? line.rawText}/${line.unit}`),
  );
  const comparisons = linesByProduct.flatMap(
    (productLines) => compareProduct(productLines, rivalPrices) ?? [],
  );
  const items = comparisons
    .filter(({ savingsCents }) => savingsCents > 0)
    .sort((first, second) => second.savingsCents - first.savingsCents);
  const outcomeWithoutItems =
    comparisons.length >= linesByProduct.length * MIN_COMPARED_SHARE
      ? "nothingCheaper"
      : "tooLittleData";

  return {
    outcome: items.length > 0 ? "cheaperNearby" : outcomeWithoutItems,
    productCount: linesByProduct.length,
    comparedProductCount: comparisons.length,
    savingsCents: sumBy(items, ({ savingsCents }) => savingsCents),
    items,
  };
}
