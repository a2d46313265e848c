import { mapValues, pickBy, sum, sumBy } from "es-toolkit";
import { z } from "zod";

import { getMonth } from "../calendar";
import { centsSchema, monthSchema } from "../primitives";
import {
  type ProductCategory,
  productCategorySchema,
} from "../products/product";
import type { ReadReceipt, ReceiptLine } from "../receipts/receipt";

const categoryCentsSchema = z.partialRecord(productCategorySchema, centsSchema);
export type CategoryCents = z.infer<typeof categoryCentsSchema>;

/** The published receipts of one user whose purchase date is in `month`. */
export const monthlySpendingSchema = z.object({
  month: monthSchema,
  receiptCount: z.int(),
  categoryCents: categoryCentsSchema,
});
export type MonthlySpending = z.infer<typeof monthlySpendingSchema>;

type CategoryAmount = { category: ProductCategory; cents: number };

export type SpendingLine = Pick<
  ReceiptLine,
  "category" | "lineTotalCents" | "discountCents"
>;

export function getPaidCents({
  lineTotalCents,
  discountCents,
}: Omit<SpendingLine, "category">): number {
  return Math.max(lineTotalCents - discountCents, 0);
}

/** Returns the categories that have spending, largest first. */
export function listCategoryAmounts(
  categoryCents: CategoryCents,
): CategoryAmount[] {
  return productCategorySchema.options
    .map((category) => ({ category, cents: categoryCents[category] ?? 0 }))
    .filter(({ cents }) => cents > 0)
    .sort((first, second) => second.cents - first.cents);
}

export function sumCategories(categoryCents: CategoryCents): number {
  return sum(Object.values(categoryCents));
}

export function addCategoryAmounts(
  categoryCents: CategoryCents,
  amounts: CategoryAmount[],
): CategoryCents {
  const result = { ...categoryCents };
  for (const { category, cents } of amounts)
    result[category] = (result[category] ?? 0) + cents;
  return result;
}

/**
 * Divides the amount payable among categories, so that a month equals the sum of its receipts.
 * What the lines do not explain counts as `other`, and a discount on the whole receipt is shared in proportion.
 */
export function splitReceiptByCategory(
  lines: SpendingLine[],
  totalCents: number | null,
): CategoryCents {
  const lineCents = addCategoryAmounts(
    {},
    lines.map((line) => ({
      category: line.category,
      cents: getPaidCents(line),
    })),
  );
  const lineSumCents = sumCategories(lineCents);
  if (totalCents === null || totalCents === lineSumCents) return lineCents;
  if (totalCents > lineSumCents)
    return addCategoryAmounts(lineCents, [
      { category: "other", cents: totalCents - lineSumCents },
    ]);

  const discountedCents = mapValues(lineCents, (cents = 0) =>
    Math.floor((cents * totalCents) / lineSumCents),
  );
  const [largest] = listCategoryAmounts(lineCents);
  return addCategoryAmounts(discountedCents, [
    {
      category: largest?.category ?? "other",
      cents: totalCents - sumCategories(discountedCents),
    },
  ]);
}

export function getPurchaseMonth({ receipt }: ReadReceipt): string {
  if (!receipt.purchasedAt)
    throw new Error(`The published receipt ${receipt.id} has no purchasedAt`);
  return getMonth(receipt.purchasedAt);
}

/** The total, or the sum of the lines when it was not read. */
export function getSpentCents({ receipt, detail }: ReadReceipt): number {
  return receipt.totalCents ?? sumBy(detail.lines, getPaidCents);
}

function listReceiptAmounts({
  receipt,
  detail,
}: ReadReceipt): CategoryAmount[] {
  return listCategoryAmounts(
    splitReceiptByCategory(detail.lines, receipt.totalCents),
  );
}

/** Takes the `removed` receipts out of a month and puts the `added` ones in. Receipts of other months are ignored. */
export function changeMonthlySpending(
  { month, receiptCount, categoryCents }: MonthlySpending,
  removed: ReadReceipt[],
  added: ReadReceipt[],
): MonthlySpending {
  const isInMonth = (content: ReadReceipt): boolean =>
    getPurchaseMonth(content) === month;
  const removedInMonth = removed.filter(isInMonth);
  const addedInMonth = added.filter(isInMonth);
  const changedCents = addCategoryAmounts(categoryCents, [
    ...addedInMonth.flatMap(listReceiptAmounts),
    ...removedInMonth
      .flatMap(listReceiptAmounts)
      .map(({ category, cents }) => ({ category, cents: -cents })),
  ]);
  return {
    month,
    receiptCount: receiptCount + addedInMonth.length - removedInMonth.length,
    categoryCents: pickBy(changedCents, (cents = 0) => cents > 0),
  };
}
