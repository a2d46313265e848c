import { groupBy, minBy, sumBy } from "es-toolkit";
import { z } from "zod";

import { areaPriceSchema } from "../prices/price";
import {
  centsSchema,
  idSchema,
  roundQuantity,
  multiplyPrice,
} from "../primitives";
import { productCategorySchema, saleUnitSchema } from "../products/product";
import type { ReceiptLine } from "../receipts/receipt";
import { getPaidCents } from "./monthly-spending";

/** With a smaller share of the products compared, finding nothing cheaper says little about the purchase. */
const MIN_COMPARED_SHARE = 0.5;

const competingPriceSchema = areaPriceSchema.pick({
  store: true,
  unitPriceCents: true,
  observedAt: true,
});
/** A price at another store nearby that was current on the purchase date. */
export type CompetingPrice = z.infer<typeof competingPriceSchema>;

const savingsItemSchema = z.object({
  productId: idSchema,
  productName: z.string(),
  category: productCategorySchema,
  qty: z.number(),
  unit: saleUnitSchema,
  /** After the lines' discounts. */
  paidUnitPriceCents: centsSchema,
  cheapest: competingPriceSchema,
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
  competingPrices: Map<string, CompetingPrice[]>,
): SavingsItem | null {
  const [line] = lines;
  if (!line?.productId) return null;
  const cheapest = minBy(
    competingPrices.get(line.productId) ?? [],
    ({ unitPriceCents }) => unitPriceCents,
  );
  if (!cheapest) return null;

  const qty = roundQuantity(sumBy(lines, (item) => item.qty));
  const paidCents = sumBy(lines, getPaidCents);
  // Registers round or truncate a weighed line, so the same unit price can differ by a centavo in total.
  const isCheaper = lines.some(
    ({ unitPriceCents }) => unitPriceCents > cheapest.unitPriceCents,
  );
  const differenceCents =
    paidCents - multiplyPrice(qty, cheapest.unitPriceCents);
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

/** `competingPrices` is keyed by product id. */
export function computeReceiptSavings(
  lines: ReceiptLine[],
  competingPrices: Map<string, CompetingPrice[]>,
): ReceiptSavings {
  const linesByProduct = Object.values(
    groupBy(lines, (line) => `${line.productId ?? line.rawText}/${line.unit}`),
  );
  const comparisons = linesByProduct.flatMap(
    (productLines) => compareProduct(productLines, competingPrices) ?? [],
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
